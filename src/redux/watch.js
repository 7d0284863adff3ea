import {PACK_THREAD_ID} from '../protocol/threads';
import {getNextMorning, MEMBER_SNOOZE_MS, PACK_SNOOZE_ID} from '../watch/snoozes';
import {showFailure} from './app';
import {createThunk} from './createThunk';
import {requestPermission, selectIsGranted} from './permissions';
import {sendMessage} from './threads';

/** Takes {packId, durationMs}. */
export const startTrip = createThunk(({messaging}, request) => messaging.startTrip(request));

export const endTrip = createThunk(({messaging}, packId) => messaging.endTrip({packId}));

/** Takes {packId, sharingChoice}. A locked phone cannot ask for the permission, so this does. */
export const setSharingChoice = createThunk(async ({messaging, dispatch, getState}, request) => {
  await messaging.setSharingChoice(request);
  if (request.sharingChoice !== 'manual' && !selectIsGranted(getState(), 'location')) {
    await dispatch(requestPermission('location'));
  }
});

/** Takes {packId, isOn}. */
export const setWatchOn = createThunk(({messaging}, request) => messaging.setWatchOn(request));

/** Takes {packId, silenceLimitMs}. */
export const setSilenceLimit = createThunk(({messaging}, request) =>
  messaging.setSilenceLimit(request),
);

/** Takes {packId, nodeId}. */
export const snoozeMember = createThunk(({messaging, clock}, member) =>
  messaging.saveSnooze({...member, endsAt: clock.getTime() + MEMBER_SNOOZE_MS}),
);

export const snoozeForNight = createThunk(({messaging, clock, appInfo}, packId) => {
  const endsAt = getNextMorning(clock.getTime(), appInfo.getTimeSettings().timeZone);
  return messaging.saveSnooze({packId, nodeId: PACK_SNOOZE_ID, endsAt});
});

/** Takes {packId, nodeId}, where `nodeId` may be PACK_SNOOZE_ID. */
export const endSnooze = createThunk(({messaging}, member) =>
  messaging.saveSnooze({...member, endsAt: null}),
);

/** Takes {packId, nodeId}. It has no effect on other phones. */
export const dismissHelpRequest = createThunk(({messaging}, member) =>
  messaging.deleteHelpRequest(member),
);

/** Takes {localId, answer}. An `answer` of null withdraws the previous one. */
export const answerMessage = createThunk(({messaging}, request) =>
  messaging.answerMessage(request),
);

export const sendRollCall = packId =>
  sendMessage({packId, threadId: PACK_THREAD_ID, content: {type: 'rollCall'}});

export const locateMember = ({packId, nodeId}) =>
  sendMessage({packId, threadId: nodeId, content: {type: 'locate'}});

/** Answers the locate request `localId` with this phone's position. */
export const reportPosition = createThunk(({messaging}, localId) =>
  messaging.reportPosition(localId),
);

/**
 * Reports the MessageView of the newest locate request to a member, or undefined, until the returned
 * function is called.
 */
export const observeLocateRequest = createThunk(
  ({messaging, dispatch}, {packId, nodeId}, onRequest) => {
    const loadRequest = () =>
      messaging.listMessages({packId, threadId: nodeId, limit: 10}).then(
        ({messages}) =>
          onRequest(messages.findLast(({isOwn, content}) => isOwn && content.type === 'locate')),
        error => dispatch(showFailure(error)),
      );
    loadRequest();
    return messaging.on('messageChanged', loadRequest);
  },
);
