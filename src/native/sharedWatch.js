import {Mutex} from 'async-mutex';
import {createNanoEvents} from 'nanoevents';

import {SECOND_MS} from '../timeUnits';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Shares one native subscription between listeners, and restarts it after a failure.
 *
 * @param subscribe `(onValue, onFailure) => Promise<{remove}>`, called for the first listener
 * @returns `watch(listener)`, which returns the function that removes the listener
 */
export const createSharedWatch = subscribe => {
  const emitter = createNanoEvents();
  const mutex = new Mutex();
  let subscription = null;
  let retryTimerId;

  const hasListeners = () => emitter.events.value?.length > 0;

  const scheduleRetry = () => {
    clearTimeout(retryTimerId);
    retryTimerId = setTimeout(updateSubscription, RETRY_DELAY_MS);
  };

  const stopSubscription = async () => {
    const stoppedSubscription = subscription;
    subscription = null;
    clearTimeout(retryTimerId);
    await stoppedSubscription?.remove();
  };

  const handleFailure = () =>
    mutex.runExclusive(async () => {
      await stopSubscription();
      scheduleRetry();
    });

  const startSubscription = async () => {
    try {
      subscription ??= await subscribe(value => emitter.emit('value', value), handleFailure);
    } catch {
      // The permission is missing or the sensor is switched off. The user can change both.
      scheduleRetry();
    }
  };

  const updateSubscription = () =>
    mutex.runExclusive(() => (hasListeners() ? startSubscription() : stopSubscription()));

  return listener => {
    const unsubscribe = emitter.on('value', listener);
    updateSubscription();
    return () => {
      unsubscribe();
      updateSubscription();
    };
  };
};
