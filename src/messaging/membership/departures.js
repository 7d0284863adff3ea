import {
  deleteDeparture,
  deleteDepartureMessage,
  listDepartureFrames,
  recordDepartureFrameSent,
  recordFormerPackHeard,
} from '../../database/departureFrames';
import {decodeDepartureReceipt} from '../../protocol/departureReceipt';
import {openFrame} from '../../protocol/frame';
import {MessageKind} from '../../protocol/messageKinds';
import {MINUTE_MS} from '../../timeUnits';
import {getRemainingMs} from '../transmission/elapsedTime';
import {TrafficClass} from '../transmission/trafficClasses';

const RETRY_INTERVAL_MS = MINUTE_MS;
// Without a sign of the pack, the interval doubles for this many attempts, and then they stop.
const BLIND_ATTEMPT_COUNT = 7;
// After this many, the pack is probably heard over a one-way link.
const PROMPT_ATTEMPT_COUNT = 20;
const SLOW_INTERVAL_MS = 30 * MINUTE_MS;

const getRetryIntervalMs = ({sentCount, isPackHeard}) => {
  if (isPackHeard) {
    return sentCount < PROMPT_ATTEMPT_COUNT ? RETRY_INTERVAL_MS : SLOW_INTERVAL_MS;
  }
  return sentCount < BLIND_ATTEMPT_COUNT ? RETRY_INTERVAL_MS * 2 ** (sentCount - 1) : Infinity;
};

/** Repeats the last role messages of each pack that this phone has left, until a member has them. */
export const createDepartures = ({keyring, random, runTransaction, scheduleTransmission}) => {
  // People who leave together must not retry together.
  let jitterFactor = 1;

  const recordFrameSent = (transaction, row) => {
    jitterFactor = 0.75 + random.getFloat() / 2;
    recordDepartureFrameSent(transaction, row);
  };

  const listCandidates = transaction =>
    listDepartureFrames(transaction).map(row => ({
      trafficClass: TrafficClass.ROLE,
      delayMs: getRemainingMs({
        startedAt: row.lastSentAt,
        intervalMs: getRetryIntervalMs(row) * jitterFactor,
        now: transaction.now,
      }),
      prepareFrame: () => ({
        frame: row.frame,
        recordSent: sentTransaction => recordFrameSent(sentTransaction, row),
      }),
    }));

  const receiveFrame = async ({frame: bytes}) => {
    const frame = openFrame(bytes, keyring.findDepartureKey);
    if (!frame || frame.isOtherVersion) {
      return;
    }
    const {packId, kind, data} = frame;
    const receipt = kind === MessageKind.DEPARTURE_RECEIPT ? decodeDepartureReceipt(data) : null;
    if (receipt) {
      await keyring.changeDepartures(transaction =>
        deleteDepartureMessage(transaction, {packId, ...receipt}),
      );
    }
    await runTransaction(transaction => recordFormerPackHeard(transaction, packId));
    scheduleTransmission();
  };

  return {source: {listCandidates}, receiveFrame};
};

/** Stops telling the pack `packId` that this phone has left. */
export const discardDeparture = ({keyring}, packId) =>
  keyring.changeDepartures(transaction => deleteDeparture(transaction, packId));
