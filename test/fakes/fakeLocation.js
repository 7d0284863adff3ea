const DEFAULT_FIX_INTERVAL_MS = 5000;

/**
 * The `location` service. `position` is {latitude, longitude} and optionally {accuracyM, altitudeM},
 * or null without a fix.
 */
export const createFakeLocation = ({clock, position: initialPosition = null}) => {
  const fixWatches = new Set();
  const headingListeners = new Set();
  let position = initialPosition;
  let heading = {degrees: 0, isCalibrated: true};

  const getFix = () =>
    position && {accuracyM: 6, altitudeM: null, ...position, fixedAt: clock.getTime()};

  const reportFix = watch => {
    clock.clearTimeout(watch.timerId);
    if (position) {
      watch.timerId = clock.setTimeout(() => reportFix(watch), watch.intervalMs);
      watch.onFix(getFix());
    }
  };

  const watchFixes = (onFix, {inBackground = false, intervalMs = DEFAULT_FIX_INTERVAL_MS} = {}) => {
    const watch = {onFix, inBackground, intervalMs};
    watch.timerId = clock.setTimeout(() => reportFix(watch), 0);
    fixWatches.add(watch);
    return () => {
      clock.clearTimeout(watch.timerId);
      fixWatches.delete(watch);
    };
  };

  const watchHeading = onHeading => {
    headingListeners.add(onHeading);
    onHeading(heading);
    return () => {
      headingListeners.delete(onHeading);
    };
  };

  return {
    getLastKnownFix: async () => getFix(),
    watchFixes,
    watchHeading,
    stopRestoredUpdates: async () => {},
    isLocationEnabled: async () => true,

    setPosition: newPosition => {
      position = newPosition;
      [...fixWatches].forEach(reportFix);
    },
    setHeading: (degrees, {isCalibrated = true} = {}) => {
      heading = {degrees, isCalibrated};
      headingListeners.forEach(listener => listener(heading));
    },
    getSubscriptionCount: () => fixWatches.size + headingListeners.size,
    isWatchingInBackground: () => [...fixWatches].some(watch => watch.inBackground),
  };
};
