import sortBy from 'lodash/sortBy';

import {listQueuedMessages, updateMessage} from '../../database/messages';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {getMessageClass} from '../content/contentTypes';
import {sealMessageFragment} from '../log/messageLog';
import {getUnsentAirtimeMs, sealMessage} from './messageSealing';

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

/** The FrameSource of queued messages. `onMessageSent(transaction, message)` follows the last fragment. */
export const createOutboxSource = ({keyring, onMessageSent}) => {
  const recordFragmentSent = (transaction, queuedMessage) => {
    const sentFragmentCount = queuedMessage.sentFragmentCount + 1;
    const isComplete = sentFragmentCount === queuedMessage.fragmentCount;
    const status = isComplete ? 'sent' : 'queued';
    const message = updateMessage(transaction, queuedMessage, {sentFragmentCount, status});
    if (isComplete) {
      onMessageSent(transaction, message);
    }
  };

  const prepareNextFragment = (transaction, queuedMessage) => {
    const membership = keyring.getMembership(queuedMessage.packId);
    const message = queuedMessage.payload
      ? queuedMessage
      : sealMessage(transaction, membership, queuedMessage);
    return {
      frame: sealMessageFragment(membership, message, message.sentFragmentCount),
      recordSent: sentTransaction => recordFragmentSent(sentTransaction, message),
    };
  };

  const listCandidates = transaction =>
    listOutboxMessages(transaction, keyring).map(message => ({
      trafficClass: getMessageClass(message),
      airtimeMs: getUnsentAirtimeMs(message),
      delayMs: 0,
      prepareFrame: () => prepareNextFragment(transaction, message),
    }));

  return {listCandidates};
};
