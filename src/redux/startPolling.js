/** Calls `callback` now and every `intervalMs`, until the returned function is called. */
export const startPolling = (clock, intervalMs, callback) => {
  let timerId;
  const poll = () => {
    timerId = clock.setTimeout(poll, intervalMs);
    callback();
  };
  poll();
  return () => clock.clearTimeout(timerId);
};
