import AppError from '../AppError';

/** Runs `operation`, and rethrows any failure as an AppError with `code`. */
export const runWithErrorCode = async (code, operationName, operation) => {
  try {
    return await operation();
  } catch (error) {
    throw new AppError(code, `${operationName} failed: ${error.message}`);
  }
};
