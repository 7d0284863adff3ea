import {createSlice, current} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import drop from 'lodash/drop';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import take from 'lodash/take';
import union from 'lodash/union';

import {compareCursors, getThreadKey} from '../protocol/threads';
import {createThunk} from './createThunk';
import {keepUnchanged} from './keepUnchanged';
import {selectPack} from './packs';

/**
 * The loaded, contiguous part of a thread's timeline.
 *
 * @typedef {object} Timeline
 * @property {number[]} localIds Oldest first.
 * @property {?object} startCursor The {sortKey, localId} before which more messages can be loaded.
 * @property {?object} endCursor The same for newer messages. Null if the newest one is loaded.
 * @property {boolean} isLoaded
 * @property {?number} targetLocalId The message that the list is to scroll to and highlight.
 */

/** @type {Timeline} */
const UNLOADED_TIMELINE = {
  localIds: [],
  startCursor: null,
  endCursor: null,
  isLoaded: false,
  targetLocalId: null,
};

export const MAX_LOADED_COUNT = 400;
const RETAINED_COUNT_PER_SIDE = 100;

const getCursor = ({sortKey, localId}) => ({sortKey, localId});

const isInLoadedRange = ({isLoaded, startCursor, endCursor}, message) =>
  isLoaded &&
  (!startCursor || compareCursors(message, startCursor) >= 0) &&
  (!endCursor || compareCursors(message, endCursor) <= 0);

const addMessages = (state, timeline, messages) => {
  for (const message of messages) {
    state.byId[message.localId] = keepUnchanged(state.byId[message.localId], message);
  }
  const messagesById = current(state.byId);
  const oldIds = current(timeline).localIds;
  const newIds = union(oldIds, map(messages, 'localId')).sort((firstId, secondId) =>
    compareCursors(messagesById[firstId], messagesById[secondId]),
  );
  if (!isEqual(newIds, oldIds)) {
    timeline.localIds = newIds;
  }
};

const removeMessages = (state, timeline, localIds) => {
  localIds.forEach(localId => delete state.byId[localId]);
  timeline.localIds = difference(timeline.localIds, localIds);
};

const removeTimeline = (state, threadKey) => {
  state.timelines[threadKey]?.localIds.forEach(localId => delete state.byId[localId]);
  delete state.timelines[threadKey];
};

/** `message` is the new MessageView of `localId`, or null if it is no longer shown. */
const updateMessage = (state, localId, message) => {
  const oldMessage = state.byId[localId];
  const timeline = message && state.timelines[getThreadKey(message)];
  if (timeline && isInLoadedRange(timeline, message)) {
    addMessages(state, timeline, [message]);
  } else if (oldMessage) {
    removeMessages(state, state.timelines[getThreadKey(oldMessage)], [localId]);
  }
};

