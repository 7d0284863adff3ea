/**
 * Returns an action creator whose thunk returns `runThunk(dependencies, ...args)`. `dependencies`
 * has `dispatch`, `getState` and what `createAppRuntime` passes to `createStore`.
 */
export const createThunk = runThunk => {
  const createAction = (...args) => {
    return (dispatch, getState, dependencies) =>
      runThunk({...dependencies, dispatch, getState}, ...args);
  };
  return createAction;
};
