import {Mutex} from 'async-mutex';
import min from 'lodash/min';

import {SECOND_MS} from '../timeUnits';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Shares one native subscription between listeners, and restarts it after a failure.
 *
 * @param subscribe `({onValue, onFailure, intervalMs}) => Promise<{remove}>`. It is called for the
 *   first listener, and again, without `remove`, when the listeners' shortest `intervalMs` changes.
 * @returns `watch(listener, intervalMs)`, which returns the function that removes the listener
 */
export const createSharedWatch = subscribe => {
  const watches = new Set();
  const mutex = new Mutex();
  let subscription = null;
  let subscribedIntervalMs;
  let retryTimerId;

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

  const onValue = value => [...watches].forEach(watch => watch.listener(value));

  const onFailure = () =>
    mutex.runExclusive(async () => {
      await stopSubscription();
      scheduleRetry();
    });

  const startSubscription = async () => {
    const intervalMs = min([...watches].map(watch => watch.intervalMs));
    if (subscription && intervalMs === subscribedIntervalMs) {
      return;
    }
    try {
      subscription = await subscribe({onValue, onFailure, intervalMs});
      subscribedIntervalMs = intervalMs;
    } catch {
      // The permission is missing or the sensor is switched off. The user can change both.
      scheduleRetry();
    }
  };

  const updateSubscription = () =>
    mutex.runExclusive(() => (watches.size > 0 ? startSubscription() : stopSubscription()));

  return (listener, intervalMs) => {
    const watch = {listener, intervalMs};
    watches.add(watch);
    updateSubscription();
    return () => {
      watches.delete(watch);
      updateSubscription();
    };
  };
};
