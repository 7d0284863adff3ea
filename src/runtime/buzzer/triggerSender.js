import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

// The first delay lets the SOS frame cross the mesh undisturbed. No radio acknowledges a trigger,
// so both of these are sent even if a member has confirmed the SOS by then.
const INITIAL_DELAYS_MS = [3 * SECOND_MS, 10 * SECOND_MS];
const REPEAT_INTERVAL_MS = MINUTE_MS;
const MAX_JITTER_MS = 2 * SECOND_MS;

const isAwaitingConfirmation = sos => sos.state === 'active';

/** Sounds the radios of the other members for each own SOS, until it is confirmed or ended. */
export const createTriggerSender = ({messaging, radio, scheduler, random, logger}) => {
  const cancelTasksByLocalId = new Map();
  let ownSosEvents = [];

  const sendTrigger = async localId => {
    const trigger = await messaging.findTrigger(localId);
    if (trigger) {
      await radio.writeTrigger(trigger);
    }
  };

  const runTask = async (localId, sentCount) => {
    const sos = ownSosEvents.find(event => event.localId === localId);
    if (!sos || (sentCount >= INITIAL_DELAYS_MS.length && !isAwaitingConfirmation(sos))) {
      cancelTasksByLocalId.delete(localId);
      return;
    }
    let nextSentCount = sentCount;
    try {
      if (sos.attemptCount > 0 && radio.isConnected()) {
        await sendTrigger(localId);
        nextSentCount += 1;
      }
    } catch (error) {
      logger.logError(error);
    }
    scheduleTrigger(localId, nextSentCount);
  };

  const scheduleTrigger = (localId, sentCount) => {
    const delayMs =
      (INITIAL_DELAYS_MS[sentCount] ?? REPEAT_INTERVAL_MS) + random.getFloat() * MAX_JITTER_MS;
    const cancelTask = scheduler.scheduleTask(() => runTask(localId, sentCount), delayMs);
    cancelTasksByLocalId.set(localId, cancelTask);
  };

  const setSosEvents = sosEvents => {
    ownSosEvents = sosEvents.filter(sos => sos.isOwn);
    for (const {localId} of ownSosEvents.filter(isAwaitingConfirmation)) {
      if (!cancelTasksByLocalId.has(localId)) {
        scheduleTrigger(localId, 0);
      }
    }
  };

  const stop = () => {
    ownSosEvents = [];
    cancelTasksByLocalId.forEach(cancelTask => cancelTask());
    cancelTasksByLocalId.clear();
  };

  return {setSosEvents, stop};
};
