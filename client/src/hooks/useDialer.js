import { useMutation } from "@tanstack/react-query";
import { useDevice } from "../context/DeviceContext";
import { useSnackbar } from "../context/SnackbarContext";
import { fetchThread } from "../services/api/chatApi";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";

/** Returns `dialNumber(phone)`. A device without a dialer, such as a tablet, shows the number. */
export function useDialer() {
  const device = useDevice();
  const showSnackbar = useSnackbar();

  return async function dialNumber(phone) {
    try {
      await device.openDialer(phone);
    } catch {
      showSnackbar(`The call didn't start. The number is ${phone}.`, {
        actionLabel: "Copy",
        onAction: () => device.copyText(phone),
      });
    }
  };
}

/** Returns `dialProvider(listingId)`, which first fetches the number that the provider shows. */
export function useProviderDialer() {
  const dialNumber = useDialer();
  const showSnackbar = useSnackbar();

  return useMutation({
    mutationFn: (listingId) => fetchThread({ listingId }),
    onSuccess: ({ phone }) =>
      phone ? dialNumber(phone) : showSnackbar("This provider isn't taking calls."),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  }).mutate;
}
