/** A flat, north-up map, so that the visible region is a box of coordinates. */
export const BASE_MAP_PROPS = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  userInterfaceStyle: "light",
};
