import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';

import {listMembers} from '../../database/members';
import {findNewestMessage, listNewerTimelinePage, listTimelinePage} from '../../database/messages';
import {listMatchingMessages} from '../../database/messageSearch';
import {getMessages, readMessageView} from './messageQueries';

/**
 * Consecutive messages of a thread, oldest first.
 *
 * @typedef {object} MessagePage
 * @property {MessageView[]} messages
 * @property {boolean} [hasOlder] Set if the query looked for older messages.
 * @property {boolean} [hasNewer] Set if the query looked for newer messages.
 */

const PAGE_SIZE = 40;

const readMessageViews = (transaction, rows) => rows.map(row => readMessageView(transaction, row));

/** Returns the MessagePage before `cursor` ({sortKey, localId}), or else the newest one. */
export const listMessages = (transaction, {packId, threadId, cursor, limit = PAGE_SIZE}) => {
  const rows = listTimelinePage(transaction, {packId, threadId, cursor, limit: limit + 1});
  const messages = readMessageViews(transaction, rows.slice(0, limit).reverse());
  return {messages, hasOlder: rows.length > limit};
};

/** Returns the MessagePage after `cursor`. */
export const listNewerMessages = (transaction, {packId, threadId, cursor}) => {
  const rows = listNewerTimelinePage(transaction, {packId, threadId, cursor, limit: PAGE_SIZE + 1});
  const messages = readMessageViews(transaction, rows.slice(0, PAGE_SIZE));
  return {messages, hasNewer: rows.length > PAGE_SIZE};
};

/** Returns the MessagePage around `localId`, or the newest one if that message is not shown. */
export const listMessagesAround = (transaction, {packId, threadId, localId}) => {
  const [message] = getMessages(transaction, [localId]);
  const query = {packId, threadId, cursor: message};
  const olderPage = listMessages(transaction, query);
  if (!message) {
    return {...olderPage, hasNewer: false};
  }
  const newerPage = listNewerMessages(transaction, query);
  const messages = [...olderPage.messages, message, ...newerPage.messages];
  return {messages, hasOlder: olderPage.hasOlder, hasNewer: newerPage.hasNewer};
};

/** Returns the newest MessageView of each direct thread, newest first. */
export const listDirectThreads = (transaction, packId) => {
  const rows = listMembers(transaction, packId).map(({nodeId}) =>
    findNewestMessage(transaction, {packId, threadId: nodeId}),
  );
  return readMessageViews(transaction, orderBy(compact(rows), 'sortKey', 'desc'));
};

/** Returns the MessageViews for the `query` of `listMatchingMessages`. */
export const searchMessages = (transaction, query) =>
  readMessageViews(transaction, listMatchingMessages(transaction, query));
