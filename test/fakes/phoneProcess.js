import once from 'lodash/once';

/**
 * One process of the app, whose timers run only while something keeps it awake.
 * When it wakes, iOS fires the overdue timers. Android's timers count only the time awake.
 *
 * @param {{clock: object, os: 'ios' | 'android'}} options
 */
export const createPhoneProcess = ({clock, os}) => {
  const frozenTimers = new Set();
  let awakeUntil = clock.getTime();
  let holdCount = 0;
  let suspendedMs = 0;
  let isAlive = true;

  const isSuspended = () => holdCount === 0 && clock.getTime() > awakeUntil;

  const getTimerTime = () => {
    const awakeTime = (isSuspended() ? awakeUntil : clock.getTime()) - suspendedMs;
    return os === 'android' ? awakeTime : clock.getTime();
  };

  const armTimer = timer => {
    timer.id = clock.setTimeout(() => fireTimer(timer), timer.dueAt - getTimerTime());
  };

  const fireTimer = timer => {
    if (!isAlive || isSuspended()) {
      frozenTimers.add(timer);
    } else if (timer.dueAt > getTimerTime()) {
      armTimer(timer);
    } else {
      timer.callback();
    }
  };

  const setTimeout = (callback, delayMs = 0) => {
    const timer = {callback, dueAt: getTimerTime() + delayMs};
    armTimer(timer);
    return timer;
  };

  const clearTimeout = timer => {
    frozenTimers.delete(timer);
    clock.clearTimeout(timer?.id);
  };

  /** Wakes the process, and keeps it awake for at least `durationMs`. */
  const delaySuspension = durationMs => {
    if (isSuspended()) {
      suspendedMs += clock.getTime() - awakeUntil;
    }
    awakeUntil = Math.max(awakeUntil, clock.getTime() + durationMs);
    frozenTimers.forEach(armTimer);
    frozenTimers.clear();
  };

  /** Keeps the process awake until the returned function is called. */
  const preventSuspension = () => {
    delaySuspension(0);
    holdCount += 1;
    return once(() => {
      delaySuspension(0);
      holdCount -= 1;
    });
  };

  return {
    clock: {...clock, setTimeout, clearTimeout},
    delaySuspension,
    preventSuspension,
    isSuspended,
    isAlive: () => isAlive,
    kill: () => {
      isAlive = false;
    },
  };
};
