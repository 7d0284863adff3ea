/** Returns a function that gives the elapsed time. Setting the clock back does not reduce it. */
export const createUptimeReader = clock => {
  let previousTime = clock.getTime();
  let uptimeMs = 0;
  return () => {
    const time = clock.getTime();
    uptimeMs += Math.max(0, time - previousTime);
    previousTime = time;
    return uptimeMs;
  };
};

/** Returns the rest of an interval. One that never started, or starts in the future, is over. */
export const getRemainingMs = ({startedAt, intervalMs, now}) =>
  startedAt === null || startedAt > now ? 0 : Math.max(0, startedAt + intervalMs - now);
