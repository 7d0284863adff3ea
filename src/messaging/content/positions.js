import {findPosition, savePosition} from '../../database/positions';
import {insertTrackPoint} from '../../database/trackPoints';
import {SECOND_MS} from '../../timeUnits';
import {getSenderKey} from '../log/senders';

/** Converts the wire `position` of a message to a Fix. `fixedAt` is null if `isTimeUnknown`. */
export const convertToFix = (position, {sentAt, isTimeUnknown, storedAt}) => {
  const {latitude, longitude, altitudeM, accuracyM, fixAgeSeconds} = position;
  const fixedAt = isTimeUnknown ? null : Math.min(storedAt, sentAt - fixAgeSeconds * SECOND_MS);
  return {latitude, longitude, altitudeM, accuracyM, fixedAt};
};

/** Stores `fix` as the position of `member` or, if a newer one is stored, only in their track. */
export const savePositionIfNewer = (transaction, member, fix) => {
  const storedFixedAt = findPosition(transaction, member)?.fixedAt ?? 0;
  const isStoredNewer = storedFixedAt > (fix.fixedAt ?? 0) && storedFixedAt <= transaction.now;
  const storeFix = isStoredNewer ? insertTrackPoint : savePosition;
  storeFix(transaction, member, fix);
};

export const applyPosition = (transaction, message, {position}) => {
  const fix = {...convertToFix(position, message), isDirect: message.isDirect};
  savePositionIfNewer(transaction, getSenderKey(message), fix);
};

export const buildPositionContent = ({type, position}, message) => ({
  type,
  fix: convertToFix(position, message),
});
