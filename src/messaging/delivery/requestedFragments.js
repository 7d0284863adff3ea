import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import {listRepairableMessages} from '../../database/messages';
import {REPAIR_WINDOW_MS} from '../../protocol/limits';
import {createMsgId, getSequence, Stream} from '../../protocol/messageId';
import {getHighestValue, invertRanges} from '../../protocol/ranges';
import {findEntry, holdsFragment, MAX_ENTRY_PARTIAL_COUNT} from '../../protocol/stateVector';
import {SECOND_MS} from '../../timeUnits';
import {getRepairClass} from '../outbox/trafficClasses';

const MAX_REPAIR_FRAME_COUNT = 10;
// A message this new may have crossed the vector on the air.
const IN_FLIGHT_MS = 5 * SECOND_MS;

const listMissingMessages = (transaction, log, entry) => {
  const {now} = transaction;
  const {packId, nodeId, stream} = log;
  return invertRanges(entry.heldRanges, entry.requestFrom, getHighestValue(log.heldRanges))
    .flatMap(([first, last]) =>
      listRepairableMessages(transaction, {
        packId,
        senderNodeId: nodeId,
        firstMsgId: createMsgId(stream, first),
        lastMsgId: createMsgId(stream, last),
        storedAfter: stream === Stream.ROLE ? Number.MIN_SAFE_INTEGER : now - REPAIR_WINDOW_MS,
        limit: MAX_REPAIR_FRAME_COUNT + MAX_ENTRY_PARTIAL_COUNT,
      }),
    )
    .filter(message => Math.abs(now - message.storedAt) >= IN_FLIGHT_MS);
};

const listLogFragments = (transaction, log, entry) =>
  listMissingMessages(transaction, log, entry).flatMap(message =>
    range(message.fragmentCount)
      .filter(fragmentIndex => !holdsFragment(entry, getSequence(message.msgId), fragmentIndex))
      .map(fragmentIndex => ({message, fragmentIndex})),
  );

/** Returns the most important fragments that this phone holds and `vector` lacks. */
export const listRequestedFragments = (transaction, logs, vector) => {
  const fragments = logs.flatMap(log => {
    const entry = findEntry(vector, log);
    return entry ? listLogFragments(transaction, log, entry) : [];
  });
  const getPriority = ({message}) => getRepairClass(message).priority;
  // Every holder chooses the same fragments, so that one's repairs suppress the others'.
  const sortedFragments = sortBy(fragments, [getPriority, 'message.msgId', 'message.senderNodeId']);
  return sortedFragments.slice(0, MAX_REPAIR_FRAME_COUNT);
};
