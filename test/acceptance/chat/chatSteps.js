import {fireEvent} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {injectMessage} from '../../support/testFrames';
import {createAppPack} from '../commonSteps';

/** Enough time for a reconnection, or for a message and its acks to cross a small pack. */
export const DELIVERY_TIME_MS = MINUTE_MS;

const addChatSteps = view => {
  const longPressText = text => view.runAction(() => fireEvent(view.getByText(text), 'longPress'));
  return {
    ...view,
    longPressText,
    pressText: text => view.pressElement(view.getByText(text)),
    getInput: () => view.getByLabelText('Message'),
    sendText: async text => {
      await view.typeText('Message', text);
      await view.pressButton('Send');
    },
    runMessageAction: async (text, actionName) => {
      await longPressText(text);
      await view.pressButton(actionName);
    },
  };
};

/** Renders each of `phones` on the pack chat, or on the direct thread with `peer`. */
export const renderChats = async (simulation, phones, peer) => {
  phones.forEach(phone => openThread(phone, peer));
  return (await renderPhones(simulation, phones)).map(addChatSteps);
};

export const renderChat = async (simulation, phone, peer) =>
  (await renderChats(simulation, [phone], peer))[0];

/** Forms a pack and renders the pack chat of Ana, its commander. */
export const startChat = async memberCount => {
  const simulation = await createAppPack(memberCount);
  const [ana, ben, cleo, dario] = simulation.phones;
  return {simulation, ana, ben, cleo, dario, chat: await renderChat(simulation, ana)};
};

// The sizes that FlashList's Jest setup reports.
const ROW_HEIGHT = 100;
const LIST_HEIGHT = 900;

export const injectText = (phone, sender, {text, ...fields}) =>
  injectMessage(phone, {senderNodeId: sender.nodeId, content: {type: 'text', text}, ...fields});

/** Renders Ana's chat after she has read "Text 1" to "Text <textCount>" from Ben. */
export const startLongChat = async textCount => {
  const simulation = await createAppPack(3);
  const [ana, ben, cleo] = simulation.phones;
  await simulation.advanceTime(HOUR_MS);
  for (let msgId = 1; msgId <= textCount; msgId++) {
    await injectText(ana, ben, {msgId, text: `Text ${msgId}`});
  }
  await simulation.advanceTime(DELIVERY_TIME_MS);
  await ana.messaging.markThreadRead(ana.getThread());
  return {simulation, ana, ben, cleo, chat: await renderChat(simulation, ana)};
};

export const scrollToTop = (chat, rowCount) =>
  chat.runAction(() =>
    fireEvent.scroll(chat.getByTestId('timeline'), {
      nativeEvent: {
        contentOffset: {y: 0},
        contentSize: {height: rowCount * ROW_HEIGHT},
        layoutMeasurement: {height: LIST_HEIGHT},
      },
    }),
  );
