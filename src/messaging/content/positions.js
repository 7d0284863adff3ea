import {findPosition, savePosition} from '../../database/positions';
import {SECOND_MS} from '../../timeUnits';
import {getSenderKey} from '../log/senders';

/** Converts the wire `position` of a message to a Fix. `fixedAt` is null if `isTimeUnknown`. */
export const convertToFix = (position, {sentAt, isTimeUnknown, storedAt}) => {
  const {latitude, longitude, altitudeM, accuracyM, fixAgeSeconds} = position;
  const fixedAt = isTimeUnknown ? null : Math.min(storedAt, sentAt - fixAgeSeconds * SECOND_MS);
  return {latitude, longitude, altitudeM, accuracyM, fixedAt};
};

/** Stores `fix` as the position of `member` ({packId, nodeId}), unless a newer one is stored. */
export const savePositionIfNewer = (transaction, member, fix) => {
  const storedFixedAt = findPosition(transaction, member)?.fixedAt ?? 0;
  const isStoredNewer = storedFixedAt > (fix.fixedAt ?? 0) && storedFixedAt <= transaction.now;
  if (!isStoredNewer) {
    savePosition(transaction, member, fix);
  }
};

export const applyPosition = (transaction, message, {position}) =>
  savePositionIfNewer(transaction, getSenderKey(message), convertToFix(position, message));

export const buildPositionContent = ({type, position}, message) => ({
  type,
  fix: convertToFix(position, message),
});
