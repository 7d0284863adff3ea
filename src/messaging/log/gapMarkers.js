// A gap marker is a local message of type 'gap'. It stands in the pack chat for a range of one
// sender's sequence numbers that this phone lacks.
import {getLog} from '../../database/logs';
import {
  deleteMessage,
  insertMessage,
  listGapMarkers,
  listPendingLogMessages,
  updateMessage,
} from '../../database/messages';
import {decodeContent, encodeContent} from '../../protocol/messageContent';
import {createMsgId, getSequence, Stream} from '../../protocol/messageId';
import {addValue, invertRanges} from '../../protocol/ranges';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {MINUTE_MS} from '../../timeUnits';
import {getSenderKey} from './senders';
import {getGapSortKey} from './timeline';

// Most gaps are repaired sooner, and are never shown.
const REVEAL_DELAY_MS = MINUTE_MS;

/** An incomplete message is not missing from the pack chat if it is shown there or is direct. */
const listMissingRanges = (transaction, log) => {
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

/** Gives each gap of a message log a hidden marker, and shows those older than REVEAL_DELAY_MS. */
export const markGaps = (transaction, log) => {
  replaceMarkers(transaction, log, listMarkers(transaction, log));
  for (const row of listGapMarkers(transaction, log)) {
    const isDue = Math.abs(transaction.now - row.storedAt) >= REVEAL_DELAY_MS;
    if (row.visibility === 'hidden' && isDue) {
      updateMessage(transaction, row, {visibility: 'shown'});
    }
  }
};
