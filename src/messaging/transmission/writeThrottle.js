import AppError from '../../AppError';
import {DEFAULT_HOP_LIMIT} from '../../protocol/limits';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {getFrameIntervalMs} from './pacing';

// A short queue in the radio lets a text overtake a photo.
const MAX_RADIO_QUEUE_LENGTH = 2;
const QUEUE_POLL_INTERVAL_MS = 500;
const RETRY_DELAY_MS = 5 * SECOND_MS;
// The firmware frees duty cycle in one-minute steps.
const DUTY_CYCLE_RETRY_DELAY_MS = MINUTE_MS;
// A refusal expires if no write has begun this long after its `retryAt`.
const REFUSAL_EXPIRY_MS = SECOND_MS;

/** Writes frames to the radio, and knows how long each traffic class must wait before the next. */
export const createWriteThrottle = ({
  radio,
  clock,
  scheduler,
  getMonotonicTime,
  onStatusChange,
}) => {
  let state;
  let cancelRefusalExpiry = null;

  const resetState = () => {
    cancelRefusalExpiry?.();
    state = {queueLength: 0, urgentReadyAt: 0, readyAt: 0, pacedReadyAt: 0, refusal: null};
  };
  resetState();

  const setQueueLength = queueLength => {
    state.queueLength = queueLength;
    if (queueLength >= MAX_RADIO_QUEUE_LENGTH) {
      state.readyAt = getMonotonicTime() + QUEUE_POLL_INTERVAL_MS;
    }
  };

  const clearRefusal = () => {
    if (state.refusal) {
      state.refusal = null;
      onStatusChange();
    }
  };

  const recordRefusal = (error, isUrgent) => {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const delayMs = error.code === 'RADIO_DUTY_CYCLE' ? DUTY_CYCLE_RETRY_DELAY_MS : RETRY_DELAY_MS;
    state.refusal = {code: error.code, retryAt: clock.getTime() + delayMs};
    state.readyAt = getMonotonicTime() + delayMs;
    if (isUrgent) {
      state.urgentReadyAt = getMonotonicTime() + RETRY_DELAY_MS;
    }
    cancelRefusalExpiry?.();
    cancelRefusalExpiry = scheduler.scheduleTask(clearRefusal, delayMs + REFUSAL_EXPIRY_MS);
    onStatusChange();
  };

  const getWaitMs = ({isUrgent, isPaced}) => {
    const normalReadyAt = Math.max(state.readyAt, isPaced ? state.pacedReadyAt : 0);
    return Math.max(0, (isUrgent ? state.urgentReadyAt : normalReadyAt) - getMonotonicTime());
  };

  const pollQueueIfDue = async () => {
    if (state.queueLength >= MAX_RADIO_QUEUE_LENGTH && getMonotonicTime() >= state.readyAt) {
      await radio.readQueueLength().then(setQueueLength, error => recordRefusal(error, false));
    }
  };

  /** Resolves with whether the radio accepted the frame. */
  const writeFrame = async ({frame, hopLimit = DEFAULT_HOP_LIMIT}, {isUrgent = false}) => {
    cancelRefusalExpiry?.();
    try {
      const {queueLength} = await radio.writeFrame(frame, {hopLimit, isUrgent});
      setQueueLength(queueLength);
    } catch (error) {
      recordRefusal(error, isUrgent);
      return false;
    }
    clearRefusal();
    state.pacedReadyAt = getMonotonicTime() + getFrameIntervalMs(frame.length, hopLimit > 0);
    return true;
  };

  /** Returns the `radioProblem` and `radioRetryAt` of OutboxView. A failed write counts as 'disconnected'. */
  const getRadioStatus = () => {
    const {refusal} = state;
    if (!radio.isConnected() || refusal?.code === 'RADIO_WRITE_FAILED') {
      return {radioProblem: 'disconnected', radioRetryAt: null};
    }
    return refusal?.code === 'RADIO_DUTY_CYCLE'
      ? {radioProblem: 'dutyCycle', radioRetryAt: refusal.retryAt}
      : {radioProblem: null, radioRetryAt: null};
  };

  return {resetState, getWaitMs, pollQueueIfDue, writeFrame, getRadioStatus};
};
