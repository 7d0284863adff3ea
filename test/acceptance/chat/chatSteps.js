import {fireEvent} from '@testing-library/react-native';

import {MINUTE_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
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
export const renderChats = async (world, phones, peer) => {
  phones.forEach(phone => openThread(phone, peer));
  return (await renderPhones(world, phones)).map(addChatSteps);
};

export const renderChat = async (world, phone, peer) =>
  (await renderChats(world, [phone], peer))[0];

/** Forms a pack and renders the pack chat of Ana, its commander. */
export const startChat = async memberCount => {
  const world = await createAppPack(memberCount);
  const [ana, ben, cleo, dario] = world.phones;
  return {world, ana, ben, cleo, dario, chat: await renderChat(world, ana)};
};
