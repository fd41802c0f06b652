import { useMutation, useQuery } from "@tanstack/react-query";
import { useDevice } from "../context/DeviceContext";
import { useSnackbar } from "../context/SnackbarContext";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { createCurrentLocationArea } from "../utils/searchFilter/areas";

/**
 * The "Near me" action, which passes the area around the device to `onArea`. It is unavailable
 * while location permission is denied.
 */
export function useNearMe(onArea) {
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
    onSuccess: (point) => onArea(createCurrentLocationArea(point)),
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
