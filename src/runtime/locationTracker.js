import {createNanoEvents} from 'nanoevents';

import {isFixCurrent} from '../maps/geometry/fixes';

/** Holds the newest fix of this phone. The location service runs only while someone tracks. */
export const createLocationTracker = ({location, permissions, scheduler, clock}) => {
  const events = createNanoEvents();
  let latestFix = null;

  const setLatestFix = fix => {
    latestFix = fix;
    events.emit('fix', fix);
  };

  /** Adopts the system's cached fix if it is newer, and forgets the fix if location is denied. */
  const loadLastKnownFix = async () => {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      setLatestFix(null);
      return;
    }
    const fix = await location.getLastKnownFix();
    if (fix && fix.fixedAt > (latestFix?.fixedAt ?? 0)) {
      setLatestFix(fix);
    }
  };

  const getCurrentFix = () => (isFixCurrent(latestFix, clock.getTime()) ? latestFix : null);

  /** `options` is {inBackground, intervalMs}. Returns a function that stops this caller's tracking. */
  const startTracking = options => location.watchFixes(setLatestFix, options);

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
          startTracking(),
        ];
        loadLastKnownFix().catch(reject);
      });
    } finally {
      stopFunctions.forEach(stop => stop());
    }
  };

  return {
    getLatestFix: () => latestFix,
    getCurrentFix,
    waitForCurrentFix,
    loadLastKnownFix,
    clearFix: () => setLatestFix(null),
    startTracking,
    /** The 'fix' event has the new fix, or null. */
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
