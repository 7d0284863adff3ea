import {departureFrameTable} from '../../database/packs';
import {MINUTE_MS} from '../../timeUnits';
import {getRemainingMs} from '../elapsedTime';
import {TrafficClass} from './trafficClasses';

const SEND_COUNT = 3;
const REPEAT_INTERVAL_MS = MINUTE_MS;

const recordFrameSent = (transaction, {id, sentCount}) => {
  if (sentCount + 1 >= SEND_COUNT) {
    departureFrameTable.deleteRows(transaction, {id});
  } else {
    const changes = {sentCount: sentCount + 1, lastSentAt: transaction.now};
    departureFrameTable.updateRows(transaction, {id}, changes);
  }
};

/** The frame source for the last role frames of a pack whose keys, and so whose acks, are gone. */
export const createDepartureSource = () => ({
  listCandidates: transaction =>
    departureFrameTable.listRows(transaction).map(row => ({
      trafficClass: TrafficClass.ROLE,
      delayMs: getRemainingMs({
        startedAt: row.lastSentAt,
        intervalMs: REPEAT_INTERVAL_MS,
        now: transaction.now,
      }),
      prepareFrame: () => ({
        frame: row.frame,
        recordSent: sentTransaction => recordFrameSent(sentTransaction, row),
      }),
    })),
});
