import {createThunk} from './createThunk';
import {addPage, addThread, selectMessage, selectThread} from './messages';

// A `thread` is {packId, threadId}.

/** Loads the newest page, or the page before those already loaded. Changes then arrive by event. */
export const loadNextPage = createThunk(async ({messaging, dispatch, getState}, thread) => {
  const {isLoaded, localIds} = selectThread(getState(), thread);
  const cursor = isLoaded ? selectMessage(getState(), localIds[0]) : null;
  dispatch(addThread(thread));
  dispatch(addPage({thread, ...(await messaging.listMessages({...thread, cursor}))}));
});

/** Takes {packId, threadId, content, replyToLocalId} and resolves with the new localId. */
export const sendMessage = createThunk(({messaging}, request) => messaging.sendMessage(request));

export const cancelMessage = createThunk(({messaging}, localId) =>
  messaging.cancelMessage(localId),
);

/** Resolves with [{nodeId, ackedAt}]. */
export const listDeliveries = createThunk(({messaging}, localId) =>
  messaging.listDeliveries(localId),
);

/** Takes {threadId, content} and resolves with {airtimeMs, waitMs}. */
export const estimateCost = createThunk(({messaging}, request) => messaging.estimateCost(request));

export const getDraft = createThunk(({messaging}, thread) => messaging.getDraft(thread));

export const saveDraft = createThunk(({messaging}, thread, text) =>
  messaging.saveDraft({...thread, text}),
);
