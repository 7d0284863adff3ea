import {isFixCurrent} from '../maps/geometry/fixes';
import {PACK_THREAD_ID} from '../protocol/threads';
import {SECOND_MS} from '../timeUnits';
import {hideNotice, showFailure, showNotice} from './app';
import {createThunk} from './createThunk';
import {selectOwnFix} from './location';
import {addPlace} from './mapItems';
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

/**
 * Takes {packId, threadId, replyToLocalId}, and queues one message: a place at this phone's position
 * or, if no fix is available soon, the plain sticker.
 */
export const sendRallyPoint = createThunk(
  async ({locationTracker, i18n, dispatch, getState}, request) => {
    const isGranted = selectIsGranted(getState(), 'location');
    const isWaiting = isGranted && !locationTracker.getCurrentFix();
    if (isWaiting) {
      dispatch(showNotice({key: 'map.location.waiting.title'}));
    }
    const fix = isGranted && (await locationTracker.waitForCurrentFix(RALLY_POINT_FIX_TIMEOUT_MS));
    if (!fix) {
      await dispatch(sendMessage({...request, content: {type: 'sticker', sticker: 'rallyPoint'}}));
      const cause = isGranted ? 'stickerWithoutFix' : 'stickerWithoutPermission';
      dispatch(showNotice({key: `map.rallyPoint.${cause}`}));
      return;
    }
    if (isWaiting) {
      dispatch(hideNotice());
    }
    const {latitude, longitude} = fix;
    const place = {kind: 'rallyPoint', name: i18n.t('stickers.rallyPoint'), latitude, longitude};
    await dispatch(
      request.threadId === PACK_THREAD_ID
        ? addPlace({...request, place})
        : sendMessage({...request, content: {...place, type: 'rallyPoint'}}),
    );
  },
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
