import {createNanoEvents} from 'nanoevents';

import {isFixCurrent, selectBetterFix} from '../maps/geometry/fixes';
import {SECOND_MS} from '../timeUnits';

const MAX_DELIVERY_JITTER_MS = SECOND_MS / 2;

/**
 * Returns a function that takes the fixes of one watch in turn. If two arrive as far apart as their
 * timestamps are, they are live and their lag is the offset of another clock, so it is removed.
 */
const createClockCorrection = clock => {
  let previous = {fixedAt: Infinity, lagMs: 0};
  return fix => {
    const now = clock.getTime();
    const lagMs = now - fix.fixedAt;
    const isLive =
      fix.fixedAt - previous.fixedAt > MAX_DELIVERY_JITTER_MS &&
      Math.abs(lagMs - previous.lagMs) <= MAX_DELIVERY_JITTER_MS;
    previous = {fixedAt: fix.fixedAt, lagMs};
    return isLive ? {...fix, fixedAt: now} : fix;
  };
};

/** Holds the best recent fix of this phone. The location service runs only while someone tracks. */
export const createLocationTracker = ({location, permissions, scheduler, clock}) => {
  const events = createNanoEvents();
  const backgroundWatches = new Set();
  let latestFix = null;

  const setLatestFix = fix => {
    latestFix = fix;
    events.emit('fix', fix);
  };

  const offerFix = fix => {
    if (selectBetterFix(latestFix, fix, clock.getTime()) === fix) {
      setLatestFix(fix);
    }
  };

  /** Adopts the system's cached fix if it is better, and forgets the fix if location is denied. */
  const loadLastKnownFix = async () => {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      setLatestFix(null);
      return;
    }
    const fix = await location.getLastKnownFix();
    if (fix && fix.fixedAt !== latestFix?.fixedAt) {
      offerFix(fix);
    }
  };

  const getCurrentFix = () => (isFixCurrent(latestFix, clock.getTime()) ? latestFix : null);

  /** `options` is {inBackground, intervalMs}. Returns a function that stops this caller's tracking. */
  const startTracking = options => {
    const correctClock = createClockCorrection(clock);
    const stopWatch = location.watchFixes(fix => offerFix(correctClock(fix)), options);
    if (options?.inBackground) {
      backgroundWatches.add(stopWatch);
    }
    return () => {
      backgroundWatches.delete(stopWatch);
      stopWatch();
    };
  };

  /** Tracks the location until it has a current fix. Resolves with null after `timeoutMs`. */
  const waitForCurrentFix = async timeoutMs => {
    if (getCurrentFix()) {
      return latestFix;
    }
    let stopFunctions = [];
    try {
      return await new Promise((resolve, reject) => {
        stopFunctions = [
          events.on('fix', () => getCurrentFix() && resolve(latestFix)),
          scheduler.scheduleTask(() => resolve(null), timeoutMs),
          // A locked iPhone delivers fixes only to a background watch that is already running.
          startTracking({inBackground: backgroundWatches.size > 0}),
        ];
        loadLastKnownFix().catch(reject);
      });
    } finally {
      stopFunctions.forEach(stop => stop());
    }
  };

  /** Resolves with a current fix or, after `timeoutMs`, the last known one. Null without the permission. */
  const findBestFix = async timeoutMs => {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      return null;
    }
    return (await waitForCurrentFix(timeoutMs)) ?? latestFix;
  };

  return {
    getLatestFix: () => latestFix,
    getCurrentFix,
    waitForCurrentFix,
    findBestFix,
    loadLastKnownFix,
    clearFix: () => setLatestFix(null),
    startTracking,
    /** The 'fix' event has the new fix, or null. */
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
