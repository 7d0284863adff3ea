import {Mutex} from 'async-mutex';

import {MINUTE_MS} from '../../src/timeUnits';
import {createVirtualClock} from '../../test/fakes/virtualClock';

const TICK_INTERVAL_MS = 20;
// Bounds the timers that are replayed after the computer has slept.
const MAX_TICK_MS = MINUTE_MS;

/** A virtual clock that can also follow real time. */
export const createPreviewClock = startTime => {
  // A message is delivered after all pending promise callbacks, without setTimeout's 4 ms minimum.
  const {port1, port2} = new MessageChannel();
  const flushPromises = () =>
    new Promise(resolve => {
      port1.onmessage = resolve;
      port2.postMessage(null);
    });

  const clock = createVirtualClock({startTime, flushPromises});
  const mutex = new Mutex();
  let isPaused = false;

  const advanceTime = durationMs => mutex.runExclusive(() => clock.advanceTime(durationMs));

  const followRealTime = () => {
    let lastTickAt = Date.now();
    setInterval(() => {
      if (!mutex.isLocked()) {
        const elapsedMs = Math.min(Date.now() - lastTickAt, MAX_TICK_MS);
        lastTickAt = Date.now();
        advanceTime(isPaused ? 0 : elapsedMs);
      }
    }, TICK_INTERVAL_MS);
  };

  return {
    getTime: clock.getTime,
    setTimeout: clock.setTimeout,
    clearTimeout: clock.clearTimeout,
    advanceTime,
    followRealTime,
    isPaused: () => isPaused,
    /** While paused, only `advanceTime` moves the clock. Timers without a delay still fire. */
    setPaused: value => {
      isPaused = value;
    },
  };
};
