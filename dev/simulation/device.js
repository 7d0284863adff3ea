import {base64} from '@scure/base';
import {createNanoEvents} from 'nanoevents';
import {deflate, inflate} from 'pako';

import {
  createMemorySecureStorage,
  createMemorySettingsStorage,
} from '../../test/fakes/memoryStorage';
import {createSqlJsDatabase} from '../../test/fakes/sqlJsDatabase';
import {BASE_POSITION} from './positions';
import {SHARED_RADIOS} from './radios';

// Without these, most of a scenario's SQL time is spent in sql.js's emulated file system.
const IN_MEMORY_PRAGMAS = ['journal_mode = MEMORY', 'locking_mode = EXCLUSIVE'];

const DEFAULT_CONTROLS = {
  bluetoothState: 'on',
  // By permission name: 'granted' (the default), 'denied' (not asked yet), 'blocked' or, for
  // location, 'approximate'.
  permissions: {},
  alertProblems: [],
  position: BASE_POSITION,
  hasFix: true,
  headingDegrees: 0,
  isCompassCalibrated: true,
  batteryPct: 82,
  isCharging: false,
  isLocked: false,
  mapScript: 'complete',
};

/**
 * One phone's storage and its `controls`, the conditions that the panel sets. The same device can
 * run the whole app or a simulated member. `snapshot` is a result of `getSnapshot`, or part of one.
 */
export const createDevice = async snapshot => {
  const {radioId, callsign = null, databaseFile, secrets = [], settings = []} = snapshot;
  const events = createNanoEvents();
  const secretsByName = new Map(secrets.map(([name, text]) => [name, base64.decode(text)]));
  const settingsByKey = new Map(settings);
  let controls = {...DEFAULT_CONTROLS, ...snapshot.controls};

  // The database stays open, even after a deletion, because only an open one can be exported.
  const database = createSqlJsDatabase(databaseFile && inflate(base64.decode(databaseFile)));
  await database.open();
  IN_MEMORY_PRAGMAS.forEach(pragma => database.execute(`PRAGMA ${pragma}`));

  const setControls = changes => {
    const permissions = {...controls.permissions, ...changes.permissions};
    controls = {...controls, ...changes, permissions};
    events.emit('change', controls);
  };

  const getSnapshot = () => ({
    radioId,
    callsign,
    controls,
    databaseFile: base64.encode(deflate(database.exportFile(), {level: 1})),
    secrets: [...secretsByName].map(([name, bytes]) => [name, base64.encode(bytes)]),
    settings: [...settingsByKey],
  });

  return {
    radioId,
    nearbyRadioIds: [radioId, ...SHARED_RADIOS.map(radio => radio.id)],
    callsign,
    database: {...database, deleteFile: () => database.deleteFile().then(database.open)},
    secureStorage: createMemorySecureStorage(secretsByName),
    settingsStorage: createMemorySettingsStorage(settingsByKey),
    getControls: () => controls,
    setControls,
    onControlsChange: listener => events.on('change', listener),
    getSnapshot,
  };
};
