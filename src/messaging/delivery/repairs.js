import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {findMember} from '../../database/members';
import {findMessage} from '../../database/messages';
import {getFragmentCount, MAX_FRAGMENT_COUNT, MAX_FRAGMENT_INDEX} from '../../protocol/fragments';
import {getSequence} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {MINUTE_MS} from '../../timeUnits';
import {getKindRules, getMessageRepairClass} from '../content/contentTypes';
import {canExchangeKind} from '../log/audience';
import {sealMessageFragment} from '../log/messageLog';
import {listRepairableMessages} from '../outbox/repairableMessages';
import {addParity, getBurstDurationMs, getHopLimit} from '../transmission/pacing';
import {includesMessage} from './requests';
import {countTurnsAfter, getHoldOffMs, getReplySlotMs, getRoundMs} from './timing';

const MAX_BATCH_FRAGMENT_COUNT = 16;
// By then the requester has asked again, or another phone has answered.
const BATCH_TIMEOUT_MS = MINUTE_MS;
// Indexes below the first are those of a first transmission. A run from the last stays in range.
const FIRST_RANDOM_INDEX = addParity(MAX_FRAGMENT_COUNT);
const LAST_RANDOM_INDEX = MAX_FRAGMENT_INDEX - addParity(MAX_FRAGMENT_COUNT);

const isSameMessage = (first, second) =>
  first.senderNodeId === second.senderNodeId && first.msgId === second.msgId;

/**
 * Answers requests with fragments. Each holder waits for its turn, and stays silent if it hears
 * another one answer. A repair is {message, missingCount, frameCount, fragmentIndex, isFlooded,
 * requesterNodeId, expiresAt}.
 */
