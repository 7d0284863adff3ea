import {SECOND_MS} from '../../src/timeUnits';
import {createPhoneProcess} from './phoneProcess';

// iOS runs the app this long after a Bluetooth event. On Android the app holds a wake lock as long.
const BLUETOOTH_EVENT_MS = 10 * SECOND_MS;
const ANDROID_FIX_EVENT_MS = 2 * SECOND_MS;

/**
 * Wraps the fake `services` of a core or an app runtime for one process on a phone that can be
 * locked. It starts unlocked. A locked phone runs timers only briefly after a radio event or a fix,
 * except that background location keeps iOS awake, and the service's `needsTimers` Android.
 *
 * To restart without a screen, call `killProcess`, wrap the same `services` again, and call
 * `setLocked(true)` before the start. A killed process must not be inside a transaction.
 *
 * @param {{os: 'ios' | 'android'}} options
 */
export const createLockablePhone = (services, {os}) => {
  const {appState, backgroundService, location, notifications, radioLink} = services;
  const phoneProcess = createPhoneProcess({clock: services.clock, os});
  const releaseByReason = new Map();
  const unsubscribers = [];

  const setAwake = (reason, isAwake) => {
    const releasePreviousHold = releaseByReason.get(reason);
    releaseByReason.set(reason, isAwake ? phoneProcess.preventSuspension() : null);
    releasePreviousHold?.();
  };

  /** Calls `subscribe` with a `listener` that wakes the process and ends with it. */
  const addWakingListener = (subscribe, listener, durationMs = BLUETOOTH_EVENT_MS) => {
    const unsubscribe = subscribe(event => {
      phoneProcess.delaySuspension(durationMs);
      return listener(event);
    });
    unsubscribers.push(unsubscribe);
    return unsubscribe;
  };

  const watchFixes = (onFix, options = {}) => {
    const reason = Symbol('location');
    setAwake(reason, os === 'ios' && options.inBackground);
    const subscribe = listener => location.watchFixes(listener, options);
    const stopWatch = addWakingListener(subscribe, onFix, ANDROID_FIX_EVENT_MS);
    return () => {
      stopWatch();
      setAwake(reason, false);
    };
  };

  // The radio answers each write, which is a Bluetooth event too.
  const writeFrame = (frame, options) => {
    phoneProcess.delaySuspension(BLUETOOTH_EVENT_MS);
    return radioLink.writeFrame(frame, options);
  };

  const setService = options => {
    setAwake('wakeLock', os === 'android' && options?.needsTimers);
    return backgroundService.setService(options);
  };

  const setLocked = isLocked => {
    phoneProcess.delaySuspension(BLUETOOTH_EVENT_MS);
    setAwake('screen', !isLocked);
    appState?.setForeground(!isLocked);
  };

  const killProcess = async () => {
    phoneProcess.kill();
    unsubscribers.forEach(unsubscribe => unsubscribe());
    await services.alarm?.stopAlarm();
    await radioLink.disconnect();
  };

  setAwake('screen', true);

  return {
    setLocked,
    killProcess,
    isSuspended: phoneProcess.isSuspended,
    services: {
      ...services,
      clock: phoneProcess.clock,
      location: {...location, watchFixes},
      radioLink: {
        ...radioLink,
        writeFrame,
        on: (eventName, listener) =>
          addWakingListener(wakingListener => radioLink.on(eventName, wakingListener), listener),
        watchBluetoothState: listener => addWakingListener(radioLink.watchBluetoothState, listener),
        connect: (radioId, options) =>
          radioLink
            .connect(radioId, options)
            .finally(() => phoneProcess.delaySuspension(BLUETOOTH_EVENT_MS)),
      },
      appState: appState && {
        ...appState,
        onForegroundChange: listener => addWakingListener(appState.onForegroundChange, listener),
      },
      backgroundService: backgroundService && {
        ...backgroundService,
        setService,
        delaySuspension: phoneProcess.delaySuspension,
      },
      notifications: notifications && {
        ...notifications,
        onNotificationPress: listener =>
          addWakingListener(notifications.onNotificationPress, listener),
        onNotificationAction: listener =>
          addWakingListener(notifications.onNotificationAction, listener),
      },
    },
  };
};
