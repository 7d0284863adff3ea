import min from 'lodash/min';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {MAX_FRAME_BYTES} from '../../protocol/limits';
import {getAirtimeMs} from '../../radio/airtime';
import {SECOND_MS} from '../../timeUnits';

export const FULL_FRAME_AIRTIME_MS = getAirtimeMs(MAX_FRAME_BYTES);
const FAILURE_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * @typedef {object} FrameSource
 * @property {(transaction: Transaction) => FrameCandidate[]} listCandidates
 */

/**
 * @typedef {object} FrameCandidate
 * @property {TrafficClass} trafficClass
 * @property {number} delayMs The time until it is due.
 * @property {number} [airtimeMs] The budget that it needs to start; one full frame by default.
 * @property {() => ?PreparedFrame} prepareFrame Returns null if the candidate is obsolete. What it
 *   stores is committed before the write.
 */

/**
 * @typedef {object} PreparedFrame
 * @property {Uint8Array} frame
 * @property {number} [hopLimit]
 * @property {(transaction: Transaction) => void} recordSent Runs only if the radio accepts `frame`,
 *   so a refused frame remains a candidate.
 */

/**
 * Sends one frame at a time: the candidate of the highest priority that is due and within budget.
 * A source that throws is left out for FAILURE_RETRY_DELAY_MS, and the others go on.
 */
export const createTransmitter = ({
  radio,
  writeThrottle,
  budget,
  scheduler,
  getMonotonicTime,
  runTransaction,
  reportFailure,
}) => {
  const retryTimeBySource = new Map();
  let sources = [];
  let isStarted = false;
  let isStepRequested = false;
  let activeLoop = null;
  let cancelTimer = null;

  const getWaitMs = ({trafficClass, airtimeMs = FULL_FRAME_AIRTIME_MS}) =>
    Math.max(writeThrottle.getWaitMs(trafficClass), budget.getWaitMs(airtimeMs, trafficClass));

  const getSuspensionMs = source =>
    Math.max(0, (retryTimeBySource.get(source) ?? 0) - getMonotonicTime());

  const suspendSource = (source, error) => {
    retryTimeBySource.set(source, getMonotonicTime() + FAILURE_RETRY_DELAY_MS);
    reportFailure(error);
  };

  const listSourceCandidates = (transaction, source) => {
    try {
      return source.listCandidates(transaction).map(candidate => ({...candidate, source}));
    } catch (error) {
      suspendSource(source, error);
      return [];
    }
  };

  /** Returns the `candidate` to send now, if any, and the `delayMs` until the next step. */
  const selectCandidate = transaction => {
    const candidates = sources
      .filter(source => getSuspensionMs(source) === 0)
      .flatMap(source => listSourceCandidates(transaction, source));
    const [dueCandidates, laterCandidates] = partition(candidates, ({delayMs}) => delayMs <= 0);
    // Only the head of each queue is eligible. Otherwise short frames would keep using the airtime
    // that a longer, more important one is waiting for.
    const queueHeads = uniqBy(
      sortBy(dueCandidates, ({trafficClass}) => trafficClass.priority),
      ({trafficClass}) => trafficClass.queueName,
    );

    const candidate = queueHeads.find(head => getWaitMs(head) === 0);
    if (candidate) {
      return {candidate, delayMs: 0};
    }
    const delaysMs = [
      ...queueHeads.map(getWaitMs),
      ...laterCandidates.map(({delayMs}) => delayMs),
      ...sources.map(getSuspensionMs).filter(suspensionMs => suspensionMs > 0),
    ];
    return {candidate: null, delayMs: min(delaysMs) ?? Infinity};
  };

  const sendFrame = async (preparedFrame, trafficClass) => {
    if (!(await writeThrottle.writeFrame(preparedFrame, trafficClass))) {
      return;
    }
    await runTransaction(transaction => {
      if (!trafficClass.isUrgent) {
        budget.chargeAirtime(transaction, getAirtimeMs(preparedFrame.frame.length), trafficClass);
      }
      preparedFrame.recordSent(transaction);
    });
  };

  /** Resolves with the time until the next step. */
  const runStep = async () => {
    if (!radio.isConnected()) {
      return Infinity;
    }
    let selection = null;
    try {
      await writeThrottle.pollQueueIfDue();
      const preparedFrame = await runTransaction(transaction => {
        selection = selectCandidate(transaction);
        return selection.candidate?.prepareFrame();
      });
      if (preparedFrame) {
        await sendFrame(preparedFrame, selection.candidate.trafficClass);
      }
      return selection.delayMs;
    } catch (error) {
      if (selection?.candidate) {
        suspendSource(selection.candidate.source, error);
        return 0;
      }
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

  /** @param {FrameSource[]} frameSources */
  const start = frameSources => {
    sources = frameSources;
    retryTimeBySource.clear();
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
