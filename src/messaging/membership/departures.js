import {
  deleteDeparture,
  deleteDepartureMessage,
  listDepartureMessages,
  recordDepartureFrameSent,
  recordFormerPackHeard,
} from '../../database/departures';
import {decodeDepartureReceipt} from '../../protocol/departureReceipt';
import {openFrame} from '../../protocol/frame';
import {getStream, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {MINUTE_MS} from '../../timeUnits';
import {getKindRules} from '../content/contentTypes';
import {sealMessageFragment} from '../log/messageLog';
import {getRemainingMs} from '../transmission/elapsedTime';
import {countFirstFrames} from '../transmission/pacing';
import {getRepairClass, TrafficClass} from '../transmission/trafficClasses';

const RETRY_INTERVAL_MS = MINUTE_MS;
// Without a sign of the pack, a role message has this many attempts at doubling intervals.
const BLIND_ATTEMPT_COUNT = 7;
// After this many, the pack is probably heard over a one-way link.
const PROMPT_ATTEMPT_COUNT = 20;
const SLOW_INTERVAL_MS = 30 * MINUTE_MS;

const getNextFragmentIndex = ({payload, sentFrameCount}) =>
  sentFrameCount % countFirstFrames(payload.length);

/** Returns the time from `lastSentAt` to the next frame, or Infinity if it waits for the pack. */
const getIntervalMs = row => {
  const {kind, payload, sentFrameCount, isPackHeard} = row;
  if (getNextFragmentIndex(row) > 0) {
    return 0;
  }
  const attemptCount = sentFrameCount / countFirstFrames(payload.length);
  if (isPackHeard) {
    return attemptCount < PROMPT_ATTEMPT_COUNT ? RETRY_INTERVAL_MS : SLOW_INTERVAL_MS;
  }
  const isSentBlind = kind === MessageKind.ROLE && attemptCount < BLIND_ATTEMPT_COUNT;
  return isSentBlind ? RETRY_INTERVAL_MS * 2 ** (attemptCount - 1) : Infinity;
};

/** As repairs, the other messages leave airtime for the texts of this phone's remaining packs. */
const getDepartureClass = ({kind}) =>
  kind === MessageKind.ROLE
    ? TrafficClass.ROLE
    : getRepairClass(getKindRules(kind).trafficClass, {isOwn: false});

/** Repeats the last messages of each pack that this phone has left, until a member has them. */
export const createDepartures = ({keyring, random, runTransaction, scheduleTransmission}) => {
  // People who leave together must not retry together.
  let jitterFactor = 1;

  const prepareFrame = (transaction, row) => {
    const packKey = keyring.findDepartureKey(row.packId);
    return {
      frame: sealMessageFragment(transaction, {packKey}, row, getNextFragmentIndex(row)),
      recordSent: sentTransaction => {
        jitterFactor = 0.75 + random.getFloat() / 2;
        recordDepartureFrameSent(sentTransaction, row);
      },
    };
  };

  const listCandidates = transaction =>
    listDepartureMessages(transaction)
      .filter(row => keyring.findDepartureKey(row.packId) && getIntervalMs(row) < Infinity)
      .map(row => ({
        trafficClass: getDepartureClass(row),
        delayMs: getRemainingMs({
          startedAt: row.lastSentAt,
          intervalMs: getIntervalMs(row) * jitterFactor,
          now: transaction.now,
        }),
        prepareFrame: () => prepareFrame(transaction, row),
      }));

  /** Only a transient frame shows that a member is in reach, since other leavers send none. */
  const receiveFrame = async ({frame: bytes}) => {
    const frame = openFrame(bytes, keyring.findDepartureKey);
    if (!frame || frame.isOtherVersion || getStream(frame.msgId) !== Stream.TRANSIENT) {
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
