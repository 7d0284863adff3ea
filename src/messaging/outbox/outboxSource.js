import sortBy from 'lodash/sortBy';

import {countActiveMembers} from '../../database/members';
import {listQueuedMessages} from '../../database/messages';
import {FRAGMENT_BYTES} from '../../protocol/fragments';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {getPayloadAirtimeMs} from '../../radio/airtimeBudget';
import {requestVector, sealMessageFragment, updateMessage} from '../messageLog';
import {estimateAirtimeMs, sealMessage} from './messageSealing';
import {getMessageClass} from './trafficClasses';

const isOpenSos = message =>
  message.kind === MessageKind.SOS && decodeContent(message).isEnded === false;

/** Returns the sendable messages in sending order. An open SOS is sent by its own source. */
export const listOutboxMessages = (transaction, keyring) =>
  sortBy(
    listQueuedMessages(transaction).filter(
      message => keyring.findMembership(message.packId) && !isOpenSos(message),
    ),
    message => getMessageClass(message).priority,
  );

export const getUnsentAirtimeMs = message =>
  message.payload
    ? getPayloadAirtimeMs(message.payload.length - message.sentFragmentCount * FRAGMENT_BYTES)
    : estimateAirtimeMs(message);

const recordFragmentSent = (transaction, queuedMessage) => {
  const sentFragmentCount = queuedMessage.sentFragmentCount + 1;
  const isComplete = sentFragmentCount === queuedMessage.fragmentCount;
  const status = isComplete ? 'sent' : 'queued';
  const message = updateMessage(transaction, queuedMessage, {sentFragmentCount, status});
  if (isComplete) {
    const memberCount = countActiveMembers(transaction, message.packId);
    transaction.emit('messageSent', {message, memberCount});
    requestVector(transaction, message.packId, 'ackCheck');
    requestVector(transaction, message.packId, 'periodic');
  }
};

const prepareNextFragment = (transaction, membership, queuedMessage) => {
  const message = queuedMessage.payload
    ? queuedMessage
    : sealMessage(transaction, membership, queuedMessage);
  return {
    frame: sealMessageFragment(membership, message, message.sentFragmentCount),
    recordSent: sentTransaction => recordFragmentSent(sentTransaction, message),
  };
};

/** The frame source for the user's queued messages. */
export const createOutboxSource = ({keyring}) => ({
  listCandidates: transaction =>
    listOutboxMessages(transaction, keyring).map(message => ({
      trafficClass: getMessageClass(message),
      airtimeMs: getUnsentAirtimeMs(message),
      delayMs: 0,
      prepareFrame: () =>
        prepareNextFragment(transaction, keyring.getMembership(message.packId), message),
    })),
});
