/** Passes each uncaught exception to `logger` before React Native's handler ends the process. */
export const logUncaughtErrors = logger => {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError(error);
    handleError(error, isFatal);
  });
};
