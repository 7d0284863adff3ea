import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';
import pick from 'lodash/pick';

const STORAGE_KEY = 'radios';
const EMPTY_RECORDS = {radio: null, knownRadios: {}};
const RADIO_FIELDS = [
  'id',
  'name',
  'model',
  'firmwareVersion',
  'batteryPct',
  'isCharging',
  'hasFactoryPin',
];

const parseRecords = json => {
  try {
    return {...EMPTY_RECORDS, ...JSON.parse(json)};
  } catch {
    // Invalid JSON must not block start-up; the user can pair the radio again.
    return EMPTY_RECORDS;
  }
};

/**
 * Holds the paired radio and the details of each radio read so far, in memory and in
 * `settingsStorage`. Calls `onChange` after each change in memory.
 */
export const createRadioStore = ({settingsStorage, clock, onChange}) => {
  const storageMutex = new Mutex();
  let records = EMPTY_RECORDS;

  const setRecords = changes => {
    records = {...records, ...changes};
    onChange();
  };

  const createRadioRecord = details => ({
    ...pick(details, RADIO_FIELDS),
    lastSeenAt: clock.getTime(),
  });

  const writeRecords = changes =>
    settingsStorage.setItem(STORAGE_KEY, JSON.stringify({...records, ...changes}));

  // A failed write is ignored: the radio reports these details again on the next connection.
  const cacheRecords = changes => {
    setRecords(changes);
    storageMutex.runExclusive(() => writeRecords()).catch(noop);
  };

  /** Pairs the radio with `details`, or none for null. A failed write changes nothing. */
  const savePairedRadio = details =>
    storageMutex.runExclusive(async () => {
      const radio = details && createRadioRecord(details);
      await writeRecords({radio});
      setRecords({radio});
    });

  return {
    getRecords: () => records,
    loadRecords: async () => setRecords(parseRecords(await settingsStorage.getItem(STORAGE_KEY))),
    /** Waits for pending writes, so that none follows a later `settingsStorage.clearItems`. */
    unloadRecords: () => storageMutex.runExclusive(() => setRecords(EMPTY_RECORDS)),
    savePairedRadio,
    /** Also sets `lastSeenAt` to the current time. */
    updatePairedRadio: details =>
      cacheRecords({radio: createRadioRecord({...records.radio, ...details})}),
    updateLastSeenAt: () => cacheRecords({radio: createRadioRecord(records.radio)}),
    updateKnownRadio: (radioId, {model, firmwareVersion}) =>
      cacheRecords({knownRadios: {...records.knownRadios, [radioId]: {model, firmwareVersion}}}),
  };
};
