/** Resolves with true when `promise` resolves, or with false after `timeoutMs` on `clock`. */
export const waitWithTimeout = async (promise, timeoutMs, clock) => {
  let timerId;
  const timeout = new Promise(resolve => {
    timerId = clock.setTimeout(() => resolve(false), timeoutMs);
  });
  try {
    return await Promise.race([promise.then(() => true), timeout]);
  } finally {
    clock.clearTimeout(timerId);
  }
};
