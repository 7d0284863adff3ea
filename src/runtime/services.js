/**
 * What an entry point passes to `createCore`. index.js takes each service from the adapter of the
 * same name in src/native/; the preview and the tests pass stand-ins.
 *
 * @typedef {object} CoreServices
 * @property {{getTime: Function, setTimeout: Function, clearTimeout: Function}} clock
 * @property {object} random Jitter only. Keys and nonces come from the platform's generator.
 * @property {import('./logger').Logger} logger
 * @property {object} database
 * @property {object} secureStorage
 * @property {object} settingsStorage
 * @property {import('../radio/radioLink').RadioLink} radioLink
 * @property {{getBatteryState: () => import('../native/battery').BatteryState}} battery
 * @property {object} location
 * @property {object} permissions
 * @property {{reserveSpace: Function, releaseSpace: Function}} spaceReserve Disk space for an SOS.
 */

/**
 * What `createAppRuntime` needs beside the CoreServices.
 *
 * @typedef {object} AppServices
 * @property {{startAlarm: () => Promise, stopAlarm: () => Promise}} alarm
 * @property {object} appInfo
 * @property {object} appState
 * @property {object} audioPlayer
 * @property {object} audioRecorder
 * @property {object} backgroundService
 * @property {object} clipboard
 * @property {object} dialer
 * @property {Documents} documents
 * @property {object} fileCache
 * @property {object} imagePicker
 * @property {object} imageResizer
 * @property {import('../maps/mapProvider').MapProvider} mapProvider
 * @property {object} notifications
 * @property {Sharing} sharing
 * @property {{setAppearance: (appearance: string) => void}} systemAppearance
 * @property {object} vibration
 */

/**
 * Both functions reject with SHARING_FAILED.
 *
 * @typedef {object} Sharing
 * @property {(text: string) => Promise} shareText
 * @property {(file: {name: string, text: string, mimeType: string, uti: string}) => Promise} shareFile
 *   `name` has no path separator. `uti` is the file's Uniform Type Identifier, for iOS.
 */

/**
 * @typedef {object} Documents
 * @property {() => Promise<?string>} pickFile Resolves with a URI, or null if the user cancels.
 * @property {(uri: string, options: {assertSize: Function}) => Promise<Uint8Array>} readFile
 *   First calls `assertSize(byteCount)`. A URI can be read once. Rejects with FILE_UNREADABLE.
 * @property {(onFile: (uri: string) => void) => Function} watchOpenedFiles Reports the files that
 *   other apps open with this one, including one that started it. Returns a function that stops it.
 */
