const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message = code, fields = {} }) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** Whether the same request can succeed when repeated. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }
}

/** @param {import("axios").AxiosError} error */
export function createApiError(error) {
  const { response } = error;
  if (!response) {
    const code = TIMEOUT_CODES.includes(error.code) ? "timeout" : "network_error";
    return new ApiError({ code, message: error.message });
  }
  // A reverse proxy's error page has no JSON body.
  const { code = "unexpected_response", message = error.message, fields } = response.data ?? {};
  return new ApiError({ status: response.status, code, message, fields });
}