/** Holds the Timeline of each open thread, and its MessageViews. A thread is {packId, threadId}. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: {byId: {}, timelines: {}},
  // Each page reducer drops a page if the timeline has changed since the page was requested.
  reducers: {
    addFirstPage: (state, {payload: {thread, targetLocalId, page}}) => {
      const threadKey = getThreadKey(thread);
      const timeline = state.timelines[threadKey] ?? UNLOADED_TIMELINE;
      if (!timeline.isLoaded && timeline.targetLocalId === targetLocalId) {
        Object.assign(state.byId, keyBy(page.messages, 'localId'));
        state.timelines[threadKey] = {
          localIds: map(page.messages, 'localId'),
          startCursor: page.hasOlder ? getCursor(page.messages[0]) : null,
          endCursor: page.hasNewer ? getCursor(page.messages.at(-1)) : null,
          isLoaded: true,
          targetLocalId,
        };
      }
    },
    addOlderPage: (state, {payload: {thread, cursor, page}}) => {
      const timeline = state.timelines[getThreadKey(thread)];
      if (timeline?.startCursor?.localId === cursor.localId) {
        addMessages(state, timeline, page.messages);
        timeline.startCursor = page.hasOlder ? getCursor(page.messages[0]) : null;
      }
    },
    addNewerPage: (state, {payload: {thread, cursor, page}}) => {
      const timeline = state.timelines[getThreadKey(thread)];
      if (timeline?.endCursor?.localId === cursor.localId) {
        addMessages(state, timeline, page.messages);
        timeline.endCursor = page.hasNewer ? getCursor(page.messages.at(-1)) : null;
      }
    },
    /** Keeps a timeline below MAX_LOADED_COUNT by dropping the messages far from `localId`. */
    evictDistantMessages: (state, {payload: {thread, localId}}) => {
      const timeline = state.timelines[getThreadKey(thread)] ?? UNLOADED_TIMELINE;
      const index = timeline.localIds.indexOf(localId);
      if (index === -1 || timeline.localIds.length <= MAX_LOADED_COUNT) {
        return;
      }
      const olderIds = take(timeline.localIds, index - RETAINED_COUNT_PER_SIDE);
      const newerIds = drop(timeline.localIds, index + RETAINED_COUNT_PER_SIDE);
      removeMessages(state, timeline, [...olderIds, ...newerIds]);
      if (olderIds.length > 0) {
        timeline.startCursor = getCursor(state.byId[timeline.localIds[0]]);
      }
      if (newerIds.length > 0) {
        timeline.endCursor = getCursor(state.byId[timeline.localIds.at(-1)]);
      }
    },
    /** If `localId` is not loaded, the timeline is unloaded and then loads the page around it. */
    jumpToMessage: (state, {payload: {packId, threadId, localId}}) => {
      const threadKey = getThreadKey({packId, threadId});
      if (state.timelines[threadKey]?.localIds.includes(localId)) {
        state.timelines[threadKey].targetLocalId = localId;
      } else {
        removeTimeline(state, threadKey);
        state.timelines[threadKey] = {...UNLOADED_TIMELINE, targetLocalId: localId};
      }
    },
    clearJumpTarget: (state, {payload: thread}) => {
      const timeline = state.timelines[getThreadKey(thread)];
      if (timeline?.isLoaded) {
        timeline.targetLocalId = null;
      }
    },
    unloadTimeline: (state, {payload: thread}) => removeTimeline(state, getThreadKey(thread)),
    updateMessages: (state, {payload: {localIds, messages}}) => {
      localIds.forEach((localId, index) => updateMessage(state, localId, messages[index]));
    },
    removePackMessages: (state, {payload: packId}) => {
      Object.keys(state.timelines)
        .filter(threadKey => threadKey.startsWith(packId))
        .forEach(threadKey => removeTimeline(state, threadKey));
    },
  },
});

export const {
  evictDistantMessages,
  jumpToMessage,
  clearJumpTarget,
  unloadTimeline,
  updateMessages,
  removePackMessages,
} = messagesSlice.actions;

const {addFirstPage, addOlderPage, addNewerPage} = messagesSlice.actions;

export const selectMessage = (state, localId) => state.messages.byId[localId] ?? null;

/** @returns {Timeline} */
export const selectTimeline = (state, thread) =>
  state.messages.timelines[getThreadKey(thread)] ?? UNLOADED_TIMELINE;

/** Loads the page around the jump target, or the newest page. Changes then arrive by event. */
export const loadFirstPage = createThunk(async ({messaging, dispatch, getState}, thread) => {
  const {targetLocalId} = selectTimeline(getState(), thread);
  const page = await messaging.listMessagesAround({...thread, localId: targetLocalId});
  // The user may have left the pack while the page was loading.
  if (selectPack(getState(), thread.packId)) {
    dispatch(addFirstPage({thread, targetLocalId, page}));
  }
});

export const loadOlderPage = createThunk(async ({messaging, dispatch, getState}, thread) => {
  const cursor = selectTimeline(getState(), thread).startCursor;
  if (cursor) {
    const page = await messaging.listMessages({...thread, cursor});
    dispatch(addOlderPage({thread, cursor, page}));
  }
});

export const loadNewerPage = createThunk(async ({messaging, dispatch, getState}, thread) => {
  const cursor = selectTimeline(getState(), thread).endCursor;
  if (cursor) {
    const page = await messaging.listNewerMessages({...thread, cursor});
    dispatch(addNewerPage({thread, cursor, page}));
  }
});
