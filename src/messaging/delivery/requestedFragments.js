import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import {listRepairableMessages} from '../../database/messages';
import {listUnackedMessages} from '../../database/receipts';
import {REPAIR_WINDOW_MS} from '../../protocol/limits';
import {createMsgId, Stream} from '../../protocol/messageId';
import {getHighestValue, invertRanges} from '../../protocol/ranges';
import {findEntry, holdsMessageFragment, MAX_ENTRY_PARTIAL_COUNT} from '../../protocol/stateVector';
import {SECOND_MS} from '../../timeUnits';
import {getMessageRepairClass} from '../content/contentTypes';

const MAX_REPAIR_FRAME_COUNT = 10;
// A message this new may have crossed the vector on the air.
const IN_FLIGHT_MS = 5 * SECOND_MS;

const listMissingMessages = (transaction, log, entry) => {
  const {now} = transaction;
  const {packId, nodeId, stream} = log;
  return invertRanges(entry.heldRanges, entry.requestFrom, getHighestValue(log.heldRanges)).flatMap(
    ([first, last]) =>
      listRepairableMessages(transaction, {
        packId,
        senderNodeId: nodeId,
        firstMsgId: createMsgId(stream, first),
        lastMsgId: createMsgId(stream, last),
        storedAfter: stream === Stream.MESSAGE ? now - REPAIR_WINDOW_MS : null,
        limit: MAX_REPAIR_FRAME_COUNT + MAX_ENTRY_PARTIAL_COUNT,
      }),
  );
};

/** An own message that nobody has acked is repaired even if it is old or its gap was abandoned. */
const listRequestedMessages = (transaction, log, {vector, ownNodeId, requesterNodeId}) => {
  const entry = findEntry(vector, log);
  if (!entry || log.nodeId === requesterNodeId) {
    return [];
  }
  const isOwnMessageLog = log.nodeId === ownNodeId && log.stream === Stream.MESSAGE;
  const unackedMessages = isOwnMessageLog
    ? listUnackedMessages(transaction, {packId: log.packId, nodeId: requesterNodeId})
    : [];
  return unionBy(listMissingMessages(transaction, log, entry), unackedMessages, 'localId');
};

/** Returns the most important fragments that this phone holds and the request's vector lacks. */
export const listRequestedFragments = (transaction, logs, request) => {
  const fragments = logs
    .flatMap(log => listRequestedMessages(transaction, log, request))
    .filter(message => Math.abs(transaction.now - message.storedAt) >= IN_FLIGHT_MS)
    .flatMap(message =>
      range(message.fragmentCount).map(fragmentIndex => ({message, fragmentIndex})),
    )
    .filter(fragment => !holdsMessageFragment(request.vector, fragment));
  const getPriority = ({message}) => getMessageRepairClass(message).priority;
  // Every holder chooses the same fragments, so that one's repairs suppress the others'.
  const sortedFragments = sortBy(fragments, [getPriority, 'message.msgId', 'message.senderNodeId']);
  return sortedFragments.slice(0, MAX_REPAIR_FRAME_COUNT);
};
