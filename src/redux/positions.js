import {isFixCurrent} from '../maps/geometry/fixes';
import {SECOND_MS} from '../timeUnits';
import {showFailure, showNotice} from './app';
import {createThunk} from './createThunk';
import {selectOwnFix} from './location';
import {selectIsGranted} from './permissions';
import {selectIsRadioConnected} from './radio';
import {startPolling} from './startPolling';
import {sendMessage} from './threads';

export const RALLY_POINT_FIX_TIMEOUT_MS = 15 * SECOND_MS;
const LOCATION_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Returns 'running', or what live sharing is waiting for. */
export const selectLiveSharingStatus = (state, now) => {
  const {budget, radioProblem} = state.outbox;
  if (!selectIsRadioConnected(state)) {
    return 'waitingForRadio';
  }
  if (!budget?.canSharePosition || radioProblem === 'dutyCycle') {
    return 'waitingForBudget';
  }
  return isFixCurrent(selectOwnFix(state), now) ? 'running' : 'waitingForFix';
};

/** Returns this phone's fix if it is current, and otherwise null. */
export const getCurrentFix = createThunk(({locationTracker}) => locationTracker.getCurrentFix());

export const sendPosition = (thread, fix) =>
  sendMessage({...thread, content: {type: 'position', fix}});

export const placeRallyPoint = (thread, {name, latitude, longitude}) =>
  sendMessage({...thread, content: {type: 'rallyPoint', name, latitude, longitude}});

/** Takes {packId, threadId, name}. Shows a notice if no current fix is available soon. */
export const placeRallyPointHere = createThunk(
  async ({locationTracker, dispatch, getState}, {name, ...thread}) => {
    if (!selectIsGranted(getState(), 'location')) {
      dispatch(showNotice({key: 'map.rallyPoint.stickerWithoutPermission'}));
      return;
    }
    const fix = await locationTracker.waitForCurrentFix(RALLY_POINT_FIX_TIMEOUT_MS);
    if (!fix) {
      dispatch(showNotice({key: 'map.rallyPoint.stickerWithoutFix'}));
      return;
    }
    await dispatch(placeRallyPoint(thread, {...fix, name}));
  },
);

/** Takes {packId, localId}. The other members keep the rally point. */
export const removeRallyPoint = createThunk(({messaging}, rallyPoint) =>
  messaging.removeRallyPoint(rallyPoint),
);

/** Takes {packId, durationMs}. A `durationMs` of null stops live sharing. */
export const setLiveSharing = createThunk(({messaging}, request) =>
  messaging.setLiveSharing(request),
);

/** Reports whether the phone's location is switched on, until the returned function is called. */
export const watchLocationEnabled = createThunk(({location, clock, dispatch}, onStatus) =>
  startPolling(clock, LOCATION_POLL_INTERVAL_MS, () =>
    location.isLocationEnabled().then(onStatus, error => dispatch(showFailure(error))),
  ),
);

/** Reports the phone's heading, {degrees, isCalibrated}, until the returned function is called. */
export const watchHeading = createThunk(({location}, onHeading) =>
  location.watchHeading(onHeading),
);
