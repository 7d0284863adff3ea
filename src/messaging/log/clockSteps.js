import {shiftObservationTimes} from '../../database/senders';
import {MINUTE_MS} from '../../timeUnits';

const MIN_STEP_MS = MINUTE_MS;

/**
 * Returns a function to call first in each transaction. If the clock has been set back, it moves
 * the stored times along, so that no member looks more recently heard or located than it was.
 */
export const createClockFollower = getMonotonicTime => {
  let previousOffsetMs = null;
  return transaction => {
    const offsetMs = transaction.now - getMonotonicTime();
    const stepMs = offsetMs - (previousOffsetMs ?? offsetMs);
    previousOffsetMs = offsetMs;
    if (stepMs <= -MIN_STEP_MS) {
      shiftObservationTimes(transaction, stepMs);
    }
  };
};
