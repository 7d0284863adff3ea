const SLICE_MS = 8;

/**
 * Returns the `yieldToEventLoop` option of one codec job. A timer costs up to a display frame, so
 * it waits for one only when the job has run for SLICE_MS since the last one.
 */
export const createYieldToEventLoop = clock => {
  let sliceStartedAt = clock.getTime();
  return async () => {
    if (Math.abs(clock.getTime() - sliceStartedAt) >= SLICE_MS) {
      await new Promise(resolve => clock.setTimeout(resolve, 0));
      sliceStartedAt = clock.getTime();
    }
  };
};
