import AppError from '../AppError';

/** Runs `operation`, and gives `code` to a failure that is not yet an AppError. */
export const runWithErrorCode = async (code, operationName, operation) => {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError(code, `${operationName} failed: ${error.message}`, {}, {cause: error});
  }
};
