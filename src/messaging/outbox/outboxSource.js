import sortBy from 'lodash/sortBy';

import {listQueuedMessages, updateMessage} from '../../database/messages';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {getContentType, getMessageClass, isUrgentMessage} from '../content/contentTypes';
import {sealMessageFragment} from '../log/messageLog';
import {
  countFirstFrames,
  getBurstDurationMs,
  getHopLimit,
  isSentAsBurst,
  isShortChat,
  FLOOD_DURATION_MS,
} from '../transmission/pacing';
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

/** The floods of a surge would destroy each other, so phones pass its messages on instead. */
const needsFlood = (message, {needsRelays, hasSurge}) => {
  const isSpreadByInventories = hasSurge && isShortChat(message) && !isUrgentMessage(message);
  return Boolean(getMessageClass(message).isUrgent) || (needsRelays && !isSpreadByInventories);
};

/**
 * Returns the `isFlooded` and `burstRemainingMs` of the next frame of `message`. Of a burst only the
 * last frame is flooded, to announce it, unless a bridge keeps phones from passing it on.
 */
const planNextFrame = (message, reach) => {
  const payloadLength = message.payload.length;
  const frameCount = countFirstFrames(payloadLength) - message.sentFragmentCount - 1;
  const isLastFlooded = needsFlood(message, reach);
  const isFlooded =
    isLastFlooded && (frameCount === 0 || reach.isBridged || !isSentAsBurst(message.fragmentCount));
  const burstRemainingMs =
    getBurstDurationMs({payloadLength, frameCount, isFlooded}) +
    (isLastFlooded ? FLOOD_DURATION_MS : 0);
  return {isFlooded, burstRemainingMs};
};

/** The FrameSource of queued messages. */
export const createOutboxSource = ({keyring, delivery, sos}) => {
  const recordFragmentSent = (transaction, membership, queuedMessage) => {
    const sentFragmentCount = queuedMessage.sentFragmentCount + 1;
    const isComplete = sentFragmentCount === countFirstFrames(queuedMessage.payload.length);
    const status = isComplete ? 'sent' : 'queued';
    const message = updateMessage(transaction, queuedMessage, {sentFragmentCount, status});
    if (isComplete) {
      const content = decodeContent(message);
      getContentType(content).handleSent(transaction, message, content);
      delivery.handleMessageSent(transaction, membership, message);
      sos.handleMessageSent(transaction, message);
    }
  };

  const prepareNextFragment = (transaction, queuedMessage) => {
    const membership = keyring.getMembership(queuedMessage.packId);
    const message = queuedMessage.payload
      ? queuedMessage
      : sealMessage(transaction, membership, queuedMessage);
    const plan = planNextFrame(message, delivery.getReach(transaction, membership));
    return {
      frame: sealMessageFragment(transaction, membership, message, message.sentFragmentCount, plan),
      hopLimit: getHopLimit(plan.isFlooded),
      recordSent: sentTransaction => recordFragmentSent(sentTransaction, membership, message),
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
