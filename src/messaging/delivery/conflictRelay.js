import {UNKNOWN_DISTANCE} from '../../protocol/frame';
import {decodeIdConflict} from '../../protocol/idConflict';
import {TrafficClass} from '../transmission/trafficClasses';
import {getMessageKey} from './receiptTable';
import {getReplyDelayMs} from './timing';

const MAX_CONFLICT_COUNT = 32;

/**
 * The StatusReason that passes another phone's id conflict to an author whom floods miss. An author
 * who still polls for the message has not reissued it, so a neighbor names the other digest.
 */
export const createConflictRelay = context => {
  // Newest first.
  let conflicts = [];
  // {conflict, dueAt}
  let reply = null;

  const receiveConflictFrame = frame => {
    const conflict = decodeIdConflict(frame.data);
    if (conflict) {
      conflicts = [conflict, ...conflicts].slice(0, MAX_CONFLICT_COUNT);
    }
  };

  const receiveEntry = (entry, frame) => {
    const hasSameId = conflict => getMessageKey(conflict) === getMessageKey(entry);
    if (reply && hasSameId(reply.conflict) && reply.conflict.digest === entry.digest) {
      reply = null;
    }
    const isAuthorPoll =
      entry.isPoll && entry.senderNodeId === frame.senderNodeId && frame.hopCount === 0;
    const conflict =
      isAuthorPoll && conflicts.find(item => hasSameId(item) && item.digest !== entry.digest);
    if (conflict) {
      reply ??= {conflict, dueAt: context.getTime() + getReplyDelayMs(context, frame, false)};
    }
  };

  return {
    receiveConflictFrame,
    receiveEntry,
    listPlans: () => (reply ? [{dueAt: reply.dueAt, trafficClass: TrafficClass.REQUEST}] : []),
    prepareStatus: () => ({
      entries: [{...reply.conflict, distance: UNKNOWN_DISTANCE, receipts: new Map()}],
      isFlooded: false,
    }),
    recordSent: (status, {isCause}) => {
      reply = isCause ? null : reply;
    },
  };
};
