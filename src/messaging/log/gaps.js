import inRange from 'lodash/inRange';

import {listLogs, saveLog} from '../../database/logs';
import {listPendingLogMessages} from '../../database/messages';
import {MAX_FRAGMENT_COUNT} from '../../protocol/fragments';
import {expireGaps, getHeadSequence, hasGaps} from '../../protocol/logState';
import {createMsgId, getSequence} from '../../protocol/messageId';
import {addValue, invertRanges} from '../../protocol/ranges';
import {getMessageLog} from './messageLog';

/** Returns a Request for each range of unknown messages in `log`, and for each incomplete message. */
const listGaps = (transaction, log) => {
  if (!hasGaps(log)) {
    return [];
  }
  const {nodeId: senderNodeId, stream, heldRanges, requestFrom, highestKnown} = log;
  const pendingMessages = listPendingLogMessages(transaction, log);
  const knownRanges = pendingMessages
    .map(({msgId}) => getSequence(msgId))
    .reduce(addValue, heldRanges);
  return [
    ...pendingMessages
      .filter(
        ({msgId, missingCount}) =>
          missingCount > 0 && inRange(getSequence(msgId), requestFrom, highestKnown + 1),
      )
      .map(({msgId, missingCount}) => ({
        senderNodeId,
        firstMsgId: msgId,
        lastMsgId: msgId,
        missingCount,
      })),
    ...invertRanges(knownRanges, requestFrom, highestKnown).map(([first, last]) => ({
      senderNodeId,
      firstMsgId: createMsgId(stream, first),
      lastMsgId: createMsgId(stream, last),
      missingCount: MAX_FRAGMENT_COUNT,
    })),
  ];
};

/** Returns the Requests for the log of `messageId`: {packId, senderNodeId, msgId}. */
export const listLogGaps = (transaction, messageId) =>
  listGaps(transaction, getMessageLog(transaction, messageId));

/** Returns the Requests for all logs of the pack, and abandons the gaps that have expired. */
export const listPackGaps = (transaction, packId) =>
  listLogs(transaction, packId)
    .filter(hasGaps)
    .flatMap(storedLog => {
      const log = expireGaps(storedLog, transaction.now);
      saveLog(transaction, log);
      return listGaps(transaction, log);
    });

/** Returns the Head of each log that is not empty. */
export const listLogHeads = (transaction, packId) =>
  listLogs(transaction, packId)
    .filter(log => getHeadSequence(log) > 0)
    .map(log => ({senderNodeId: log.nodeId, msgId: createMsgId(log.stream, getHeadSequence(log))}));
