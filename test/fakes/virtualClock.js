import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

const DEFAULT_START_TIME = Date.UTC(2027, 5, 12, 8);

const flushWithSetImmediate = () => new Promise(resolve => setImmediate(resolve));

/**
 * The `clock` service in virtual time.
 * `flushPromises` resolves once every pending promise callback has run.
 */
export const createVirtualClock = ({
  startTime = DEFAULT_START_TIME,
  flushPromises = flushWithSetImmediate,
} = {}) => {
  const timers = [];
  let time = startTime;

  const setTimeout = (callback, delayMs) => {
    const timer = {callback, dueAt: time + Math.max(0, Math.ceil(delayMs))};
    timers.splice(sortedLastIndexBy(timers, timer, 'dueAt'), 0, timer);
    return timer;
  };

  const clearTimeout = timer => {
    const index = timers.indexOf(timer);
    if (index >= 0) {
      timers.splice(index, 1);
    }
  };

  /** Fires the timers of the next `durationMs` in order, and lets promises settle after each. */
  const advanceTime = async durationMs => {
    const endTime = time + durationMs;
    await flushPromises();
    while (timers.length > 0 && timers[0].dueAt <= endTime) {
      const timer = timers.shift();
      time = timer.dueAt;
      timer.callback();
      await flushPromises();
    }
    time = endTime;
  };

  /** Advances time until `promise` settles, and returns its result. */
  const advanceUntilSettled = async promise => {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await flushPromises();
    while (!isSettled && timers.length > 0) {
      await advanceTime(timers[0].dueAt - time);
    }
    return promise;
  };

  return {getTime: () => time, setTimeout, clearTimeout, advanceTime, advanceUntilSettled};
};

/** One phone's view of a shared clock. `shiftTime` changes its time and fires no timer. */
export const createOffsetClock = clock => {
  let offsetMs = 0;
  return {
    getTime: () => clock.getTime() + offsetMs,
    setTimeout: clock.setTimeout,
    clearTimeout: clock.clearTimeout,
    shiftTime: deltaMs => {
      offsetMs += deltaMs;
    },
  };
};
