import {HOUR_MS} from '../../../src/timeUnits';
import {injectMessage} from '../../support/testFrames';
import {createAppPack} from '../commonSteps';
import {DELIVERY_TIME_MS, renderChat, scrollToTop, startChat, startLongChat} from './chatSteps';

const sendSticker = async (chat, phone, sticker, options) => {
  await phone.sendContent({type: 'sticker', sticker}, options);
  await chat.advanceTime(DELIVERY_TIME_MS);
};

describe('Danger, while the user reads older messages,', () => {
  const receiveDanger = async () => {
    const {chat, ana, cleo} = await startLongChat(30);
    await scrollToTop(chat, 32);
    await sendSticker(chat, cleo, 'danger');
    return {chat, notifications: ana.services.notifications};
  };

  test('is named above the list', async () => {
    const {chat} = await receiveDanger();

    expect(chat.getByRole('button', {name: 'Danger · Cleo'})).toBeOnTheScreen();
  });

  test('raises an urgent notification', async () => {
    const {notifications} = await receiveDanger();

    expect(notifications.listShown()).toMatchObject([{channel: 'urgent', body: 'Danger'}]);
  });
});

test('the notification of an urgent sticker ends when the sticker is in view', async () => {
  const {chat, ana, ben} = await startChat(2);

  await sendSticker(chat, ben, 'stop');

  expect(ana.services.notifications.listShown()).toEqual([]);
});

test('the notification of an urgent sticker leads to it, also pages back', async () => {
  const {chat, ana, cleo} = await startLongChat(60);
  const {notifications} = ana.services;
  const fields = {msgId: 1, ageMs: HOUR_MS / 2, isRepair: true};
  const content = {type: 'sticker', sticker: 'danger'};
  await chat.runAction(() => injectMessage(ana, {...fields, senderNodeId: cleo.nodeId, content}));

  await chat.runAction(() => notifications.pressNotification(notifications.listShown()[0]));

  expect(chat.getByText('Danger')).toBeOnTheScreen();
});

describe('the banner of an unread urgent sticker', () => {
  test('names the newest on another tab, and counts the others', async () => {
    const {chat, ben, cleo} = await startChat(3);
    await chat.pressTab('Settings');

    await sendSticker(chat, ben, 'needHelp');
    await sendSticker(chat, cleo, 'stop');

    expect(chat.getByText('Stop · Cleo · +1')).toBeOnTheScreen();
  });

  test('leads to a direct thread, and then disappears', async () => {
    const {chat, ana, ben} = await startChat(2);
    await sendSticker(chat, ben, 'danger', {to: ana});

    await chat.pressText('Danger · Ben');
    await chat.advanceTime(DELIVERY_TIME_MS);
    await chat.pressButton('Back');

    expect(chat.queryByText('Danger · Ben')).not.toBeOnTheScreen();
  });

  test('leads to another pack', async () => {
    const simulation = await createAppPack(2);
    const [ana, ben] = simulation.phones;
    await simulation.formPack([ana], 'Glacier');
    const chat = await renderChat(simulation, ana);
    await sendSticker(chat, ben, 'danger');

    await chat.pressText('Danger · Ben');

    expect(chat.getByText('Danger')).toBeOnTheScreen();
  });
});

describe('Need help', () => {
  test('is answered with one tap on "Coming to you"', async () => {
    const {chat, ben} = await startChat(2);
    await sendSticker(chat, ben, 'needHelp');

    await chat.pressButton('Coming to you');
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect((await ben.listMessages()).at(-1)).toMatchObject({
      content: {sticker: 'comingToYou'},
      quote: {content: {sticker: 'needHelp'}},
    });
  });

  test('offers no second answer', async () => {
    const {chat, ben} = await startChat(2);
    await sendSticker(chat, ben, 'needHelp');

    await chat.pressButton('Coming to you');

    expect(chat.queryByRole('button', {name: 'Coming to you'})).not.toBeOnTheScreen();
  });

  const receiveRequestWithFix = async ({fixAgeMs}) => {
    const {chat, simulation, ana, ben} = await startChat(2);
    await chat.runAction(() => ana.setFix({latitude: 46.36, longitude: 13.83, altitudeM: 2100}));
    const fix = {
      latitude: 46.35,
      longitude: 13.83,
      altitudeM: 1790,
      accuracyM: 5,
      fixedAt: simulation.clock.getTime() - fixAgeMs,
    };
    await ben.sendContent({type: 'position', fix});
    await sendSticker(chat, ben, 'needHelp');
    return chat;
  };

  test('shows the way to its sender', async () => {
    const chat = await receiveRequestWithFix({fixAgeMs: 0});

    expect(chat.getByText('1.1 km south · 310 m lower')).toBeOnTheScreen();
  });

  test("states the age of an old position as the position's", async () => {
    const chat = await receiveRequestWithFix({fixAgeMs: HOUR_MS});

    expect(chat.getByText('Position from 1 hour ago')).toBeOnTheScreen();
  });
});
