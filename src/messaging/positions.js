import {positionTable} from '../database/positions';
import {SECOND_MS} from '../timeUnits';

/** Converts a received position to a fix. `fixedAt` is null if the message's time is unknown. */
export const convertToFix = (position, {sentAt, isTimeUnknown, storedAt}) => {
  const {latitude, longitude, accuracyM, fixAgeSeconds} = position;
  const fixedAt = isTimeUnknown ? null : Math.min(storedAt, sentAt - fixAgeSeconds * SECOND_MS);
  return {latitude, longitude, accuracyM, fixedAt};
};

/** Stores `fix` as the member's position, unless a newer one is stored. */
export const recordPosition = (transaction, {packId, senderNodeId: nodeId}, fix) => {
  const storedFixedAt = positionTable.findRow(transaction, {packId, nodeId})?.fixedAt ?? 0;
  const isStoredNewer = storedFixedAt > (fix.fixedAt ?? 0) && storedFixedAt <= transaction.now;
  if (!isStoredNewer) {
    positionTable.upsertRow(transaction, {packId, nodeId, ...fix});
    transaction.emit('packChanged', packId);
  }
};
