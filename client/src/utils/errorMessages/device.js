export const deviceErrorMessages = {
  location_permission_denied: "Floorlark can't use your location. You can allow it in Settings.",
  location_unavailable: "We couldn't find your location. Check that location services are on.",
  photo_permission_denied: "Floorlark can't open your photos. You can allow it in Settings.",
  camera_permission_denied: "Floorlark can't use your camera. You can allow it in Settings.",
  photo_unreadable: "This photo couldn't be read. Choose another one.",
  dialer_unavailable: "This device can't make phone calls.",
  link_unavailable: "No app on this device can open that link.",
  sharing_unavailable: "That couldn't be shared. Try again.",
};
