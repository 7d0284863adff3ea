import {positionTable} from '../database/positions';
import {SECOND_MS} from '../timeUnits';

/** Converts a received position to a fix. `fixedAt` is null if the message's time is unknown. */
export const convertToFix = (position, {sentAt, isTimeUnknown, storedAt}) => {
  const {latitude, longitude, accuracyM, fixAgeSeconds} = position;
  const fixedAt = isTimeUnknown ? null : Math.min(storedAt, sentAt - fixAgeSeconds * SECOND_MS);
  return {latitude, longitude, accuracyM, fixedAt};
};

export const replacePosition = (transaction, {packId, senderNodeId: nodeId}, fix) => {
  const {latitude, longitude, accuracyM, fixedAt} = fix;
  positionTable.upsertRow(transaction, {packId, nodeId, latitude, longitude, accuracyM, fixedAt});
  transaction.emit('packChanged', packId);
  transaction.emit('sosChanged');
};

/** Stores `fix` as the position of the message's sender, unless a newer one is stored. */
export const recordPosition = (transaction, message, fix) => {
  const filter = {packId: message.packId, nodeId: message.senderNodeId};
  const storedFixedAt = positionTable.findRow(transaction, filter)?.fixedAt ?? 0;
  const isStoredNewer = storedFixedAt > (fix.fixedAt ?? 0) && storedFixedAt <= transaction.now;
  if (!isStoredNewer) {
    replacePosition(transaction, message, fix);
  }
};
