import {createSlice} from '@reduxjs/toolkit';

import {summarizeContent} from '../locales/contentSummary';
import {isActive} from '../protocol/roster';
import {getSearchTerms, getSearchText, hasAllTerms} from '../protocol/searchText';
import {STICKER_TYPES} from '../protocol/stickers';
import {getThreadKey, isSameThread, PACK_THREAD_ID} from '../protocol/threads';
import {createThunk} from './createThunk';
import {selectMember, selectPack} from './packs';

// A `thread` is {packId, threadId}.

const WORDLESS_CONTENTS = [
  ...STICKER_TYPES.map(sticker => ({type: 'sticker', sticker})),
  ...['photo', 'voice', 'position', 'sos', 'rollCall', 'locate'].map(type => ({type})),
];

export const threadsSlice = createSlice({
  name: 'threads',
  initialState: {
    // The thread whose screen is focused.
    visibleThread: null,
    // By thread key, the number of messages that the user has sent since the start.
    sentCounts: {},
    // By packId. A query outlives the search screen, which a jump to a result closes.
    searchQueries: {},
  },
  reducers: {
    showThread: (state, {payload: thread}) => {
      state.visibleThread = thread;
    },
    hideThread: (state, {payload: thread}) => {
      if (isSameThread(state.visibleThread, thread)) {
        state.visibleThread = null;
      }
    },
    setSearchQuery: (state, {payload: {packId, query}}) => {
      state.searchQueries[packId] = query;
    },
    countSentMessage: (state, {payload: threadKey}) => {
      state.sentCounts[threadKey] = (state.sentCounts[threadKey] ?? 0) + 1;
    },
  },
});

export const {showThread, hideThread, setSearchQuery} = threadsSlice.actions;

/** The thread that the user is looking at, or null. */
export const selectForegroundThread = state =>
  state.app.isForeground && !state.app.isDemoOpen ? state.threads.visibleThread : null;

/** Returns why nothing can be sent to a thread, or null. */
export const selectReadOnlyReason = (state, {packId, threadId}) => {
  const pack = selectPack(state, packId);
  if (!pack?.hasKeys) {
    return 'keysMissing';
  }
  if (pack.ownStatus !== 'active') {
    return pack.ownStatus;
  }
  const hasRecipient =
    threadId === PACK_THREAD_ID || isActive(selectMember(state, packId, threadId));
  return hasRecipient ? null : 'memberLeft';
};

export const selectSentCount = (state, thread) =>
  state.threads.sentCounts[getThreadKey(thread)] ?? 0;

/** Resolves with the [{localId, sortKey}] of a thread's unread messages, in timeline order. */
export const listUnreadCursors = createThunk(({messaging}, thread) =>
  messaging.listUnreadCursors(thread),
);

/** Takes {packId, localIds}. */
export const markMessagesRead = createThunk(({messaging}, request) =>
  messaging.markMessagesRead(request),
);

/** Resolves with the newest MessageView of each direct thread, newest first. */
export const listDirectThreads = createThunk(({messaging}, packId) =>
  messaging.listDirectThreads(packId),
);

/**
 * Resolves with up to `limit` MessageViews, newest first, that have every word of `query`, which
 * is not blank. Stickers and media are found by their label in the app's language.
 */
export const searchMessages = createThunk(({messaging, i18n}, {packId, query, limit}) => {
  const terms = getSearchTerms(query);
  const exactTexts = WORDLESS_CONTENTS.filter(content =>
    hasAllTerms(summarizeContent(i18n, content), terms),
  ).map(getSearchText);
  return messaging.searchMessages({packId, terms, exactTexts, limit});
});

/** Takes {packId, threadId, content, replyToLocalId} and resolves with the new localId. */
export const sendMessage = createThunk(async ({messaging, dispatch}, request) => {
  const localId = await messaging.sendMessage(request);
  dispatch(threadsSlice.actions.countSentMessage(getThreadKey(request)));
  return localId;
});

export const cancelMessage = createThunk(({messaging}, localId) =>
  messaging.cancelMessage(localId),
);

/** Resolves with [{nodeId, deliveredAt}]. */
export const listDeliveries = createThunk(({messaging}, localId) =>
  messaging.listDeliveries(localId),
);

/** Takes {threadId, content} and resolves with {airtimeMs, waitMs}. */
export const estimateCost = createThunk(({messaging}, request) => messaging.estimateCost(request));

export const getDraft = createThunk(({messaging}, thread) => messaging.getDraft(thread));

export const saveDraft = createThunk(({messaging}, thread, text) =>
  messaging.saveDraft({...thread, text}),
);

export const getMorseDraft = createThunk(({messaging}, thread) => messaging.getMorseDraft(thread));

export const saveMorseDraft = createThunk(({messaging}, thread, draft) =>
  messaging.saveMorseDraft({...thread, draft}),
);
