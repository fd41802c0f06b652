import { useMutation, useQuery } from "@tanstack/react-query";
import { useDevice } from "../context/DeviceContext";
import { useSnackbar } from "../context/SnackbarContext";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";

/**
 * `locateDevice` passes the device's position to `onPoint`, or shows why it could not.
 * `isAvailable` is false while location permission is denied.
 */
export function useDeviceLocation(onPoint) {
  const device = useDevice();
  const showSnackbar = useSnackbar();

  // Always stale, so that a permission changed in the system settings is read on return.
  const permissionQuery = useQuery({
    queryKey: ["locationPermission"],
    queryFn: () => device.getLocationPermission(),
    staleTime: 0,
    networkMode: "always",
  });

  const locationMutation = useMutation({
    mutationFn: () => device.getCurrentLocation(),
    onSuccess: (point) => onPoint(point),
    async onError(error) {
      const { data: permission } = await permissionQuery.refetch();
      const settingsAction = { actionLabel: "Settings", onAction: device.openSettings };
      showSnackbar(getErrorMessage(error), permission === "denied" ? settingsAction : undefined);
    },
  });

  return {
    isAvailable: permissionQuery.isSuccess && permissionQuery.data !== "denied",
    isLocating: locationMutation.isPending,
    locateDevice: () => locationMutation.mutate(),
  };
}
