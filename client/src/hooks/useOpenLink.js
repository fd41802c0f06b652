import { useDevice } from "../context/DeviceContext";
import { useSnackbar } from "../context/SnackbarContext";
import { resolveApiUrl } from "../services/api/apiClient";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";

/** Returns a function that opens a URL, or a page path of the server, in another app. */
export function useOpenLink() {
  const { openUrl } = useDevice();
  const showSnackbar = useSnackbar();

  return async function openLink(url) {
    try {
      await openUrl(resolveApiUrl(url));
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  };
}
