import max from 'lodash/max';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import AppError from '../../AppError';
import {insertDepartureMessage} from '../../database/departures';
import {deleteJoinCard} from '../../database/joinCodes';
import {listMembers} from '../../database/members';
import {findMessage, listMessagesOfLeavers, listQueuedMessages} from '../../database/messages';
import {deletePack, findPack} from '../../database/packs';
import {countUndeliveredMessages, listLocalIdsWithoutReceipt} from '../../database/receipts';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {isActive, isOnlyReachableCommander, isReachable} from '../../protocol/roster';
import {getContentType} from '../content/contentTypes';
import {findOwnOpenSos} from '../content/sos/sosState';
import {isRemovedFromPack} from '../log/audience';
import {sealMessage} from '../outbox/messageSealing';
import {issueOperation} from './roleCommands';

// Bounds the airtime of a departure. Role messages do not count.
const MAX_DEPARTURE_MESSAGE_COUNT = 32;

const readRoster = (transaction, packId) => {
  const {ownNodeId} = findPack(transaction, packId);
  const members = listMembers(transaction, packId);
  const ownMember = members.find(member => member.nodeId === ownNodeId);
  const otherMembers = members.filter(member => isActive(member) && member !== ownMember);
  const needsSuccessor =
    otherMembers.some(isReachable) && isOnlyReachableCommander(members, ownMember);
  return {otherMembers, needsSuccessor};
};

export const getLeaveStatus = (transaction, packId) => ({
  hasOpenSos: findOwnOpenSos(transaction, packId) !== null,
  needsSuccessor: readRoster(transaction, packId).needsSuccessor,
  undeliveredCount: countUndeliveredMessages(transaction, packId),
});

// A direct message between other members has no `body`.
const isSentAfterLeaving = message =>
  message.body === null || getContentType(decodeContent(message)).isSentAfterLeaving;

const sealQueuedMessages = (transaction, membership) =>
  listQueuedMessages(transaction)
    .filter(message => message.packId === membership.packId && !message.payload)
    .filter(isSentAfterLeaving)
    .forEach(message => sealMessage(transaction, membership, message));

/**
 * Returns the messages that may exist only on this phone, newest first: own ones without a receipt,
 * and those that earlier leavers have passed to it since one of `otherMembers` was last heard.
 */
const listUnreplicatedMessages = (transaction, packId, otherMembers) => {
  const lastHeardAt = max(otherMembers.map(member => member.lastHeardAt ?? 0));
  const messages = [
    ...listLocalIdsWithoutReceipt(transaction, packId).map(id => findMessage(transaction, id)),
    ...listMessagesOfLeavers(transaction, {packId, storedSince: lastHeardAt}),
  ];
  return sortBy(messages, message => -message.localId).filter(isSentAfterLeaving);
};

/** The own 'leave' comes first, since members send a departure receipt only to a leaver. */
const storeDeparture = (transaction, packId, otherMembers) => {
  const {name} = findPack(transaction, packId);
  const [roleMessages, otherMessages] = partition(
    listUnreplicatedMessages(transaction, packId, otherMembers),
    {kind: MessageKind.ROLE},
  );
  const newestMessages = otherMessages.slice(0, MAX_DEPARTURE_MESSAGE_COUNT);
  for (const message of [...roleMessages, ...newestMessages.reverse()]) {
    insertDepartureMessage(transaction, message, name);
  }
};

const announceDeparture = (transaction, membership, successorNodeId) => {
  const {packId, nodeId} = membership;
  if (findOwnOpenSos(transaction, packId)) {
    throw new AppError('SOS_STILL_ACTIVE', `pack ${packId} has an open own SOS`);
  }
  const {otherMembers, needsSuccessor} = readRoster(transaction, packId);
  const successor = otherMembers
    .filter(isReachable)
    .find(member => member.nodeId === successorNodeId);
  if (needsSuccessor && !successor) {
    throw new AppError('SUCCESSOR_NEEDED', `successorNodeId ${successorNodeId} is not reachable`);
  }
  if (otherMembers.length > 0 && !isRemovedFromPack(transaction, packId)) {
    const targetNodeId = successor?.nodeId ?? nodeId;
    sealQueuedMessages(transaction, membership);
    issueOperation(transaction, membership, {type: 'leave', targetNodeId});
    storeDeparture(transaction, packId, otherMembers);
  }
};

export const leavePack = ({keyring}, {packId, successorNodeId}) =>
  keyring.removeMembership(packId, transaction => {
    // A pack whose keys were lost can only be deleted.
    const membership = keyring.findMembership(packId);
    if (membership) {
      announceDeparture(transaction, membership, successorNodeId);
    }
    // The card has the same secret key, and would open the old welcome again.
    deleteJoinCard(transaction, findPack(transaction, packId)?.ownNodeId ?? null);
    deletePack(transaction, packId);
  });
