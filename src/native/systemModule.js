import {requireNativeModule} from 'expo';

/**
 * The app's own native code, in modules/ridgecall-system.
 *
 * @typedef {object} SystemModule
 * @property {(durationMs: number) => void} delaySuspension
 *   Keeps timers running on a locked phone for `durationMs`. iOS allows about 30 s.
 * @property {(isStarted: boolean) => Promise<void>} setAlarmStarted
 *   Loops the SOS sound and vibration. On Android the app meanwhile shows over the lock screen.
 * @property {() => Promise<void>} releaseAudioSession iOS only. Lets other apps' audio resume.
 * @property {() => Promise<{volumePct, isBlockedByDoNotDisturb}>} getAlarmSettings Android only.
 * @property {(texts: ServiceTexts, startsLocation, needsTimers) => Promise<void>} enableService
 *   Android only. Starts or updates the foreground service, which from then on resumes by itself.
 *   `startsLocation` works only while the app is on screen, and lasts until the service stops.
 *   `needsTimers` holds a wake lock. A refused start resolves, and shows `texts.refusedTitle`.
 * @property {() => Promise<void>} disableService Android only.
 * @property {(intervalMs: number) => Promise<void>} startGpsUpdates
 *   Android only. Emits 'gpsFix' events. A second call replaces `intervalMs`.
 * @property {() => Promise<void>} stopGpsUpdates Android only.
 * @property {() => Promise<?GpsFix>} getLastGpsFix Android only.
 *
 * @typedef {{title, body, refusedTitle, refusedBody}} ServiceTexts
 * @typedef {{latitude, longitude, accuracyM, ellipsoidHeightM: ?number, ageMs}} GpsFix
 */

/** @type {SystemModule} */
export const systemModule = requireNativeModule('RidgecallSystem');
