export const deviceErrorMessages = {
  location_permission_denied: "Floorlark can't use your location. You can allow it in Settings.",
  location_unavailable: "We couldn't find your location. Check that location services are on.",
  photo_permission_denied: "Floorlark can't open your photos. You can allow it in Settings.",
  camera_permission_denied: "Floorlark can't use your camera. You can allow it in Settings.",
  camera_unavailable: "The camera didn't open. Choose a photo from your library instead.",
  photo_unreadable: "This photo couldn't be read. Choose another one.",
  calendar_permission_denied: "Floorlark can't add to your calendar. You can allow it in Settings.",
  calendar_unavailable: "Your calendar didn't open. Check that a calendar app is installed.",
  dialer_unavailable: "This device can't make phone calls.",
  link_unavailable: "No app on this device can open that link.",
  sharing_unavailable: "That couldn't be shared. Try again.",
};
