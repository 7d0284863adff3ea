import {createNanoEvents} from 'nanoevents';

/** Holds the newest fix of this phone. The location service runs only while someone tracks. */
export const createLocationTracker = ({location, permissions}) => {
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

  return {
    getLatestFix: () => latestFix,
    loadLastKnownFix,
    clearFix: () => setLatestFix(null),
    /** Returns a function that stops this caller's tracking. */
    startTracking: ({inBackground = false} = {}) =>
      location.watchFixes(setLatestFix, {inBackground}),
    /** The 'fix' event has the new fix, or null. */
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
