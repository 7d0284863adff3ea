import isEqual from 'lodash/isEqual';

/** Calls `listener(value, previousValue)` whenever the selected value changes. */
export const observeStore = (store, selectValue, listener) => {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (!isEqual(value, previousValue)) {
      listener(value, previousValue);
    }
  });
};

/** Runs `callback` at the selected time, which may change or be null. */
export const observeDeadline = ({store, scheduler, clock}, selectTime, callback) => {
  let cancelTask = null;
  observeStore(store, selectTime, time => {
    cancelTask?.();
    cancelTask = time === null ? null : scheduler.scheduleTask(callback, time - clock.getTime());
  });
};
