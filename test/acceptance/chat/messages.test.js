import {fireEvent, within} from '@testing-library/react-native';

import {MessageKind} from '../../../src/protocol/messageKinds';
import {APP_PHONE, openThread} from '../../support/appPhone';
import {injectMessage} from '../../support/testFrames';
import {createTestWorld} from '../../support/testWorld';
import {createAppPack} from '../commonSteps';
import {DELIVERY_TIME_MS, renderChat, renderChats, startChat} from './chatSteps';

describe('a direct message', () => {
  const sendFromAnaToBen = async () => {
    const simulation = await createAppPack(3);
    const [anaChat, benChat, cleoChat] = await renderChats(simulation, simulation.phones);
    const [ana, ben, cleo] = simulation.phones;
    await anaChat.runAction(() => openThread(ana, ben));
    await anaChat.sendText('Is your knee OK?');
    await anaChat.advanceTime(DELIVERY_TIME_MS);
    return {ana, ben, cleo, benChat, cleoChat};
  };

  test("shows as unread on the recipient's Chat tab", async () => {
    const {benChat} = await sendFromAnaToBen();

    const chatTab = within(benChat.getByRole('tab', {name: 'Chat'}));

    expect(chatTab.getByLabelText('1 unread message')).toBeOnTheScreen();
    expect(benChat.queryByText('Is your knee OK?')).not.toBeOnTheScreen();
  });

  test("is read in the sender's thread", async () => {
    const {ana, ben, benChat} = await sendFromAnaToBen();

    await benChat.runAction(() => openThread(ben, ana));
    expect(benChat.getByText('Is your knee OK?')).toBeOnTheScreen();
    await benChat.pressButton('Back');

    expect(benChat.queryByLabelText('1 unread message')).not.toBeOnTheScreen();
  });

  test("leaves no trace on a third member's screens", async () => {
    const {ana, ben, cleo, cleoChat} = await sendFromAnaToBen();

    expect(cleoChat.getByText('No messages yet')).toBeOnTheScreen();
    expect(cleoChat.queryByLabelText(/unread/)).not.toBeOnTheScreen();
    expect(cleo.services.notifications.listHistory()).toEqual([]);
    for (const peer of [ana, ben]) {
      await cleoChat.runAction(() => openThread(cleo, peer));
      expect(cleoChat.getByText('Only you two can read this')).toBeOnTheScreen();
    }
  });
});

test('an open thread and its sheet close without a failure when the pack is left', async () => {
  const simulation = await createAppPack(2);
  const [ana, ben] = simulation.phones;
  const chat = await renderChat(simulation, ben, ana);
  await chat.sendText('Heading home');
  await chat.typeText('Message', 'Unsaved draft');
  await chat.pressText('0/1');

  await chat.runAction(() => ben.messaging.leavePack({packId: ben.packId}));

  expect(chat.queryByText('Delivery details')).not.toBeOnTheScreen();
  expect(chat.queryByRole('alert')).not.toBeOnTheScreen();
  expect(chat.getByRole('button', {name: 'Create pack'})).toBeOnTheScreen();
});

