import {getSequence, getStream} from '../../protocol/messageId';
import {findEntry, holdsFragment} from '../../protocol/stateVector';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {getRepairClass} from '../outbox/trafficClasses';

const INITIAL_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;
const BACKOFF_FACTOR = 3;

const isFragmentHeld = (vector, {message, fragmentIndex}) => {
  const entry = findEntry(vector, {nodeId: message.senderNodeId, stream: getStream(message.msgId)});
  return entry !== null && holdsFragment(entry, getSequence(message.msgId), fragmentIndex);
};

const hasNewUrgentFragment = (fragments, offeredFragments) =>
  fragments.some(
    ({message}) =>
      getRepairClass(message).isUrgent &&
      !offeredFragments.some(offered => offered.message.localId === message.localId),
  );

/** Limits the repairs for a requester who does not receive them, as on a one-way link. */
export const createRepairBackoff = getUptimeMs => {
  const offersByRequester = new Map();

  /** Returns whether to answer the request, and if so starts the next backoff. */
  const admitRequest = ({packId, requesterNodeId, vector, fragments}) => {
    const requesterKey = `${packId}/${requesterNodeId}`;
    const lastOffer = offersByRequester.get(requesterKey);
    const isReset =
      !lastOffer ||
      lastOffer.fragments.some(fragment => isFragmentHeld(vector, fragment)) ||
      hasNewUrgentFragment(fragments, lastOffer.fragments);
    if (isReset) {
      offersByRequester.delete(requesterKey);
    }
    if (fragments.length === 0 || (!isReset && getUptimeMs() < lastOffer.expiresAt)) {
      return false;
    }

    const backoffMs = isReset
      ? INITIAL_BACKOFF_MS
      : Math.min(lastOffer.backoffMs * BACKOFF_FACTOR, MAX_BACKOFF_MS);
    offersByRequester.set(requesterKey, {
      fragments,
      backoffMs,
      expiresAt: getUptimeMs() + backoffMs,
    });
    return true;
  };

  return {admitRequest, clearOffers: () => offersByRequester.clear()};
};
