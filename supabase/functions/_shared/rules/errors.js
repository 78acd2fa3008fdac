/** A refusal or failure whose message is written for the traveller. */
export class ApiError extends Error {
  /**
   * @param {number} status HTTP status; 0 when the server was not reached.
   * @param {string} code Stable, in snake case, such as `rate_limited`.
   * @param {string} message
   */
  constructor(status, code, message) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }

  /** The refusal that a SQL function raised through `private.refuse`; null for any other error. */
  static fromSql({ code, hint, message }) {
    const status = /^RW(\d{3})$/.exec(code)?.[1];
    return status ? new ApiError(Number(status), hint, message) : null;
  }
}
