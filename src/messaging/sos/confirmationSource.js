import {countActiveMembers, listActiveNodeIds} from '../../database/members';
import {isOwnMessage} from '../../database/messages';
import {SECOND_MS} from '../../timeUnits';
import {
  findOwnConfirmationAnswer,
  listConfirmationMessages,
  listConfirmations,
} from '../content/sos/sosConfirmations';
import {getSosPauseMs, LARGE_PACK_SIZE} from '../content/sos/sosPause';
import {listOpenSos} from '../content/sos/sosState';
import {queueContent} from '../outbox/outboxCommands';
import {TrafficClass} from '../transmission/trafficClasses';
import {drawRelayDelayMs, sealFloodedRepair} from './sosRelay';

// Every member must receive each message and send a receipt for it, so only the first confirmations
// are messages: three, or one in a pack above LARGE_PACK_SIZE. The others travel only as answers.
const MAX_CONFIRMATION_MESSAGE_COUNT = 3;
// Spreads the messages of people who confirm at once, so that the first ones cancel the others.
const SPREAD_PER_MEMBER_MS = 400;
// A confirmation's own author repeats it first.
const OTHER_HOLDER_DELAY_MS = 4 * SECOND_MS;
const MAX_UNANSWERED_ATTEMPT_COUNT = 16;

/** On a one-way link, the attempts 1, 2, 4, 8, 16, 32, 48 and so on get a repeated confirmation. */
const isRepeatDue = attemptCount =>
  Number.isInteger(Math.log2(attemptCount)) || attemptCount % MAX_UNANSWERED_ATTEMPT_COUNT === 0;

const listMemberMessages = (transaction, sos) => {
  const activeNodeIds = listActiveNodeIds(transaction, sos.packId);
  return listConfirmationMessages(transaction, sos).filter(({senderNodeId}) =>
    activeNodeIds.includes(senderNodeId),
  );
};

const needsOwnMessage = (transaction, sos) => {
  const isLargePack = countActiveMembers(transaction, sos.packId) > LARGE_PACK_SIZE;
  const otherConfirmations = listConfirmations(transaction, sos).filter(
    ({isOwn, isActiveMember}) => isActiveMember && !isOwn,
  );
  return (
    otherConfirmations.length < (isLargePack ? 1 : MAX_CONFIRMATION_MESSAGE_COUNT) &&
    findOwnConfirmationAnswer(transaction, sos) !== null &&
    !listConfirmationMessages(transaction, sos).some(isOwnMessage)
  );
};

/**
 * The FrameSource that floods the first confirmations of an SOS, and repeats one while its sender
 * has none. Its timers are in memory: after a restart, the stored answer still arrives.
 */
export const createConfirmationSource = ({keyring, random, getMonotonicTime}) => {
  // By the localId of the SOS: {ownMessageAt, repeatAt, attemptCount}
  const plansByLocalId = new Map();

  const getPlan = ({localId}) => {
    if (!plansByLocalId.has(localId)) {
      plansByLocalId.set(localId, {ownMessageAt: Infinity, repeatAt: Infinity, attemptCount: 0});
    }
    return plansByLocalId.get(localId);
  };

  const queueOwnMessage = (transaction, sos) => {
    getPlan(sos).ownMessageAt = Infinity;
    if (needsOwnMessage(transaction, sos)) {
      const request = {content: {type: 'sosAck'}, replyToLocalId: sos.localId};
      queueContent(transaction, keyring.getMembership(sos.packId), request);
    }
  };

  const handleOwnConfirmation = (transaction, sos) => {
    const excessCount =
      countActiveMembers(transaction, sos.packId) - 1 - MAX_CONFIRMATION_MESSAGE_COUNT;
    if (excessCount > 0) {
      const pauseMs = getSosPauseMs(transaction, keyring.getMembership(sos.packId));
      getPlan(sos).ownMessageAt =
        getMonotonicTime() + pauseMs + random.getFloat() * excessCount * SPREAD_PER_MEMBER_MS;
    } else {
      queueOwnMessage(transaction, sos);
    }
  };

  const findRepeatableMessage = (transaction, sos) => {
    const messages = listMemberMessages(transaction, sos);
    return (
      messages.find(({status}) => status === 'sent') ??
      messages.find(({status}) => status === 'received')
    );
  };

  /** `sos` has a new attempt whose sender knows of no confirmation. */
  const handleUnconfirmedAttempt = (transaction, sos) => {
    const message = findRepeatableMessage(transaction, sos);
    const plan = getPlan(sos);
    plan.attemptCount += message ? 1 : 0;
    if (message && isRepeatDue(plan.attemptCount)) {
      const holderDelayMs = message.status === 'sent' ? 0 : OTHER_HOLDER_DELAY_MS;
      plan.repeatAt =
        getMonotonicTime() + holderDelayMs + drawRelayDelayMs(transaction, sos.packId, random);
    }
  };

  const cancelRepeat = sos => {
    getPlan(sos).repeatAt = Infinity;
  };

  const prepareRepeat = (transaction, sos) => {
    const message = findRepeatableMessage(transaction, sos);
    if (!message) {
      cancelRepeat(sos);
      return null;
    }
    const frame = sealFloodedRepair(transaction, keyring.getMembership(sos.packId), message);
    return {frame, recordSent: () => cancelRepeat(sos)};
  };

  const listCandidates = transaction => {
    const createCandidate = (dueAt, prepareFrame) => ({
      trafficClass: TrafficClass.SOS,
      delayMs: dueAt - getMonotonicTime(),
      prepareFrame,
    });
    const sosList = plansByLocalId.size === 0 ? [] : listOpenSos(transaction);
    return sosList
      .filter(sos => plansByLocalId.has(sos.localId))
      .flatMap(sos => [
        createCandidate(getPlan(sos).ownMessageAt, () => queueOwnMessage(transaction, sos)),
        createCandidate(getPlan(sos).repeatAt, () => prepareRepeat(transaction, sos)),
      ]);
  };

  return {
    listCandidates,
    handleOwnConfirmation,
    handleUnconfirmedAttempt,
    cancelRepeat,
    clearState: () => plansByLocalId.clear(),
  };
};
