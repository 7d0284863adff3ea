import {holdsMessageFragment} from '../../protocol/stateVector';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {getMessageRepairClass} from '../content/contentTypes';

const INITIAL_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;
const BACKOFF_FACTOR = 3;

const hasNewUrgentFragment = (fragments, previousFragments) =>
  fragments.some(
    ({message}) =>
      getMessageRepairClass(message).isUrgent &&
      !previousFragments.some(previous => previous.message.localId === message.localId),
  );

/** Limits the repairs for a requester who does not receive them, as on a one-way link. */
export const createRepairBackoff = getMonotonicTime => {
  const backoffByRequester = new Map();

  /** Returns whether to answer the request, and if so starts the next backoff. */
  const admitRequest = ({packId, requesterNodeId, vector, fragments}) => {
    const requesterKey = `${packId}/${requesterNodeId}`;
    const backoff = backoffByRequester.get(requesterKey);
    const isReset =
      !backoff ||
      backoff.fragments.some(fragment => holdsMessageFragment(vector, fragment)) ||
      hasNewUrgentFragment(fragments, backoff.fragments);
    if (isReset) {
      backoffByRequester.delete(requesterKey);
    }
    if (fragments.length === 0 || (!isReset && getMonotonicTime() < backoff.expiresAt)) {
      return false;
    }

    const durationMs = isReset
      ? INITIAL_BACKOFF_MS
      : Math.min(backoff.durationMs * BACKOFF_FACTOR, MAX_BACKOFF_MS);
    const expiresAt = getMonotonicTime() + durationMs;
    backoffByRequester.set(requesterKey, {fragments, durationMs, expiresAt});
    return true;
  };

  return {admitRequest, clearBackoffs: () => backoffByRequester.clear()};
};
