import {ERROR_CODES} from './errorCodes';

/**
 * A failure that the user can act on. The screen shows the translation `errors.<code>`,
 * interpolated with `details`. `message` is for developers, and `options` is {cause}.
 */
export default class AppError extends Error {
  constructor(code, message, details = {}, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Returns an AppError with `code` that keeps the error `cause` and its stack. */
export const wrapError = (code, cause) => new AppError(code, cause.message, {}, {cause});

/** Returns 'UNEXPECTED' unless `error` is an AppError whose code is in ERROR_CODES. */
export const getErrorCode = error =>
  error instanceof AppError && ERROR_CODES.includes(error.code) ? error.code : 'UNEXPECTED';
