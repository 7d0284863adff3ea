import noop from 'lodash/noop';

import {countActiveMembers} from '../../database/members';
import {findMessage, isOwnMessage} from '../../database/messages';
import {getDeliveryMeter} from '../../database/receipts';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {LARGE_PACK_SIZE} from '../content/sos/sosPause';
import {listOpenSos} from '../content/sos/sosState';
import {sealMessageFragment} from '../log/messageLog';
import {FLOOD_DURATION_MS} from '../transmission/pacing';
import {TrafficClass} from '../transmission/trafficClasses';

// The expected number of phones that echo one message.
const ECHO_COUNT = 14;
const ECHO_WINDOW_MS = 14 * SECOND_MS;

/** Returns the `frame` and `hopLimit` that send the single-fragment `message` to the neighbors only. */
export const prepareLocalRepair = (transaction, membership, message) => ({
  frame: sealMessageFragment(transaction, membership, message, 0, {isRepair: true}),
  hopLimit: 0,
});

const hasSenderOpenSos = (transaction, {packId, senderNodeId}) =>
  listOpenSos(transaction).some(sos => sos.packId === packId && sos.senderNodeId === senderNodeId);

const needsAnotherEcho = (transaction, message) =>
  isOwnMessage(message) &&
  Math.abs(transaction.now - message.storedAt) < MINUTE_MS &&
  getDeliveryMeter(transaction, message).ackCount === 0;

/**
 * The FrameSource that passes an SOS, and its sender's short messages, from phone to phone in a
 * large pack. There, a flood often dies: its first relay cancels all others, or collides.
 */
export const createEchoSource = ({keyring, random, getMonotonicTime}) => {
  const dueTimesByLocalId = new Map();

  /** Takes each newly sent or received message, and returns whether this phone will echo it. */
  const planEcho = (transaction, message) => {
    if (message.fragmentCount > 1 || !hasSenderOpenSos(transaction, message)) {
      return false;
    }
    const memberCount = countActiveMembers(transaction, message.packId);
    // A collision can destroy the first transmission for everyone, so the author always echoes.
    const isChosen =
      memberCount > LARGE_PACK_SIZE &&
      (isOwnMessage(message) || random.getFloat() < ECHO_COUNT / memberCount);
    if (isChosen) {
      const delayMs = FLOOD_DURATION_MS + random.getFloat() * ECHO_WINDOW_MS;
      dueTimesByLocalId.set(message.localId, getMonotonicTime() + delayMs);
    }
    return isChosen;
  };

  const prepareEcho = (transaction, localId) => {
    dueTimesByLocalId.delete(localId);
    const message = findMessage(transaction, localId);
    if (message && needsAnotherEcho(transaction, message)) {
      planEcho(transaction, message);
    }
    return (
      message && {
        ...prepareLocalRepair(transaction, keyring.getMembership(message.packId), message),
        recordSent: noop,
      }
    );
  };

  const listCandidates = transaction =>
    Array.from(dueTimesByLocalId, ([localId, dueAt]) => ({
      trafficClass: TrafficClass.SOS,
      delayMs: dueAt - getMonotonicTime(),
      prepareFrame: () => prepareEcho(transaction, localId),
    }));

  return {listCandidates, planEcho, clearState: () => dueTimesByLocalId.clear()};
};
