import {listActiveNodeIds} from '../../../database/members';
import {SECOND_MS} from '../../../timeUnits';
import {listOpenSos} from './sosState';

/** Above this size, the receipts of one SOS fill the channel for longer than an attempt's interval. */
export const LARGE_PACK_SIZE = 16;
const PAUSE_MS = 35 * SECOND_MS;
// The phones resume one after the other, in the order of their admission.
const RESUME_SLOT_MS = 500;

/**
 * Returns how long this phone still withholds its statuses and repairs. In a large pack, the first
 * floods of a new SOS get the channel to themselves.
 */
export const getSosPauseMs = (transaction, {packId, nodeId}) => {
  const newSos = listOpenSos(transaction).find(
    sos => sos.packId === packId && Math.abs(transaction.now - sos.startedAt) < 3 * PAUSE_MS,
  );
  const nodeIds = newSos ? listActiveNodeIds(transaction, packId) : [];
  if (nodeIds.length <= LARGE_PACK_SIZE) {
    return 0;
  }
  const resumeAt = newSos.startedAt + PAUSE_MS + nodeIds.indexOf(nodeId) * RESUME_SLOT_MS;
  return Math.max(0, resumeAt - transaction.now);
};
