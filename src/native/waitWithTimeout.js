/** Resolves with true when `promise` resolves, or with false after `timeoutMs`. */
export const waitWithTimeout = async (promise, timeoutMs) => {
  let timerId;
  const timeout = new Promise(resolve => {
    timerId = setTimeout(() => resolve(false), timeoutMs);
  });
  try {
    return await Promise.race([promise.then(() => true), timeout]);
  } finally {
    clearTimeout(timerId);
  }
};