describe('a bubble', () => {
  test.each([
    ['Unknown sticker', MessageKind.STICKER, [200, 0, 0, 0]],
    ['This message could not be read', MessageKind.TEXT, [0xff]],
    ['Update Ridgecall to see this message', 99, [1]],
  ])('says "%s" for a body that it cannot show', async (expectedText, kind, bytes) => {
    const {chat, ana, ben} = await startChat(2);
    const fields = {senderNodeId: ben.nodeId, msgId: 1, kind, body: Uint8Array.from(bytes)};

    await chat.runAction(() => injectMessage(ana, fields));

    expect(chat.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names a sender without an admission as unknown', async () => {
    const {chat, ana} = await startChat(1);
    const fields = {senderNodeId: 7, msgId: 1, content: {type: 'text', text: 'Hello'}};

    await chat.runAction(() => injectMessage(ana, fields));

    expect(chat.getByText('Unknown member')).toBeOnTheScreen();
  });

  test('marks a sender who has left', async () => {
    const {chat, ana, ben} = await startChat(2);
    await ben.sendText('Heading home');
    await chat.advanceTime(DELIVERY_TIME_MS);

    await chat.runAction(() => ana.changeMember('markLeft', ben));

    expect(chat.getByText('Former member')).toBeOnTheScreen();
  });

  test('copies its text', async () => {
    const {chat, ana} = await startChat(1);
    await chat.sendText('Gate code 4711');

    await chat.runMessageAction('Gate code 4711', 'Copy');

    expect(ana.services.clipboard.getCopiedText()).toBe('Gate code 4711');
  });

  test('offers its options as a screen reader action', async () => {
    const {chat} = await startChat(2);
    await chat.sendText('Which path?');
    const meterButton = chat.getByRole('button', {name: '0 of 1 confirmed'});

    await chat.runAction(() =>
      fireEvent(meterButton, 'accessibilityAction', {nativeEvent: {actionName: 'longpress'}}),
    );

    expect(chat.getByRole('button', {name: 'Reply'})).toBeOnTheScreen();
  });
});

describe("a system line on Cleo's phone", () => {
  const leavePack = (phone, successor) =>
    phone.messaging.leavePack({packId: phone.packId, successorNodeId: successor?.nodeId});

  const promoteBenAndDemote = async ([ana, ben], demotedPhone) => {
    await ana.changeMember('promote', ben);
    await ana.changeMember('demote', demotedPhone);
  };

  test.each([
    ['Ana made Ben a commander', ([ana, ben]) => ana.changeMember('promote', ben)],
    ['Ana made you a commander', ([ana, , cleo]) => ana.changeMember('promote', cleo)],
    ['Ana made Ben a member again', phones => promoteBenAndDemote(phones, phones[1])],
    ['Ana stepped down as commander', phones => promoteBenAndDemote(phones, phones[0])],
    ['Ana removed Ben from the pack', ([ana, ben]) => ana.changeMember('markLeft', ben)],
    ['Ben left the pack', ([, ben]) => leavePack(ben)],
    ['Ana left the pack and made Ben a commander', ([ana, ben]) => leavePack(ana, ben)],
  ])('says "%s"', async (expectedText, changeRoster) => {
    const simulation = await createAppPack(3);
    const chat = await renderChat(simulation, simulation.phones[2]);

    await changeRoster(simulation.phones);
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says who confirmed an SOS and that it has ended', async () => {
    const simulation = await createAppPack(3);
    const [ana, ben, cleo] = simulation.phones;
    await ana.startSos();
    await simulation.advanceTime(DELIVERY_TIME_MS);
    const [sos] = await ben.messaging.listSosEvents();
    await ben.messaging.confirmSos(sos.localId);
    await simulation.advanceTime(DELIVERY_TIME_MS);
    await ana.endSos();
    await simulation.advanceTime(DELIVERY_TIME_MS);

    const chat = await renderChat(simulation, cleo);

    expect(chat.getByText('Ben confirmed the SOS from Ana')).toBeOnTheScreen();
    expect(chat.getByText('Ana ended the SOS')).toBeOnTheScreen();
  });
});

describe("users' text stays text", () => {
  const SPECIAL_TEXTS = [
    `'");--`,
    '{{x}}',
    '{{target}}',
    '$t(tabs.map)',
    '$& $1',
    '\u200fab\u200f',
  ];

  test.each([...SPECIAL_TEXTS, 'a\u0000b'])('in the message %j and its quote', async text => {
    const simulation = await createAppPack(2);
    const [senderChat, receiverChat] = await renderChats(simulation, simulation.phones);

    await senderChat.sendText(text);
    await senderChat.advanceTime(DELIVERY_TIME_MS);
    await receiverChat.runMessageAction(text, 'Reply');

    expect(receiverChat.getAllByText(text)).toHaveLength(2);
  });

  test.each(SPECIAL_TEXTS)('in the callsign %j', async callsign => {
    const simulation = createTestWorld();
    await simulation.addPhone({callsign});
    const ben = await simulation.addPhone({type: APP_PHONE});
    await simulation.addPhone();
    await simulation.formPack(simulation.phones);

    const chat = await renderChat(simulation, ben);

    expect(chat.getByText(`${callsign} added Cleo`)).toBeOnTheScreen();
  });
});
