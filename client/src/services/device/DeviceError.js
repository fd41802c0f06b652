/** A failure of a device feature. Like an API error, it has a `code` that maps to user text. */
export class DeviceError extends Error {
  /**
   * @param {string} code A key of `deviceErrorMessages`.
   * @param {string} message
   * @param {ErrorOptions} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = "DeviceError";
    this.code = code;
  }
}
