import {Mutex} from 'async-mutex';
import dropWhile from 'lodash/dropWhile';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import {getAdvertisedName} from './rules/label';

/**
 * @typedef {{id: string, name: string, lastSeenAt: number} &
 *   Pick<import('./radioLink').RadioInfo, 'model' | 'firmwareVersion' | 'batteryPct' |
 *   'isCharging' | 'label' | 'hasFactoryPin' | 'hasCurrentSettings' | 'canSound'>} PairedRadio
 */

/**
 * A radio that this phone has connected to.
 *
 * @typedef {object} KnownRadio
 * @property {string} name
 * @property {?string} label
 * @property {string} model
 * @property {string} firmwareVersion
 * @property {?import('./radioLink').RadioRole} role
 * @property {number[]} pins
 *   The Bluetooth PINs that it may have, newest first. There are several after an interrupted
 *   change. Never log them.
 * @property {?number} setUpAt The time of this phone's last finished set-up of it.
 */

const STORAGE_KEY = 'radios';
const EMPTY_RECORDS = {radio: null, knownRadios: {}};
// Release 1.0.0 stored only `model` and `firmwareVersion`.
const KNOWN_RADIO_DEFAULTS = {name: '', label: null, role: null, pins: [], setUpAt: null};
const KNOWN_RADIO_FIELDS = ['model', 'firmwareVersion', 'label', 'role'];
const PAIRED_RADIO_FIELDS = [
  'id',
  'name',
  'model',
  'firmwareVersion',
  'batteryPct',
  'isCharging',
  'label',
  'hasFactoryPin',
  'hasCurrentSettings',
  'canSound',
];

const parseRecords = json => {
  try {
    const {radio, knownRadios} = {...EMPTY_RECORDS, ...JSON.parse(json)};
    return {
      radio,
      knownRadios: mapValues(knownRadios, known => ({...KNOWN_RADIO_DEFAULTS, ...known})),
    };
  } catch {
    // Invalid JSON must not block start-up; the user can pair the radio again.
    return EMPTY_RECORDS;
  }
};

/** `reportedPin` rules out the newer `pins`, but may itself be uncommitted, so older ones stay. */
const listPossiblePins = (pins, reportedPin) => {
  if (reportedPin === null) {
    return [];
  }
  return pins.includes(reportedPin) ? dropWhile(pins, pin => pin !== reportedPin) : [reportedPin];
};

/**
 * Holds the PairedRadio and each KnownRadio, in memory and in `settingsStorage`.
 * Calls `onChange` after each change in memory.
 */
export const createRadioStore = ({settingsStorage, clock, onChange}) => {
  const storageMutex = new Mutex();
  let records = EMPTY_RECORDS;

  const setRecords = changes => {
    records = {...records, ...changes};
    onChange();
  };

  const readRecords = async () => parseRecords(await settingsStorage.getItem(STORAGE_KEY));

  const writeRecords = changes =>
    settingsStorage.setItem(STORAGE_KEY, JSON.stringify({...records, ...changes}));

  // A failed write is ignored: the radio reports these details again on the next connection.
  const cacheRecords = changes => {
    setRecords(changes);
    storageMutex.runExclusive(() => writeRecords()).catch(noop);
  };

  /** A failed write rejects and changes nothing. `records` can change during the write. */
  const saveRecords = getChanges =>
    storageMutex.runExclusive(async () => {
      await writeRecords(getChanges());
      setRecords(getChanges());
    });

  const buildPairedRadio = details => ({
    ...pick(details, PAIRED_RADIO_FIELDS),
    lastSeenAt: clock.getTime(),
  });

  const getKnownRadio = radioId => records.knownRadios[radioId] ?? KNOWN_RADIO_DEFAULTS;

  const mergeKnownRadio = (radioId, changes) => ({
    knownRadios: {...records.knownRadios, [radioId]: {...getKnownRadio(radioId), ...changes}},
  });

  /** Records the RadioInfo `info` of the radio `id`. `isCommitted` says that it follows a reboot. */
  const recordInfo = ({id, name: scannedName}, info, {isCommitted = false} = {}) => {
    const name = getAdvertisedName(scannedName, info.label);
    const pins = listPossiblePins(isCommitted ? [] : getKnownRadio(id).pins, info.pin);
    cacheRecords({
      ...mergeKnownRadio(id, {...pick(info, KNOWN_RADIO_FIELDS), name, pins}),
      radio: records.radio?.id === id ? buildPairedRadio({...info, id, name}) : records.radio,
    });
  };

  /** Pairs the known radio `radioId`, whose RadioInfo is `info`. */
  const savePairedRadio = (radioId, info) =>
    saveRecords(() => ({
      radio: buildPairedRadio({...info, id: radioId, name: getKnownRadio(radioId).name}),
    }));

  return {
    getRecords: () => records,
    readRecords,
    loadRecords: async () => setRecords(await readRecords()),
    /** Waits for pending writes, so that none follows a later `settingsStorage.clearItems`. */
    unloadRecords: () => storageMutex.runExclusive(() => setRecords(EMPTY_RECORDS)),
    savePairedRadio,
    deletePairedRadio: () => saveRecords(() => ({radio: null})),
    /** Also sets `lastSeenAt` to the current time. */
    updatePairedRadio: changes =>
      cacheRecords({radio: buildPairedRadio({...records.radio, ...changes})}),
    recordInfo,
    savePossiblePin: (radioId, pin) =>
      saveRecords(() =>
        mergeKnownRadio(radioId, {pins: uniq([pin, ...getKnownRadio(radioId).pins])}),
      ),
    recordSetup: radioId => cacheRecords(mergeKnownRadio(radioId, {setUpAt: clock.getTime()})),
  };
};
