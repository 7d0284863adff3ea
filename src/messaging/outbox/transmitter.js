import min from 'lodash/min';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {MAX_FRAME_BYTES} from '../../protocol/limits';
import {getAirtimeMs} from '../../radio/airtime';
import {SECOND_MS} from '../../timeUnits';

const FULL_FRAME_AIRTIME_MS = getAirtimeMs(MAX_FRAME_BYTES);
const FAILURE_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Sends one frame at a time: the candidate of the highest priority that is due and within budget.
 *
 * Each of `sources` has `listCandidates(transaction)`. A candidate has:
 *   trafficClass
 *   delayMs         the time until it is due
 *   airtimeMs       the budget that it needs in order to start; one full frame by default
 *   prepareFrame()  returns {frame, hopLimit, recordSent(transaction)}, or null if it is obsolete
 *
 * What `prepareFrame` stores is committed before the write. `recordSent` runs only if the radio
 * accepts the frame, so a refused frame remains a candidate.
 */
export const createTransmitter = dependencies => {
  const {sources, radio, radioGate, budget, scheduler, runTransaction, reportFailure} =
    dependencies;
  let isStarted = false;
  let isStepRequested = false;
  let activeLoop = null;
  let cancelTimer = null;

  const getWaitMs = ({trafficClass, airtimeMs = FULL_FRAME_AIRTIME_MS}) =>
    Math.max(radioGate.getWaitMs(trafficClass), budget.getWaitMs(airtimeMs, trafficClass));

  const planNextFrame = transaction => {
    const candidates = sources.flatMap(source => source.listCandidates(transaction));
    const [dueCandidates, laterCandidates] = partition(candidates, ({delayMs}) => delayMs <= 0);
    // Among candidates with the same budget limit only the first is eligible. Otherwise short
    // frames would keep using the airtime that a longer, more important one is waiting for.
    const eligibleCandidates = uniqBy(
      sortBy(dueCandidates, 'trafficClass.priority'),
      'trafficClass.limitMs',
    );

    const selectedCandidate = eligibleCandidates.find(candidate => getWaitMs(candidate) === 0);
    if (selectedCandidate) {
      return {
        delayMs: 0,
        trafficClass: selectedCandidate.trafficClass,
        preparedFrame: selectedCandidate.prepareFrame(),
      };
    }
    const delaysMs = [
      ...eligibleCandidates.map(getWaitMs),
      ...laterCandidates.map(({delayMs}) => delayMs),
    ];
    return {delayMs: min(delaysMs) ?? Infinity};
  };

  const sendFrame = async (preparedFrame, trafficClass) => {
    const isAccepted = await radioGate.writeFrame(preparedFrame, trafficClass);
    await runTransaction(transaction => {
      if (isAccepted && !trafficClass.isUrgent) {
        budget.chargeAirtime(transaction, getAirtimeMs(preparedFrame.frame.length));
      }
      if (isAccepted) {
        preparedFrame.recordSent(transaction);
      }
      transaction.emit('outboxChanged');
    });
  };

  /** Resolves with the time until the next step. */
  const runStep = async () => {
    if (!radio.isConnected()) {
      return Infinity;
    }
    try {
      await radioGate.pollQueueIfDue();
      const {delayMs, trafficClass, preparedFrame} = await runTransaction(planNextFrame);
      if (preparedFrame) {
        await sendFrame(preparedFrame, trafficClass);
      }
      return delayMs;
    } catch (error) {
      reportFailure(error);
      isStepRequested = false;
      return FAILURE_RETRY_DELAY_MS;
    }
  };

  const runLoop = async () => {
    let delayMs;
    do {
      isStepRequested = false;
      delayMs = await runStep();
    } while (isStarted && (delayMs === 0 || isStepRequested));

    activeLoop = null;
    if (isStarted && delayMs !== Infinity) {
      cancelTimer = scheduler.scheduleTask(scheduleTransmission, delayMs);
    }
  };

  /** Call it whenever a source may have a new or earlier candidate. */
  const scheduleTransmission = () => {
    isStepRequested = true;
    if (isStarted && !activeLoop) {
      cancelTimer?.();
      activeLoop = runLoop();
    }
  };

  const start = () => {
    isStarted = true;
    scheduleTransmission();
  };

  const stop = async () => {
    isStarted = false;
    cancelTimer?.();
    await activeLoop;
  };

  return {start, stop, scheduleTransmission};
};
