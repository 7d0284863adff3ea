/**
 * The RadioLink contract: one connection to one LoRa radio, independent of its firmware.
 * Failures are AppErrors with the codes named below.
 *
 * @typedef {object} RadioLink
 * @property {(listener: (state: BluetoothState) => void) => () => void} watchBluetoothState
 *   Reports the current state and each change. Returns the unsubscribe function.
 * @property {(listeners: ScanListeners) => () => void} startScan
 *   Returns the function that stops the scan.
 * @property {(radioId: string, options: {isReconnection: boolean}) => Promise<RadioInfo>} connect
 *   Replaces the current connection and resolves after the handshake. With `isReconnection` it
 *   stays pending until the radio is in range. Rejects with RADIO_CONNECTION_FAILED,
 *   RADIO_PIN_REJECTED, RADIO_BOND_STALE, BLUETOOTH_OFF, BLUETOOTH_DENIED or BLUETOOTH_UNSUPPORTED.
 * @property {() => Promise<void>} disconnect
 *   Also makes a pending `connect` or `writeSettings` reject. Emits no event.
 * @property {() => ?string} getConnectedRadioId
 * @property {() => RadioInfo} getInfo Throws RADIO_NOT_CONNECTED without a connection.
 * @property {(changes: SettingsChanges, onProgress: (stage: SettingsStage) => void) =>
 *   Promise<RadioInfo>} writeSettings
 *   Resolves, connected again, once the radio is proven to have rebooted with `changes`. If a
 *   set-up ends any other way after its first change, the radio has no `role` for any phone.
 *   Rejects with RADIO_SETUP_FAILED, RADIO_RESTART_TIMEOUT, RADIO_NOT_CONNECTED,
 *   RADIO_WRITE_FAILED or like `connect`.
 * @property {() => Promise<void>} playBeep
 * @property {(channels: BuzzerChannels) => Promise<void>} writeBuzzerChannels
 *   Replaces the radio's buzzer keys, without a reboot. It writes only what differs.
 * @property {(trigger: Trigger) => Promise<void>} writeTrigger
 *   Sounds the other radios that have `trigger.key`. Rejects like `writeFrame`, also if this radio
 *   lacks the key.
 * @property {() => Promise<void>} stopBuzzer
 * @property {(frame: Uint8Array, options: WriteOptions) => Promise<{queueLength: number}>} writeFrame
 *   Resolves when the frame is in the radio's transmit queue, ahead of the frames that it relays;
 *   `queueLength` includes it. Concurrent calls are serialized. After RADIO_NOT_CONNECTED,
 *   RADIO_QUEUE_FULL or RADIO_DUTY_CYCLE the frame is not transmitted; after RADIO_WRITE_FAILED it
 *   may be.
 * @property {() => Promise<number>} readQueueLength
 *   The number of packets in the radio's transmit queue, relayed ones included.
 * @property {(eventName: keyof RadioEvents, listener: Function) => () => void} on
 *   Returns the unsubscribe function.
 */

/**
 * @typedef {object} RadioEvents
 * @property {{frame: Uint8Array, hopCount: number, ageMs: ?number}} frame
 *   `hopCount` is the number of relays passed. Frames that the radio has buffered can arrive
 *   before `connect` resolves; `ageMs` is their time in that buffer, or null if it is unknown.
 * @property {Uint8Array} trigger The payload of a Trigger that the radio has received.
 * @property {RadioTelemetry} telemetry Every 60 s.
 * @property {void} disconnect The connection ended without a call of `disconnect`.
 */

/**
 * @typedef {object} RadioTelemetry
 * @property {?number} batteryPct Null while the radio reports no level, as when it charges.
 * @property {boolean} isCharging
 * @property {number} channelUtilizationPct
 *   The share of the last minute, from 0 to 100, in which the radio transmitted or received.
 */

/**
 * @typedef {object} RadioInfo
 * @property {'T1000_E' | 'WISMESH_TAG' | 'OTHER'} model
 * @property {string} firmwareVersion A semver version, such as '2.8.4'.
 * @property {?number} batteryPct As in RadioTelemetry.
 * @property {boolean} isCharging
 * @property {?RadioRole} role Null unless a set-up has finished and the radio can carry frames.
 * @property {boolean} hasCurrentSettings False if a set-up for `role` would change a setting.
 * @property {boolean} canSound True if its settings let a Trigger sound its buzzer.
 * @property {?string} label Null unless Ridgecall has named the radio.
 * @property {?number} pin Null if the radio has no fixed Bluetooth PIN. Never log it.
 * @property {boolean} hasFactoryPin True if anyone can pair: the PIN is FACTORY_PIN or disabled.
 * @property {'RADIO_MANAGED' | 'RADIO_NEEDS_RESET' | null} settingsErrorCode
 *   The reason why `writeSettings` cannot work on this radio.
 */

/**
 * @typedef {object} SettingsChanges
 * @property {RadioRole} [role] Runs the whole set-up for this role. It requires `label`.
 * @property {string} [label]
 * @property {?number} [pin]
 * @property {Uint8Array[]} [buzzerKeys] With `role`: the radio silently relays their Triggers.
 */

/**
 * @typedef {object} BuzzerChannels
 * @property {Uint8Array[]} keys One buzzer key per pack, at most MAX_BUZZER_KEY_COUNT.
 * @property {boolean} isMuted The radio sends and relays Triggers, but does not sound.
 */

/**
 * @typedef {{key: Uint8Array, payload: Uint8Array}} Trigger See protocol/buzzer.js.
 * @typedef {'member' | 'repeater'} RadioRole
 * @typedef {'writing' | 'restarting' | 'verifying'} SettingsStage
 * @typedef {'on' | 'off' | 'unauthorized' | 'unsupported'} BluetoothState
 */

/**
 * @typedef {object} ScanListeners
 * @property {(radio: {id: string, name: string, rssi: number}) => void} onRadio
 *   Called about once a second for each radio in range. A connected radio does not advertise.
 * @property {(error: Error) => void} onError
 *   RADIO_SCAN_FAILED, BLUETOOTH_NEEDS_LOCATION or one of the BLUETOOTH_ codes of `connect`.
 */

/**
 * @typedef {object} WriteOptions
 * @property {number} hopLimit The number of relays allowed, from 0 to MAX_HOP_LIMIT.
 * @property {boolean} isUrgent Puts the frame at the front of the radio's transmit queue.
 */

export const MAX_HOP_LIMIT = 7;
export const NO_BUZZER_CHANNELS = {keys: [], isMuted: false};