export const createRepairs = (context, {receiptTable, neighbors}) => {
  const {membership, packId, ownNodeId, random, getTime} = context;
  // {allRequests, requests, heardCount, isFlooded, dueAt}: `requests` are not yet heard answered.
  const waitingByRequester = new Map();
  // {lastBatch, maxFragmentCount, repairCounts}
  const historyByRequester = new Map();
  let queue = [];
  let channelFreeAt = -Infinity;

  /** The order changes with each request, so one holder cannot always silence another. */
  const getTurnMs = ({requests}, frame, isFlooded) => {
    const turnCount = Math.max(1, context.ranking.nodeIds.length - 1);
    const turn =
      (countTurnsAfter(context, frame.senderNodeId) + getSequence(frame.msgId)) % turnCount;
    if (!isFlooded) {
      return turn * getReplySlotMs(false);
    }
    const isAuthor = requests[0].senderNodeId === ownNodeId;
    return isAuthor ? 0 : (turn + 1) * getReplySlotMs(true);
  };

  const receiveStatus = (status, frame) => {
    const {senderNodeId} = frame;
    const isHeld = messageId => status.entries.some(entry => isSameMessage(entry, messageId));
    const isSatisfied = request =>
      request.firstMsgId === request.lastMsgId &&
      isHeld({senderNodeId: request.senderNodeId, msgId: request.lastMsgId});

    queue = queue.filter(
      repair => repair.requesterNodeId !== senderNodeId || !isHeld(repair.message),
    );
    if (status.requests.length > 0) {
      const isFlooded = neighbors.needsFloodedReply(frame);
      const dueAt = getTime() + getHoldOffMs(frame) + getTurnMs(status, frame, isFlooded);
      // In a large, sparse pack the requester asks again before this phone's turn has come.
      const earlierDueAt = waitingByRequester.get(senderNodeId)?.dueAt ?? Infinity;
      waitingByRequester.set(senderNodeId, {
        allRequests: status.requests,
        requests: status.requests,
        heardCount: 0,
        isFlooded,
        dueAt: Math.min(dueAt, earlierDueAt),
      });
    } else if (waitingByRequester.get(senderNodeId)?.requests.every(isSatisfied)) {
      waitingByRequester.delete(senderNodeId);
    }
  };

  /** Counts a fragment that this phone has sent or heard toward the repairs of its message. */
  const recordFragment = fragment => {
    // A flood does not replace a local repair, since this radio may have cancelled its relay.
    const canReachRequester = ({isFlooded}) => fragment.isFlooded === isFlooded;
    waitingByRequester.forEach((waiting, requesterNodeId) => {
      if (
        canReachRequester(waiting) &&
        waiting.allRequests.some(request => includesMessage(request, fragment))
      ) {
        waiting.requests = waiting.requests.filter(request => !includesMessage(request, fragment));
        waiting.heardCount += 1;
        if (waiting.requests.length === 0 || waiting.heardCount >= waiting.allRequests.length) {
          waitingByRequester.delete(requesterNodeId);
        }
      }
    });
    for (const repair of queue.filter(
      item => canReachRequester(item) && isSameMessage(item.message, fragment),
    )) {
      repair.frameCount -= 1;
      repair.fragmentIndex += 1;
    }
    queue = queue.filter(repair => repair.frameCount > 0);
  };

  /** One batch at a time is on the air, because batches that overlap destroy each other. */
  const receiveFragment = frame => {
    recordFragment(frame);
    if (frame.isRepair && (queue.length > 0 || waitingByRequester.size > 0)) {
      channelFreeAt = getTime() + getHoldOffMs(frame) + getRoundMs(context) * random.getFloat();
    }
  };

  /** Halves the batches of a requester that gains nothing from them, as on a one-way link. */
  const updateHistory = (requesterNodeId, requests) => {
    const history = historyByRequester.get(requesterNodeId) ?? {
      lastBatch: [],
      repairCounts: new Map(),
    };
    const isStillMissing = ({message, missingCount}) =>
      requests.some(
        request => includesMessage(request, message) && request.missingCount >= missingCount,
      );
    const hasFailed = history.lastBatch.length > 0 && history.lastBatch.every(isStillMissing);
    history.maxFragmentCount = hasFailed
      ? Math.ceil(history.maxFragmentCount / 2)
      : MAX_BATCH_FRAGMENT_COUNT;
    historyByRequester.set(requesterNodeId, history);
    return history;
  };

  /** Data fragments let a photo appear while it arrives. Parity is new to every requester. */
  const selectFirstIndex = ({fragmentCount, missingCount, repairCount}) =>
    fragmentCount === 1 ||
    (repairCount === 0 && fragmentCount > 2 && missingCount >= fragmentCount - 1)
      ? 0
      : FIRST_RANDOM_INDEX +
        Math.floor(random.getFloat() * (LAST_RANDOM_INDEX - FIRST_RANDOM_INDEX));

  /** Returns what this phone can give, in the order: least often repaired, most urgent, newest. */
  const listOffers = (transaction, requests, {repairCounts}) => {
    const limit = MAX_BATCH_FRAGMENT_COUNT + repairCounts.size;
    const offers = requests.flatMap(request =>
      listRepairableMessages(transaction, {...request, packId, limit}).map((message, order) => {
        const fragmentCount = getFragmentCount(message.payload.length);
        const missingCount = Math.min(request.missingCount, fragmentCount);
        return {
          message,
          order,
          fragmentCount,
          missingCount,
          repairCount: repairCounts.get(message.localId) ?? 0,
        };
      }),
    );
    const getPriority = ({message}) => getKindRules(message.kind).trafficClass.priority;
    return sortBy(uniqBy(offers, 'message.localId'), ['repairCount', getPriority, 'order']);
  };

  const queueBatch = (transaction, requesterNodeId, {requests, isFlooded}) => {
    const history = updateHistory(requesterNodeId, requests);
    // A phone that has not heard of its removal yet needs the role message, and gets no chat.
    const requester = findMember(transaction, {packId, nodeId: requesterNodeId});
    const offers = listOffers(transaction, requests, history).filter(
      ({message}) => canExchangeKind(requester, message.kind) || message.kind === MessageKind.ROLE,
    );
    const batch = [];
    let freeCount = history.maxFragmentCount;
    for (const offer of offers) {
      if (batch.length > 0 && offer.missingCount > freeCount) {
        break;
      }
      const frameCount = addParity(Math.min(offer.missingCount, freeCount));
      batch.push({
        ...offer,
        frameCount,
        fragmentIndex: selectFirstIndex(offer),
        isFlooded,
        requesterNodeId,
        expiresAt: getTime() + BATCH_TIMEOUT_MS,
      });
      freeCount -= offer.missingCount;
      offer.repairCount += 1;
    }
    history.lastBatch = batch;
    history.repairCounts = new Map(
      offers
        .filter(offer => offer.repairCount > 0)
        .map(offer => [offer.message.localId, offer.repairCount]),
    );
    queue = [...queue.filter(repair => repair.requesterNodeId !== requesterNodeId), ...batch];
  };

  const prepareFragment = (transaction, repair) => {
    // An SOS may have changed since the repair was queued.
    const message = findMessage(transaction, repair.message.localId);
    if (!message || !isSameMessage(message, repair.message)) {
      queue = queue.filter(other => other !== repair);
      return null;
    }
    const {fragmentIndex, frameCount, isFlooded} = repair;
    const frame = sealMessageFragment(transaction, membership, message, fragmentIndex, {
      isRepair: true,
      isFlooded,
      distance: receiptTable.getRecord(transaction, message).distance,
      burstRemainingMs: getBurstDurationMs({
        payloadLength: message.payload.length,
        frameCount: frameCount - 1,
        isFlooded,
      }),
    });
    return {
      frame,
      hopLimit: getHopLimit(isFlooded),
      recordSent: () => recordFragment({...message, isFlooded}),
    };
  };

  const listCandidates = transaction => {
    waitingByRequester.forEach((waiting, requesterNodeId) => {
      if (Math.max(waiting.dueAt, channelFreeAt) <= getTime()) {
        waitingByRequester.delete(requesterNodeId);
        queueBatch(transaction, requesterNodeId, waiting);
      }
    });
    queue = queue.filter(repair => repair.expiresAt > getTime());
    return queue.map(repair => ({
      trafficClass: getMessageRepairClass(repair.message),
      delayMs: channelFreeAt - getTime(),
      prepareFrame: () => prepareFragment(transaction, repair),
    }));
  };

  /** Returns when `listCandidates` has to run next. */
  const getNextTurnAt = () =>
    Math.max(channelFreeAt, minBy([...waitingByRequester.values()], 'dueAt')?.dueAt ?? Infinity);

  return {receiveStatus, receiveFragment, queueBatch, listCandidates, getNextTurnAt};
};
