import {fireEvent} from '@testing-library/react-native';

import {updateRow} from '../../../src/database/rows';
import {RALLY_POINT_FIX_TIMEOUT_MS} from '../../../src/redux/positions';
import {openThread} from '../../support/appPhone';
import {deletePackKeys} from '../../support/membershipScreens';
import {openTab} from '../../support/openScreens';
import {HUT_POSITION} from '../../support/testContents';
import {fillDisk} from '../../support/testStorage';
import {createAppPack, createPermissionOptions} from '../commonSteps';
import {DELIVERY_TIME_MS, renderChat, renderChats, startChat} from './chatSteps';

const startTwoChats = async () => {
  const simulation = await createAppPack(2);
  return renderChats(simulation, simulation.phones);
};

describe('text', () => {
  test.each([
    ['"я" × 80', 'я'.repeat(80)],
    ['"😀" × 40', '😀'.repeat(40)],
    ['"a" × 160', 'a'.repeat(160)],
  ])('%s arrives intact', async (_, text) => {
    const [senderChat, receiverChat] = await startTwoChats();

    await senderChat.sendText(text);
    await senderChat.advanceTime(DELIVERY_TIME_MS);

    expect(receiverChat.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['"я" × 81', 'я'.repeat(81), '162/160'],
    ['"a" × 157 + "😀"', `${'a'.repeat(157)}😀`, '161/160'],
  ])('%s is blocked and not truncated', async (_, text, expectedCounter) => {
    const {chat, ana} = await startChat(1);

    await chat.sendText(text);

    expect(chat.getByText(expectedCounter)).toBeOnTheScreen();
    expect(chat.getByText(/Too long for the radio/)).toBeOnTheScreen();
    expect(chat.getInput()).toHaveDisplayValue(text);
    expect(await ana.listTexts()).toEqual([]);
  });

  test.each([
    ['white space', ' \n '],
    ['a zero-width space', '\u200b'],
  ])('of only %s cannot be sent', async (_, text) => {
    const {chat} = await startChat(1);

    await chat.typeText('Message', text);

    expect(chat.queryByRole('button', {name: 'Send'})).not.toBeOnTheScreen();
  });

  test('is sent once by a double tap', async () => {
    const {chat, ana} = await startChat(1);
    await chat.typeText('Message', 'Once');
    const sendButton = chat.getByRole('button', {name: 'Send'});

    await chat.runAction(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(await ana.listTexts()).toEqual(['Once']);
  });

  test('that is typed while the previous one is being stored stays in the input', async () => {
    const {chat} = await startChat(1);
    await chat.typeText('Message', 'First');

    await chat.runAction(() => {
      fireEvent.press(chat.getByRole('button', {name: 'Send'}));
      fireEvent.changeText(chat.getInput(), 'FirstSe');
    });

    expect(chat.getInput()).toHaveDisplayValue('Se');
  });

  test('stays in the input if sending fails', async () => {
    const {chat, ana} = await startChat(1);
    fillDisk(ana);

    await chat.sendText('Do not lose this');

    expect(chat.getByText(/storage is full/)).toBeOnTheScreen();
    expect(chat.getInput()).toHaveDisplayValue('Do not lose this');
  });
});

describe('stickers', () => {
  test('a sticker reaches the other member', async () => {
    const [senderChat, receiverChat] = await startTwoChats();

    await senderChat.pressButton('Stickers');
    await senderChat.pressButton('Coming to you');
    await senderChat.advanceTime(DELIVERY_TIME_MS);

    expect(receiverChat.getByText('Coming to you')).toBeOnTheScreen();
  });

  test.each([
    ['10 min', 'Wait 10 min'],
    ['Send without a time', 'Wait'],
  ])('the wait option "%s" arrives as "%s"', async (optionName, expectedLabel) => {
    const [senderChat, receiverChat] = await startTwoChats();
    await senderChat.pressButton('Stickers');

    await senderChat.pressButton('Wait');
    await senderChat.pressButton(optionName);
    await senderChat.advanceTime(DELIVERY_TIME_MS);

    expect(receiverChat.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("the rally point sticker also places a rally point at the sender's position", async () => {
    const {chat, ana, ben} = await startChat(2);
    ana.services.location.setPosition(HUT_POSITION);

    await chat.pressButton('Stickers');
    await chat.pressButton('Rally point');
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect((await ben.getPack()).places).toMatchObject([HUT_POSITION]);
  });

  test.each([
    ['denied', 0, /without a point on the map, because Ridgecall may not use your location/],
    [
      'granted',
      RALLY_POINT_FIX_TIMEOUT_MS,
      /without a point on the map, because your phone has not found your position/,
    ],
  ])('a missing rally point is explained, location %s', async (status, delayMs, notice) => {
    const {view} = await openTab('Chat', createPermissionOptions('location', status));
    await view.pressButton('Stickers');

    await view.pressButton('Rally point');
    await view.advanceTime(delayMs);

    expect(view.getByText(notice)).toBeOnTheScreen();
  });
});

test('a position from the attachment menu can be a reply', async () => {
  const {chat, ana, ben} = await startChat(2);
  ana.services.location.setPosition(HUT_POSITION);
  await ben.sendText('Where are you?');
  await chat.advanceTime(DELIVERY_TIME_MS);

  await chat.runMessageAction('Where are you?', 'Reply');
  await chat.pressButton('Attach');
  await chat.pressButton('My position');
  await chat.advanceTime(DELIVERY_TIME_MS);

  expect((await ben.listMessages()).at(-1)).toMatchObject({
    content: {type: 'position'},
    quote: {content: {text: 'Where are you?'}},
  });
});

describe('a notice replaces the composer', () => {
  test('when the other member of a direct thread has left', async () => {
    const {chat, ana, ben} = await startChat(2);
    await chat.runAction(() => openThread(ana, ben));

    await ben.messaging.leavePack({packId: ben.packId});
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByText(/^Ben has left the pack/)).toBeOnTheScreen();
    expect(chat.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('when the pack was full at the admission', async () => {
    const simulation = await createAppPack(2);
    const [, ben] = simulation.phones;
    updateRow(ben.services.database, 'members', {nodeId: ben.nodeId}, {status: 'refused'});
    await ben.restart();

    const chat = await renderChat(simulation, ben);

    expect(chat.getByText(/The pack was already full/)).toBeOnTheScreen();
    expect(chat.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('when the keys of the pack are missing', async () => {
    const simulation = await createAppPack(1);
    const [ana] = simulation.phones;
    await deletePackKeys(ana);

    const chat = await renderChat(simulation, ana);

    expect(chat.getByText(/cannot read the keys/)).toBeOnTheScreen();
    expect(chat.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

test('SOS in Morse says that it sounds no alarm', async () => {
  const {chat} = await startChat(1);
  await chat.pressButton('Attach');
  await chat.pressButton('Morse');
  await chat.pressButton('Type instead');

  await chat.typeText('Text to send as Morse', 'sos');

  expect(chat.getByText(/^Morse sounds no alarm/)).toBeOnTheScreen();
});
