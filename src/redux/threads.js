import {createSlice} from '@reduxjs/toolkit';
import filter from 'lodash/filter';
import minBy from 'lodash/minBy';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import {createThunk} from './createThunk';
import {
  addPage,
  addThread,
  hideThread,
  removePackMessages,
  selectThread,
  updateMessages,
} from './messages';
import {selectPack} from './packs';

// A `thread` is {packId, threadId}.

// More than a screenful, so that scrolling to a message does not load a page that displaces it.
const MIN_PRECEDING_COUNT = 40;

const removeUnseenMessages = (state, localIds) => {
  const isRemoved = ({localId}) => localIds.includes(localId);
  if (state.unseenMessages.some(isRemoved)) {
    state.unseenMessages = reject(state.unseenMessages, isRemoved);
  }
};

/**
 * Showing a thread marks all of it as read. Each of those messages then stays unseen until it has
 * been scrolled into view, whether or not its page is loaded.
 */
export const threadsSlice = createSlice({
  name: 'threads',
  initialState: {
    // [{packId, threadId, localId, sortKey}], in timeline order
    unseenMessages: [],
    // The localId of the first message that was unread when the visible thread was opened
    firstUnreadId: null,
  },
  reducers: {
    addUnseenMessages: (state, {payload: {thread, messages, isOpening}}) => {
      const newMessages = messages.map(({localId, sortKey}) => ({...thread, localId, sortKey}));
      const allMessages = unionBy(newMessages, state.unseenMessages, 'localId');
      state.unseenMessages = sortBy(allMessages, ['sortKey', 'localId']);
      if (isOpening) {
        state.firstUnreadId = minBy(newMessages, 'sortKey')?.localId ?? null;
      }
    },
    markMessagesSeen: (state, {payload: localIds}) => removeUnseenMessages(state, localIds),
  },
  extraReducers: builder =>
    builder
      .addCase(hideThread, state => {
        state.firstUnreadId = null;
      })
      .addCase(updateMessages, (state, {payload: {localIds, messages}}) => {
        const deletedIds = localIds.filter((_, index) => !messages[index]);
        removeUnseenMessages(state, deletedIds);
      })
      .addCase(removePackMessages, (state, {payload: packId}) => {
        state.unseenMessages = reject(state.unseenMessages, {packId});
      }),
});

export const {markMessagesSeen} = threadsSlice.actions;

/** Returns a new array on every call, so compare it with `shallowEqual`. */
export const selectUnseenIds = (state, thread) =>
  filter(state.threads.unseenMessages, thread).map(message => message.localId);

/** `isOpening` is false for messages that arrive while the user is looking at the thread. */
export const markThreadRead = createThunk(async ({messaging, dispatch}, thread, {isOpening}) => {
  const messages = await messaging.markThreadRead(thread);
  dispatch(threadsSlice.actions.addUnseenMessages({thread, messages, isOpening}));
});

/** Loads the newest page, or the page before those already loaded. Changes then arrive by event. */
export const loadNextPage = createThunk(async ({messaging, dispatch, getState}, thread) => {
  const {isLoaded, hasOlder, cursor} = selectThread(getState(), thread);
  if (isLoaded && !hasOlder) {
    return;
  }
  dispatch(addThread(thread));
  const page = await messaging.listMessages({...thread, cursor});
  // The user may have left the pack while the page was loading.
  if (selectPack(getState(), thread.packId)) {
    dispatch(addPage({thread, ...page}));
  }
});

export const loadPagesUntilMessage = createThunk(async ({dispatch, getState}, thread, localId) => {
  const needsPage = ({localIds, hasOlder}) =>
    hasOlder && localIds.indexOf(localId) < MIN_PRECEDING_COUNT;
  while (needsPage(selectThread(getState(), thread))) {
    await dispatch(loadNextPage(thread));
  }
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
