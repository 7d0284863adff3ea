/**
 * Multiplexes the timers of the mesh onto one timer of `clock`, which makes them cheap to cancel.
 * A callback reads its own due time, so a real timer that fires late causes no extra collision.
 */
export const createSimulationClock = clock => {
  const timers = new Set();
  let runningTimer = null;
  let wakeUp = null;

  const getTime = () => runningTimer?.dueAt ?? clock.getTime();

  const findNextTimer = () => {
    let nextTimer = null;
    timers.forEach(timer => {
      if (!nextTimer || timer.dueAt < nextTimer.dueAt) {
        nextTimer = timer;
      }
    });
    return nextTimer;
  };

  const runDueTimers = () => {
    const endTime = Math.max(wakeUp.dueAt, clock.getTime());
    wakeUp = null;
    try {
      runningTimer = findNextTimer();
      while (runningTimer && runningTimer.dueAt <= endTime) {
        timers.delete(runningTimer);
        runningTimer.callback();
        runningTimer = findNextTimer();
      }
    } finally {
      runningTimer = null;
      updateWakeUp();
    }
  };

  const updateWakeUp = () => {
    if (runningTimer) {
      return;
    }
    if (wakeUp) {
      clock.clearTimeout(wakeUp.timerId);
    }
    const nextTimer = findNextTimer();
    wakeUp = nextTimer && {
      dueAt: nextTimer.dueAt,
      timerId: clock.setTimeout(runDueTimers, Math.max(0, nextTimer.dueAt - clock.getTime())),
    };
  };

  const setTimeout = (callback, delayMs) => {
    const timer = {callback, dueAt: getTime() + Math.ceil(delayMs)};
    timers.add(timer);
    updateWakeUp();
    return timer;
  };

  const clearTimeout = timer => {
    if (timers.delete(timer)) {
      updateWakeUp();
    }
  };

  const getRemainingMs = timer => timer.dueAt - getTime();

  return {getTime, setTimeout, clearTimeout, getRemainingMs};
};
