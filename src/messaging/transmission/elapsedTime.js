/** Returns a time that follows the clock forward, also through a suspension, but never backward. */
export const createMonotonicTimeReader = clock => {
  let previousTime = clock.getTime();
  let monotonicTime = 0;
  return () => {
    const time = clock.getTime();
    monotonicTime += Math.max(0, time - previousTime);
    previousTime = time;
    return monotonicTime;
  };
};

/** Returns the rest of an interval. One that never started, or starts in the future, is over. */
export const getRemainingMs = ({startedAt, intervalMs, now}) =>
  startedAt === null || startedAt > now ? 0 : Math.max(0, startedAt + intervalMs - now);
