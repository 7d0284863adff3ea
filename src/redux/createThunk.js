/**
 * Returns an action creator. Its thunk calls `run(modules, ...args)` and returns the result.
 * `modules` holds the runtime's modules and services, with `dispatch` and `getState`.
 */
export const createThunk =
  run =>
  (...args) =>
  (dispatch, getState, modules) =>
    run({...modules, dispatch, getState}, ...args);
