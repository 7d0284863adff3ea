import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import reject from 'lodash/reject';

import {getSequence} from '../../protocol/messageId';
import {MINUTE_MS} from '../../timeUnits';
import {isUrgentMessage} from '../content/contentTypes';
import {FLOOD_DURATION_MS, isShortChat} from '../transmission/pacing';
import {TrafficClass} from '../transmission/trafficClasses';
import {getMessageKey} from './receiptTable';
import {MAX_SURGE_MS} from './surge';
import {countTurnsAfter, drawJitterFactor, getRoundMs} from './timing';

// An inventory tells apart this many consecutive messages of one author.
const SEQUENCE_MODULUS = 4;
// A message is listed for longer than it is offered, since two phones differ a little on its age.
const MAX_LISTED_AGE_MS = MAX_SURGE_MS + 2 * MINUTE_MS;
const MAX_OFFERED_AGE_MS = MAX_SURGE_MS + MINUTE_MS;
// One frame per phone in this many rounds fills half of the channel. More frames mostly collide.
const INTERVAL_ROUND_COUNT = 1.3;
// Each flood postpones all turns by this much, so that floods also fill at most half of the channel.
const FLOOD_DELAY_MS = 2 * FLOOD_DURATION_MS;

const getResidue = ({msgId}) => getSequence(msgId) % SEQUENCE_MODULUS;

const isListed = (inventory, message) =>
  inventory[getResidue(message)].includes(message.senderNodeId);

const coversInventory = (inventory, otherInventory) =>
  otherInventory.every((nodeIds, residue) =>
    nodeIds.every(nodeId => inventory[residue].includes(nodeId)),
  );

/**
 * The StatusReason that spreads the short messages of a surge, where every phone lacks many and
 * requests would fill the channel. In its turn a phone repairs the message that most neighbors
 * lack or, if it knows of none, sends its inventory.
 */
export const createSurgeRepair = (context, {surge, neighbors, repairs}) => {
  const {random, getTime} = context;
  // {senderNodeId, msgId, fragmentCount, isUrgent, writtenAt, requesters: [{nodeId, isFlooded}]}
  const messagesByKey = new Map();
  // {isFlooded}, or null if the others know this phone's inventory or an equal one.
  let nextInventory = null;
  let dueAt = Infinity;

  const getIntervalMs = () => INTERVAL_ROUND_COUNT * getRoundMs(context);

  const listMessages = maxAgeMs =>
    [...messagesByKey.values()].filter(({writtenAt}) => getTime() - writtenAt < maxAgeMs);

  const listLackedMessages = () =>
    listMessages(MAX_OFFERED_AGE_MS).filter(({requesters}) => requesters.length > 0);

  const createInventory = () => {
    const messages = listMessages(MAX_LISTED_AGE_MS);
    return range(SEQUENCE_MODULUS).map(residue =>
      messages
        .filter(message => getResidue(message) === residue)
        .map(message => message.senderNodeId),
    );
  };

  const scheduleTurn = () => {
    if (dueAt === Infinity && (nextInventory || listLackedMessages().length > 0)) {
      dueAt = getTime() + random.getFloat() * getIntervalMs();
    }
  };

  /** Takes each MessageRow that this phone has sent or received whole. */
  const addMessage = (message, writtenAt) => {
    const {senderNodeId, msgId, fragmentCount} = message;
    if (!isShortChat(message) || messagesByKey.has(getMessageKey(message))) {
      return;
    }
    messagesByKey.forEach((item, key) => {
      if (getTime() - item.writtenAt >= MAX_LISTED_AGE_MS) {
        messagesByKey.delete(key);
      }
    });
    messagesByKey.set(getMessageKey(message), {
      senderNodeId,
      msgId,
      fragmentCount,
      isUrgent: isUrgentMessage(message),
      writtenAt,
      requesters: [],
    });
    nextInventory = surge.isActive() ? {isFlooded: neighbors.isBehindRelay()} : null;
    scheduleTurn();
  };

  /** If a neighbor has missed this copy, its next inventory says so. */
  const receiveFragment = frame => {
    const message = messagesByKey.get(getMessageKey(frame));
    if (message) {
      message.requesters = reject(message.requesters, {isFlooded: frame.isFlooded});
    }
    if (frame.isFlooded) {
      dueAt += FLOOD_DELAY_MS;
    }
  };

  const receiveStatus = ({inventory}, frame) => {
    if (inventory.length !== SEQUENCE_MODULUS) {
      return;
    }
    const requester = {nodeId: frame.senderNodeId, isFlooded: neighbors.needsFloodedReply(frame)};
    listMessages(MAX_OFFERED_AGE_MS)
      .filter(message => !isListed(inventory, message))
      .forEach(message => message.requesters.push(requester));
    const ownInventory = createInventory();
    if (!coversInventory(ownInventory, inventory)) {
      nextInventory = {isFlooded: requester.isFlooded};
    } else if (nextInventory && coversInventory(inventory, ownInventory)) {
      // Once neighbors agree, one of them floods the inventory for any group behind a bridge.
      nextInventory = !frame.isFlooded && neighbors.needsRelays() ? {isFlooded: true} : null;
    }
    scheduleTurn();
  };

  /** Ties go by the own turn after the author, so that two phones rarely choose the same message. */
  const selectMessage = () =>
    orderBy(
      listLackedMessages(),
      ['isUrgent', 'requesters.length', ({senderNodeId}) => countTurnsAfter(context, senderNodeId)],
      ['desc', 'desc', 'desc'],
    )[0];

  const queueRepair = (transaction, message) => {
    const {senderNodeId, msgId, fragmentCount: missingCount, requesters} = message;
    const {nodeId, isFlooded} = requesters.at(-1);
    const requests = [{senderNodeId, firstMsgId: msgId, lastMsgId: msgId, missingCount}];
    repairs.queueBatch(transaction, nodeId, {requests, isFlooded});
    message.requesters = [];
  };

  const prepareStatus = transaction => {
    const message = selectMessage();
    if (!message && !nextInventory) {
      dueAt = Infinity;
      return null;
    }
    dueAt = getTime() + getIntervalMs() * drawJitterFactor(context);
    if (message) {
      queueRepair(transaction, message);
      return null;
    }
    return {...nextInventory, inventory: createInventory()};
  };

  return {
    addMessage,
    receiveFragment,
    receiveStatus,
    listPlans: () => [{dueAt, trafficClass: TrafficClass.REQUEST, ignoresSurge: true}],
    prepareStatus,
    recordSent: (status, {isCause}) => {
      nextInventory = isCause ? null : nextInventory;
    },
  };
};
