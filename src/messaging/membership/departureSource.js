import {
  deleteDepartureFrame,
  listDepartureFrames,
  recordDepartureFrameSent,
} from '../../database/departureFrames';
import {MINUTE_MS} from '../../timeUnits';
import {getRemainingMs} from '../transmission/elapsedTime';
import {TrafficClass} from '../transmission/trafficClasses';

const SEND_COUNT = 3;
const REPEAT_INTERVAL_MS = MINUTE_MS;

const recordFrameSent = (transaction, row) => {
  if (row.sentCount + 1 >= SEND_COUNT) {
    deleteDepartureFrame(transaction, row);
  } else {
    recordDepartureFrameSent(transaction, row);
  }
};

/** Sends each departure frame SEND_COUNT times: without the pack key, no receipt can be read. */
export const createDepartureSource = () => ({
  listCandidates: transaction =>
    listDepartureFrames(transaction).map(row => ({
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
