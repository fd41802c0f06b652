const MAX_PHONE_WIDTH = 600;

export function isDesktopWindow() {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page in a phone-sized iframe, which gives the app a phone's window dimensions. */
export function mountPhoneFrame() {
  const frame = document.createElement("iframe");
  frame.title = "Floorlark";
  frame.src = window.location.href;
  document.getElementById("root").append(frame);
}
