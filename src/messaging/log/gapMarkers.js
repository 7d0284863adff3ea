// A gap marker is a local message of type 'gap'. It stands in the pack chat for a range of one
// sender's sequence numbers that this phone lacks.
import {getLog, listLogs} from '../../database/logs';
import {findMember} from '../../database/members';
import {
  deleteMessage,
  insertMessage,
  listGapMarkers,
  listPendingLogMessages,
  updateMessage,
} from '../../database/messages';
import {hasGaps} from '../../protocol/logState';
import {decodeContent, encodeContent} from '../../protocol/messageContent';
import {createMsgId, getSequence, Stream} from '../../protocol/messageId';
import {addValue, invertRanges} from '../../protocol/ranges';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {SECOND_MS} from '../../timeUnits';
import {isRemovedFromPack} from './audience';
import {getSenderKey} from './senders';
import {getGapSortKey} from './timeline';

// A gap is shown at the second check that finds it. Most are repaired sooner.
const CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** An incomplete message is not missing from the pack chat if it is shown there or is direct. */
const listMissingRanges = (transaction, log) => {
  // A sender who is not in the roster has usually left before this phone joined.
  if (isRemovedFromPack(transaction, log.packId) || !findMember(transaction, log)) {
    return [];
  }
  const accountedRanges = listPendingLogMessages(transaction, log)
    .filter(({visibility, isDirect}) => visibility === 'shown' || isDirect)
    .reduce((ranges, {msgId}) => addValue(ranges, getSequence(msgId)), log.heldRanges);
  return invertRanges(accountedRanges, log.historyStart, log.highestKnown);
};

const listMarkers = (transaction, senderKey) =>
  listGapMarkers(transaction, senderKey).map(row => ({row, ...decodeContent(row)}));

/** A marker that replaces a part of `previousRow` keeps its visibility and time. */
const insertMarker = (transaction, log, [firstSequence, lastSequence], previousRow) => {
  const {visibility = 'hidden', storedAt = transaction.now} = previousRow ?? {};
  const location = {packId: log.packId, senderNodeId: log.nodeId, threadId: PACK_THREAD_ID};
  const msgId = createMsgId(log.stream, lastSequence);
  insertMessage(transaction, {
    ...location,
    ...encodeContent({type: 'gap', firstSequence, lastSequence}),
    status: 'received',
    visibility,
    sentAt: storedAt,
    storedAt,
    sortKey: getGapSortKey(transaction, {...location, msgId}, storedAt),
  });
};

const replaceMarkers = (transaction, log, markers) => {
  const obsoleteMarkers = new Set(markers);
  for (const [first, last] of listMissingRanges(transaction, log)) {
    const marker = markers.find(item => item.firstSequence <= last && item.lastSequence >= first);
    if (marker?.firstSequence === first && marker.lastSequence === last) {
      obsoleteMarkers.delete(marker);
    } else {
      insertMarker(transaction, log, [first, last], marker?.row);
    }
  }
  obsoleteMarkers.forEach(({row}) => deleteMessage(transaction, row));
};

/** Adjusts the markers of the sender of `message`, which has just arrived. */
export const updateGapMarkers = (transaction, message) => {
  const senderKey = getSenderKey(message);
  const markers = listMarkers(transaction, senderKey);
  if (markers.length > 0) {
    replaceMarkers(
      transaction,
      getLog(transaction, {...senderKey, stream: Stream.MESSAGE}),
      markers,
    );
  }
};

/** Shows the hidden markers of `log`, gives each new gap a hidden one, and returns whether any is new. */
const checkLog = (transaction, log) => {
  const isHidden = ({visibility}) => visibility === 'hidden';
  for (const row of listGapMarkers(transaction, log).filter(isHidden)) {
    updateMessage(transaction, row, {visibility: 'shown'});
  }
  replaceMarkers(transaction, log, listMarkers(transaction, log));
  return listGapMarkers(transaction, log).some(isHidden);
};

/** Marks the gaps of a pack that outlast two checks. Call `scheduleCheck` when its gaps change. */
export const createGapMarking = ({runTransaction, scheduler, reportFailure}) => {
  const cancelTimerByPackId = new Map();

  const checkPack = (transaction, packId) => {
    const messageLogs = listLogs(transaction, packId).filter(
      ({stream}) => stream === Stream.MESSAGE,
    );
    for (const log of messageLogs.filter(hasGaps)) {
      const hasNewGap = checkLog(transaction, log);
      if (hasNewGap) {
        transaction.afterCommit(() => scheduleCheck(packId));
      }
    }
  };

  const runCheck = packId => {
    cancelTimerByPackId.delete(packId);
    runTransaction(transaction => checkPack(transaction, packId)).catch(reportFailure);
  };

  const scheduleCheck = packId => {
    if (!cancelTimerByPackId.has(packId)) {
      cancelTimerByPackId.set(
        packId,
        scheduler.scheduleTask(() => runCheck(packId), CHECK_INTERVAL_MS),
      );
    }
  };

  const stop = () => {
    cancelTimerByPackId.forEach(cancelTimer => cancelTimer());
    cancelTimerByPackId.clear();
  };

  return {scheduleCheck, stop};
};
