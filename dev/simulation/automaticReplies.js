import {isActive} from '../../src/protocol/roster';
import {PACK_THREAD_ID} from '../../src/protocol/threads';
import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';

// Longer than a small pack needs for its receipts, so the meter fills before the reply arrives.
const REPLY_DELAY_MS = 9 * SECOND_MS;
const MIN_PACK_REPLY_INTERVAL_MS = MINUTE_MS;
const MIN_SOS_CONFIRMATION_DELAY_MS = 20 * SECOND_MS;

const TEXT_REPLIES = [
  {pattern: /^(hello|hi|hey|morning|test)\b|radio check/i, texts: ['Hello! Loud and clear.']},
  {pattern: /\?/, texts: ['Not sure yet. I will tell you at the next stop.', 'Let me check.']},
  {pattern: /^/, texts: ['Copy that.', 'Got it, thanks.', 'Understood.']},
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
  // By packId for a pack chat and by member for direct messages: {startedAt, receptions}.
  const replyWindows = new Map();
  let isEnabled = true;

  const pickItem = items => items[Math.floor(random.getFloat() * items.length)];

  const scheduleAction = (action, delayMs) =>
    clock.setTimeout(() => isEnabled && action(), delayMs);

  const answerText = (member, text, options) => {
    if (/\bwhere\b/i.test(text)) {
      return member.sharePosition(options);
    }
    const {texts} = TEXT_REPLIES.find(({pattern}) => pattern.test(text));
    return member.sendText(pickItem(texts), options);
  };

  const answerMessage = async ({member, message: {packId, threadId, senderNodeId, content}}) => {
    const pack = await member.messaging.getPack(packId);
    const sender = pack?.members.find(({nodeId}) => nodeId === senderNodeId);
    if (!isActive(sender)) {
      return;
    }
    const options = threadId === PACK_THREAD_ID ? {} : {to: sender.callsign};
    const sticker = STICKER_REPLIES[content.sticker];
    const repliesByType = {
      text: () => answerText(member, content.text, options),
      photo: () => member.sendText('Got the photo, thanks!', options),
      voice: () => member.sendText('Heard you, loud and clear.', options),
      morse: () => member.sendMorse('OK', options),
      position: () => member.sharePosition(options),
      sticker: () => sticker && member.sendSticker(sticker, options),
    };
    await repliesByType[content.type]?.();
  };

  /** The first reception in a thread opens a window. One reception of each window is answered. */
  const recordReception = (member, message) => {
    const isDirect = message.threadId !== PACK_THREAD_ID;
    const key = isDirect ? member : message.packId;
    const windowMs = isDirect ? REPLY_DELAY_MS : MIN_PACK_REPLY_INTERVAL_MS;
    const openWindow = replyWindows.get(key);
    if (openWindow && clock.getTime() - openWindow.startedAt < windowMs) {
      openWindow.receptions.push({member, message});
      return;
    }
    const receptions = [{member, message}];
    replyWindows.set(key, {startedAt: clock.getTime(), receptions});
    scheduleAction(() => answerMessage(pickItem(receptions)), REPLY_DELAY_MS);
  };

  const confirmUnansweredSos = async ({messaging}) => {
    const sosEvents = await messaging.listSosEvents();
    const sos = sosEvents.find(event => event.state === 'active' && isPhoneSender(event));
    if (sos) {
      await messaging.confirmSos(sos.localId);
    }
  };

  const addMember = member => {
    member.messaging.on('messageReceived', async localId => {
      const [message] = await member.messaging.getMessages([localId]);
      if (!message || message.isLate || !isPhoneSender(message)) {
        return;
      }
      if (message.content.type === 'rollCall') {
        const answerRollCall = () => member.messaging.answerMessage({localId, answer: 'ok'});
        scheduleAction(answerRollCall, REPLY_DELAY_MS * (1 + 2 * random.getFloat()));
      } else {
        recordReception(member, message);
      }
    });
    member.messaging.on('sosChanged', () => {
      const delayMs = MIN_SOS_CONFIRMATION_DELAY_MS * (1 + random.getFloat());
      scheduleAction(() => confirmUnansweredSos(member), delayMs);
    });
  };

  const shareFirstPosition = async member => {
    if (await member.getPack()) {
      await member.setSharingChoice('trips');
      await member.sharePosition();
    }
  };

  return {
    addMember,
    /** Puts a member who has just met a phone on that phone's map. */
    introduceMember: member => scheduleAction(() => shareFirstPosition(member), REPLY_DELAY_MS),
    isEnabled: () => isEnabled,
    setEnabled: value => {
      isEnabled = value;
    },
  };
};
