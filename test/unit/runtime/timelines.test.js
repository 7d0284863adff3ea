import map from 'lodash/map';
import size from 'lodash/size';
import times from 'lodash/times';

import {insertMessage} from '../../../src/database/messages';
import {encodeContent} from '../../../src/protocol/messageContent';
import {
  evictDistantMessages,
  jumpToMessage,
  loadFirstPage,
  loadNewerPage,
  loadOlderPage,
  MAX_LOADED_COUNT,
  selectTimeline,
} from '../../../src/redux/messages';
import {APP_PHONE} from '../../support/appPhone';
import {createTestPack} from '../../support/testWorld';

const MESSAGE_COUNT = MAX_LOADED_COUNT + 50;

const insertText = (transaction, thread, msgId) =>
  insertMessage(transaction, {
    ...thread,
    ...encodeContent({type: 'text', text: 'Hello'}),
    senderNodeId: 7,
    msgId,
    status: 'received',
    sentAt: msgId,
    storedAt: msgId,
    sortKey: msgId,
  });

/** Stores MESSAGE_COUNT texts, and loads the page of the oldest. */
const jumpToOldest = async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 1, type: APP_PHONE});
  const {dispatch, getState} = ana.runtime.store;
  const thread = ana.getThread();
  await ana.core.connection.runTransaction(transaction =>
    times(MESSAGE_COUNT, index => insertText(transaction, thread, index + 1)),
  );
  const localIds = map(await ana.listMessages(), 'localId');
  dispatch(jumpToMessage({...thread, localId: localIds[0]}));
  await dispatch(loadFirstPage(thread));

  const getTimeline = () => selectTimeline(getState(), thread);
  const loadAllPages = async () => {
    while (getTimeline().startCursor || getTimeline().endCursor) {
      await Promise.all([dispatch(loadOlderPage(thread)), dispatch(loadNewerPage(thread))]);
    }
  };
  const evictAround = localId => dispatch(evictDistantMessages({thread, localId}));
  return {ana, advanceTime, localIds, getTimeline, loadAllPages, evictAround};
};

test('a new message is not appended to a page far back', async () => {
  const {ana, advanceTime, getTimeline} = await jumpToOldest();

  const localId = await ana.sendText('Newest');
  await advanceTime(0);

  expect(getTimeline().localIds).not.toContain(localId);
});

test('eviction drops distant messages from the store', async () => {
  const {ana, localIds, loadAllPages, evictAround} = await jumpToOldest();
  await loadAllPages();

  evictAround(localIds[225]);

  expect(size(ana.runtime.store.getState().messages.byId)).toBeLessThan(MAX_LOADED_COUNT);
});

test('evicted messages load again without a gap', async () => {
  const {localIds, getTimeline, loadAllPages, evictAround} = await jumpToOldest();
  await loadAllPages();
  evictAround(localIds[225]);

  await loadAllPages();

  expect(getTimeline().localIds).toEqual(localIds);
});
