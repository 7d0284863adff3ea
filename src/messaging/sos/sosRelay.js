import clamp from 'lodash/clamp';

import {countActiveMembers} from '../../database/members';
import {findMessageByMsgId} from '../../database/messages';
import {getDeliveryMeter} from '../../database/receipts';
import {findSos} from '../../database/sosEvents';
import {SOS_SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {applyCarriedEvents, decodeSosFrame} from '../content/sos/sosAttempts';
import {getSosPauseMs} from '../content/sos/sosPause';
import {isOpenSos, listOpenSos} from '../content/sos/sosState';
import {sealMessageFragment} from '../log/messageLog';
import {FLOOD_DURATION_MS} from '../transmission/pacing';
import {TrafficClass} from '../transmission/trafficClasses';
import {prepareLocalRepair} from './echoSource';

const MIN_RELAY_INTERVAL_MS = 20 * SECOND_MS;
const MAX_RELAY_INTERVAL_MS = HOUR_MS;
// On a busy channel, half of the floods die at a repeater. Three attempts in a minute are too few.
const FIRST_MINUTE_INTERVAL_MS = 6 * SECOND_MS;
// During the pause of a large pack, those frames go to the neighbors only, who echo them.
const PAUSE_INTERVAL_MS = 3 * SECOND_MS;

const isPaused = (transaction, {packId, ownNodeId}) =>
  getSosPauseMs(transaction, {packId, nodeId: ownNodeId}) > 0;

const lacksFirstMinuteReceipts = (transaction, sos) => {
  if (Math.abs(transaction.now - sos.storedAt) >= MINUTE_MS) {
    return false;
  }
  const {ackCount, recipientCount} = getDeliveryMeter(transaction, sos);
  return ackCount < recipientCount;
};

/** Returns a random delay that is long enough for one phone's flood to cancel those of the others. */
export const drawRelayDelayMs = (transaction, packId, random) => {
  const windowMs = clamp(
    countActiveMembers(transaction, packId) * 500,
    4 * SECOND_MS,
    20 * SECOND_MS,
  );
  return FLOOD_DURATION_MS + random.getFloat() * windowMs;
};

/** Returns a flooded repair of the single-fragment `message`. */
export const sealFloodedRepair = (transaction, membership, message) =>
  sealMessageFragment(transaction, membership, message, 0, {isRepair: true, isFlooded: true});

/**
 * The FrameSource by which any holder floods an SOS: to a new member, in place of a sender who has
 * fallen silent, and with its ending to a phone that still has it open. The sender also floods it
 * between the attempts of its first minute.
 */
export const createSosRelay = ({keyring, random, getMonotonicTime}) => {
  // By localId: {heardAt, dueAt, jitterFactor}. `heardAt` is the last frame of the SOS, heard or sent.
  const timersByLocalId = new Map();

  const restartTimer = ({localId}) => {
    const timer = {
      heardAt: getMonotonicTime(),
      dueAt: Infinity,
      jitterFactor: 1 + random.getFloat(),
    };
    timersByLocalId.set(localId, timer);
    return timer;
  };

  const getTimer = sos => timersByLocalId.get(sos.localId) ?? restartTimer(sos);

  const requestRelay = (transaction, sos) => {
    const timer = getTimer(sos);
    const startAt = Math.max(getMonotonicTime(), timer.heardAt + MIN_RELAY_INTERVAL_MS);
    timer.dueAt = Math.min(
      timer.dueAt,
      startAt + drawRelayDelayMs(transaction, sos.packId, random),
    );
  };

  /** The interval for another member's SOS grows with the time since its last attempt. */
  const getDueTime = (transaction, sos) => {
    const {heardAt, dueAt, jitterFactor} = getTimer(sos);
    const attemptAt = getMonotonicTime() - (transaction.now - sos.lastAttemptAt);
    if (!isOpenSos(sos)) {
      return dueAt;
    }
    if (sos.isOwn) {
      const earlyIntervalMs = isPaused(transaction, sos)
        ? PAUSE_INTERVAL_MS
        : FIRST_MINUTE_INTERVAL_MS;
      const earlyDueAt = Math.max(heardAt, attemptAt) + earlyIntervalMs * jitterFactor;
      return lacksFirstMinuteReceipts(transaction, sos) ? earlyDueAt : dueAt;
    }
    const silenceMs = heardAt - attemptAt;
    const intervalMs = clamp(silenceMs / 4, SOS_SILENCE_THRESHOLD_MS, MAX_RELAY_INTERVAL_MS);
    return Math.min(dueAt, heardAt + intervalMs * jitterFactor);
  };

  /** Returns whether `frame` has made a relay due. */
  const handleSosFrame = (transaction, frame) => {
    const content = decodeSosFrame(frame);
    const message = content && findMessageByMsgId(transaction, frame);
    const sos = message && findSos(transaction, message.localId);
    if (!sos || sos.sosId !== content.sosId) {
      return false;
    }
    if (sos.isOwn) {
      applyCarriedEvents(transaction, sos, content);
    }
    const lacksEnding = !isOpenSos(sos) && !content.isEnded && !content.ending;
    if (lacksEnding) {
      requestRelay(transaction, sos);
    } else if (frame.isFlooded) {
      restartTimer(sos);
    }
    return lacksEnding;
  };

  const prepareRelay = (transaction, sos) => {
    const membership = keyring.getMembership(sos.packId);
    const repair = isPaused(transaction, sos)
      ? prepareLocalRepair(transaction, membership, sos)
      : {frame: sealFloodedRepair(transaction, membership, sos)};
    return {...repair, recordSent: () => restartTimer(sos)};
  };

  const createCandidate = (transaction, sos) => ({
    trafficClass: TrafficClass.SOS,
    delayMs: getDueTime(transaction, sos) - getMonotonicTime(),
    prepareFrame: () => prepareRelay(transaction, sos),
  });

  const listCandidates = transaction => {
    const endedSosList = [...timersByLocalId]
      .filter(([, timer]) => timer.dueAt < Infinity)
      .map(([localId]) => findSos(transaction, localId))
      .filter(sos => sos && !isOpenSos(sos));
    return [...listOpenSos(transaction), ...endedSosList]
      .filter(sos => sos.lastAttemptAt !== null && keyring.findMembership(sos.packId))
      .map(sos => createCandidate(transaction, sos));
  };

  return {listCandidates, handleSosFrame, requestRelay, clearState: () => timersByLocalId.clear()};
};
