/**
 * A failure that the user can act on. The screen shows the translation `errors.<code>`,
 * interpolated with `details`; `message` is for developers.
 */
export default class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
