/** A failure of a device feature. Like an API error, it has a `code` that maps to user text. */
export class DeviceError extends Error {
  /**
   * @param {"location_permission_denied" | "location_unavailable" | "photo_permission_denied"
   *   | "camera_permission_denied" | "photo_unreadable" | "dialer_unavailable"
   *   | "link_unavailable" | "sharing_unavailable"} code
   * @param {string} message
   * @param {ErrorOptions} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = "DeviceError";
    this.code = code;
  }
}
