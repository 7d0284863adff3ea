import {createSlice, current} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {getThreadKey} from '../protocol/threads';
import {keepUnchanged} from './keepUnchanged';

const UNLOADED_THREAD = {localIds: [], hasOlder: false, isLoaded: false, cursor: null};

const addToThread = (state, thread, localIds) => {
  const messagesById = current(state.byId);
  const sortedIds = sortBy(union(current(thread).localIds, localIds), [
    localId => messagesById[localId].sortKey,
    localId => localId,
  ]);
  if (!isEqual(sortedIds, current(thread).localIds)) {
    thread.localIds = sortedIds;
  }
};

const removeMessage = (state, localId) => {
  const message = state.byId[localId];
  if (message) {
    const thread = state.threads[getThreadKey(message)];
    thread.localIds = thread.localIds.filter(id => id !== localId);
    delete state.byId[localId];
  }
};

const isInLoadedRange = (thread, message) =>
  !thread.hasOlder || message.sortKey >= thread.cursor.sortKey;

const setMessage = (state, message) => {
  const thread = state.threads[getThreadKey(message)];
  const oldMessage = state.byId[message.localId];
  if (!thread || !(oldMessage || isInLoadedRange(thread, message))) {
    return;
  }
  const hasMoved = oldMessage?.sortKey !== message.sortKey;
  state.byId[message.localId] = keepUnchanged(oldMessage, message);
  if (hasMoved) {
    addToThread(state, thread, [message.localId]);
  }
};

/** Holds the loaded pages of the opened threads. `byId` maps a localId to its MessageView. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: {byId: {}, threads: {}, visibleThread: null},
  reducers: {
    addThread: (state, {payload: thread}) => {
      state.threads[getThreadKey(thread)] ??= UNLOADED_THREAD;
    },
    addPage: (state, {payload: {thread: threadIds, messages, hasOlder}}) => {
      const thread = state.threads[getThreadKey(threadIds)];
      // A message that changed while the page was loading is already stored in its newer form.
      for (const message of messages) {
        state.byId[message.localId] ??= message;
      }
      const localIds = messages.map(message => message.localId);
      addToThread(state, thread, localIds);
      thread.hasOlder = hasOlder;
      thread.cursor = hasOlder ? pick(messages[0], 'localId', 'sortKey') : null;
      thread.isLoaded = true;
    },
    /** `messages[i]` is the new form of `localIds[i]`, or null if it is no longer shown. */
    updateMessages: (state, {payload: {localIds, messages}}) => {
      messages.forEach((message, index) =>
        message ? setMessage(state, message) : removeMessage(state, localIds[index]),
      );
    },
    removePackMessages: (state, {payload: packId}) => {
      Object.values(current(state.byId))
        .filter(message => message.packId === packId)
        .forEach(message => delete state.byId[message.localId]);
      Object.keys(state.threads)
        .filter(threadKey => threadKey.startsWith(packId))
        .forEach(threadKey => delete state.threads[threadKey]);
    },
    /** The visible thread, {packId, threadId}, is marked as read and raises no notification. */
    showThread: (state, {payload: thread}) => {
      state.visibleThread = thread;
    },
    hideThread: (state, {payload: thread}) => {
      if (state.visibleThread && getThreadKey(state.visibleThread) === getThreadKey(thread)) {
        state.visibleThread = null;
      }
    },
  },
});

export const {addThread, addPage, updateMessages, removePackMessages, showThread, hideThread} =
  messagesSlice.actions;

export const selectMessage = (state, localId) => state.messages.byId[localId] ?? null;

/**
 * Returns {localIds, hasOlder, isLoaded, cursor}, with the oldest message first. While `hasOlder`,
 * `cursor` is the {localId, sortKey} at which the loaded pages begin, even if that message is deleted.
 */
export const selectThread = (state, thread) =>
  state.messages.threads[getThreadKey(thread)] ?? UNLOADED_THREAD;

/** The thread that the user is looking at, or null. */
export const selectForegroundThread = state =>
  state.app.isForeground && !state.app.isDemoOpen ? state.messages.visibleThread : null;
