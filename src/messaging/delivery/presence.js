import sortBy from 'lodash/sortBy';

import {listMembers} from '../../database/members';
import {saveLastHeard} from '../../database/senders';
import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {MAX_ITEM_AGE_MS} from '../../protocol/statusItems';
import {MINUTE_MS} from '../../timeUnits';
import {TrafficClass} from '../transmission/trafficClasses';
import {createGossipTable} from './gossipTable';
import {getReplyDelayMs} from './timing';

// From this age of a contact until SILENCE_THRESHOLD_MS, a phone asks for a newer one.
const LOCAL_QUERY_AGE_MS = 15.5 * MINUTE_MS;
const FLOODED_QUERY_AGE_MS = 17 * MINUTE_MS;
const QUERY_INTERVAL_MS = MINUTE_MS;
const QUERY_SPREAD_MS = MINUTE_MS / 2;
// A query also lists the contacts that would soon cause another one.
const LISTED_AGE_MS = 10 * MINUTE_MS;
const MIN_REPLY_GAIN_MS = 3 * MINUTE_MS;
const MAX_LISTED_COUNT = 24;
const MIN_CONTACT_COUNT = 12;

/**
 * When each member last transmitted. As a StatusReason, it asks for the contacts that are about to
 * reach SILENCE_THRESHOLD_MS, and replies to such queries. `onContact(nodeId, {wasSilent})` reports
 * each newer contact.
 */
