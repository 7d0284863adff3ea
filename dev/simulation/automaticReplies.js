import {getThreadKey, PACK_THREAD_ID} from '../../src/protocol/threads';
import {SECOND_MS} from '../../src/timeUnits';

// Longer than a small pack needs for its acks, so the meter fills before the reply arrives.
const REPLY_DELAY_MS = 9 * SECOND_MS;
const PACK_REPLY_INTERVAL_MS = 60 * SECOND_MS;
const SOS_CONFIRMATION_DELAY_MS = 20 * SECOND_MS;

const TEXT_REPLIES = [
  {pattern: /^(hello|hi|hey|morning|test)\b|radio check/i, texts: ['Hello! Loud and clear.']},
  {pattern: /\?/, texts: ['Not sure yet. I will tell you at the next stop.', 'Let me check.']},
  {pattern: /./, texts: ['Copy that.', 'Got it, thanks.', 'Understood.']},
];
const STICKER_REPLIES = {
  stop: 'ok',
  wait: 'ok',
  danger: 'ok',
  needHelp: 'comingToYou',
  rallyPoint: 'comingToYou',
};

/**
 * Makes simulated members answer messages and confirm an SOS. They react only to senders for which
 * `isPhoneSender({packId, senderNodeId})` is true, and so never to each other.
 */
export const createAutomaticReplies = ({clock, random, isPhoneSender}) => {
  const receiversByThreadKey = new Map();
  const lastReplyAtByThreadKey = new Map();
  let isEnabled = true;

  const pickItem = items => items[Math.floor(random.getFloat() * items.length)];

  const sendReply = (member, {text, type, sticker}, options) => {
    if (type === 'position' || /\bwhere\b/i.test(text)) {
      return member.sharePosition(options);
    }
    const replies = {
      text: () => {
        const {texts} = TEXT_REPLIES.find(({pattern}) => pattern.test(text));
        return member.sendText(pickItem(texts), options);
      },
      photo: () => member.sendText('Got the photo, thanks!', options),
      voice: () => member.sendText('Heard you, loud and clear.', options),
      morse: () => member.sendMorse('OK', options),
      sticker: () =>
        STICKER_REPLIES[sticker] && member.sendSticker(STICKER_REPLIES[sticker], options),
    };
    return replies[type]?.();
  };

  const answerMessage = async ({member, message}) => {
    const pack = await member.getPack();
    const peer = pack?.members.find(({nodeId}) => nodeId === message.threadId);
    if (isEnabled && pack && peer?.status !== 'left') {
      await sendReply(member, message.content, {to: peer?.callsign});
    }
  };

  // One receiver answers for the whole thread.
  const scheduleReply = (member, message) => {
    const isDirect = message.threadId !== PACK_THREAD_ID;
    const threadKey = isDirect ? member.device.radioId : getThreadKey(message);
    const idleMs = clock.getTime() - (lastReplyAtByThreadKey.get(threadKey) ?? 0);
    if (!isDirect && idleMs < PACK_REPLY_INTERVAL_MS) {
      return;
    }
    if (!receiversByThreadKey.has(threadKey)) {
      receiversByThreadKey.set(threadKey, []);
      clock.setTimeout(() => {
        answerMessage(pickItem(receiversByThreadKey.get(threadKey)));
        receiversByThreadKey.delete(threadKey);
        lastReplyAtByThreadKey.set(threadKey, clock.getTime());
      }, REPLY_DELAY_MS);
    }
    receiversByThreadKey.get(threadKey).push({member, message});
  };

  const confirmUnansweredSos = async member => {
    const sosEvents = await member.messaging.listSosEvents();
    const sos = sosEvents.find(event => event.state === 'active' && isPhoneSender(event));
    if (isEnabled && sos) {
      await member.messaging.confirmSos(sos.localId);
    }
  };

  const handleMessage = async (member, localId) => {
    const [message] = await member.messaging.getMessages([localId]);
    if (!isEnabled || !message || !isPhoneSender(message)) {
      return;
    }
    if (message.content.type === 'sos') {
      const delayMs = SOS_CONFIRMATION_DELAY_MS * (1 + random.getFloat());
      clock.setTimeout(() => confirmUnansweredSos(member), delayMs);
    } else {
      scheduleReply(member, message);
    }
  };

  return {
    addMember: member =>
      member.messaging.on('messageReceived', localId => handleMessage(member, localId)),
    isEnabled: () => isEnabled,
    setEnabled: value => {
      isEnabled = value;
    },
  };
};