export const createPresence = (context, {neighbors, onContact}) => {
  const {packId, ownNodeId, getTime} = context;
  const contacts = createGossipTable(context);
  // {dueAt, isFlooded, nodeIds}
  let reply = null;
  let queriedAt = getTime();
  let jitterMs = QUERY_SPREAD_MS * context.random.getFloat();
  // No contact reaches LOCAL_QUERY_AGE_MS before this time.
  let overdueAt = getTime();

  const listOtherNodeIds = () => context.ranking.nodeIds.filter(nodeId => nodeId !== ownNodeId);
  const getAgeMs = nodeId => (nodeId === ownNodeId ? 0 : contacts.getAgeMs(nodeId));
  const isSilent = nodeId => getAgeMs(nodeId) > SILENCE_THRESHOLD_MS;

  const loadContacts = transaction => {
    for (const {nodeId, lastHeardAt} of listMembers(transaction, packId)) {
      if (lastHeardAt !== null) {
        contacts.restoreItem({nodeId, ageMs: transaction.now - lastHeardAt});
      }
    }
  };

  const storeContact = (transaction, {nodeId, ageMs}, wasSilent) => {
    saveLastHeard(transaction, {packId, nodeId}, transaction.now - ageMs);
    overdueAt = Math.min(overdueAt, getTime() + LOCAL_QUERY_AGE_MS - ageMs);
    onContact(nodeId, {wasSilent: wasSilent && !isSilent(nodeId)});
  };

  /** `contact` is second-hand: it comes from a list of contacts, a position or a receipt. */
  const receiveContact = (transaction, {nodeId, ageMs}) => {
    const wasSilent = isSilent(nodeId);
    if (nodeId !== ownNodeId && contacts.mergeItem({nodeId, ageMs})) {
      storeContact(transaction, {nodeId, ageMs}, wasSilent);
    }
  };

  /** `frame` is new, and was transmitted by its `senderNodeId`. */
  const receiveFrame = (transaction, {senderNodeId: nodeId, bufferedMs: ageMs}) => {
    if (ageMs < getAgeMs(nodeId)) {
      const wasSilent = isSilent(nodeId);
      contacts.addItem({nodeId, ageMs});
      storeContact(transaction, {nodeId, ageMs}, wasSilent);
    }
  };

  const listOverdueNodeIds = minAgeMs =>
    listOtherNodeIds().filter(nodeId => getAgeMs(nodeId) >= minAgeMs && !isSilent(nodeId));

  const needsFloodedQuery = () => listOverdueNodeIds(FLOODED_QUERY_AGE_MS).length > 0;

  const recordQuery = () => {
    queriedAt = getTime();
    jitterMs = QUERY_SPREAD_MS * context.random.getFloat();
  };

  /** A status that this phone has sent or heard replaces the part of its reply that it covers. */
  const trimReply = (freshContacts, isFlooded) => {
    if (isFlooded && reply?.isFlooded) {
      // One flood per query is enough, because the query is repeated if it does not help.
      reply = null;
    } else if (reply && !reply.isFlooded) {
      const isCovered = nodeId =>
        freshContacts.some(
          contact =>
            contact.nodeId === nodeId && contact.ageMs < getAgeMs(nodeId) + LISTED_AGE_MS / 2,
        );
      const nodeIds = reply.nodeIds.filter(nodeId => !isCovered(nodeId));
      reply = nodeIds.length > 0 ? {...reply, nodeIds} : null;
    }
  };

  const receiveQuery = (staleContacts, frame) => {
    const listedNodeIds = staleContacts.map(contact => contact.nodeId);
    const coversOwnQuery =
      staleContacts.length === MAX_LISTED_COUNT ||
      listOverdueNodeIds(LOCAL_QUERY_AGE_MS).every(nodeId => listedNodeIds.includes(nodeId));
    if (coversOwnQuery && (frame.isFlooded || !needsFloodedQuery())) {
      recordQuery();
    }
    const nodeIds = staleContacts
      .filter(
        ({nodeId, ageMs}) =>
          getAgeMs(nodeId) < Math.min(ageMs - MIN_REPLY_GAIN_MS, LOCAL_QUERY_AGE_MS),
      )
      .map(contact => contact.nodeId);
    if (nodeIds.length > 0) {
      nodeIds.forEach(contacts.repeatItem);
      const needsFlood = neighbors.needsFloodedReply(frame);
      reply = {
        dueAt: reply?.dueAt ?? getTime() + getReplyDelayMs(context, frame, needsFlood),
        isFlooded: reply?.isFlooded || needsFlood,
        nodeIds: [...(reply?.nodeIds ?? []), ...nodeIds],
      };
    }
  };

  const receiveStatus = (transaction, status, frame) => {
    const freshContacts = [...status.contacts, ...status.positions];
    freshContacts.forEach(contact => receiveContact(transaction, contact));
    trimReply(
      [{nodeId: frame.senderNodeId, ageMs: 0}, ...freshContacts],
      frame.isFlooded && status.contacts.length > 0,
    );
    if (status.staleContacts.length > 0) {
      receiveQuery(status.staleContacts, frame);
    }
  };

  const listContacts = () => contacts.listItems({minCount: MIN_CONTACT_COUNT});

  const listStaleContacts = () => {
    const allContacts = listOtherNodeIds().map(nodeId => ({
      nodeId,
      ageMs: Math.min(getAgeMs(nodeId), MAX_ITEM_AGE_MS),
    }));
    const staleContacts = allContacts.filter(({ageMs}) => ageMs >= LISTED_AGE_MS);
    // Silent members take turns, as there may be more of them than fit.
    const getOrder = ({nodeId, ageMs}) => (isSilent(nodeId) ? context.random.getFloat() : -ageMs);
    return sortBy(staleContacts, getOrder).slice(0, MAX_LISTED_COUNT);
  };

  const getQueryDueAt = () => Math.max(overdueAt, queriedAt + QUERY_INTERVAL_MS) + jitterMs;

  const prepareStatus = () => {
    overdueAt = getTime() + LOCAL_QUERY_AGE_MS - Math.max(...listOverdueNodeIds(0).map(getAgeMs));
    const isQuery = getQueryDueAt() <= getTime();
    if (!isQuery && (reply?.dueAt ?? Infinity) > getTime()) {
      return null;
    }
    const isFloodedQuery = isQuery && needsFloodedQuery();
    return {
      staleContacts: isQuery ? listStaleContacts() : [],
      contacts: listContacts().slice(0, isFloodedQuery ? MIN_CONTACT_COUNT : Infinity),
      isFlooded: Boolean(reply?.isFlooded) || isFloodedQuery,
    };
  };

  const recordSent = (status, {isCause}) => {
    contacts.recordSent(status.contacts);
    trimReply(
      [{nodeId: ownNodeId, ageMs: 0}, ...status.contacts],
      status.isFlooded && status.contacts.length > 0,
    );
    reply = isCause ? null : reply;
    if (status.staleContacts.length > 0) {
      recordQuery();
    }
  };

  return {
    loadContacts,
    receiveFrame,
    receiveContact,
    receiveStatus,
    getAgeMs,
    isSilent,
    listContacts,
    listStaleContacts,
    /** Returns the time since this phone has heard anyone. */
    getIsolationMs: () => Math.min(...listOtherNodeIds().map(getAgeMs)),
    hasSilentMembers: () => listOtherNodeIds().some(isSilent),
    listPlans: () => [
      {dueAt: Math.min(reply?.dueAt ?? Infinity, getQueryDueAt()), trafficClass: TrafficClass.IDLE},
    ],
    prepareStatus,
    recordSent,
  };
};
