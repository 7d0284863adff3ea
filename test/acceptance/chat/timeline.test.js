import {within} from '@testing-library/react-native';

import {restartApp} from '../../../src/redux/app';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../../src/timeUnits';
import {breakMethod} from '../../support/testStorage';
import {createAppPack} from '../commonSteps';
import {
  DELIVERY_TIME_MS,
  injectText,
  renderChat,
  renderChats,
  scrollToTop,
  startChat,
  startLongChat,
} from './chatSteps';

describe('timeline', () => {
  test('invites a commander who is alone to add a member', async () => {
    const {chat} = await startChat(1);

    await chat.pressButton('Add member');

    expect(chat.getByRole('heading', {name: 'Add member'})).toBeOnTheScreen();
  });

  test('separates days', async () => {
    const {chat, ana} = await startChat(1);
    await chat.sendText('Good night');

    ana.services.clock.shiftTime(DAY_MS);
    await chat.sendText('Good morning');
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByRole('heading', {name: 'Yesterday'})).toBeOnTheScreen();
    expect(chat.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  });

  test('names an earlier day whose heading is out of view', async () => {
    const {chat, ana} = await startLongChat(30);

    ana.services.clock.shiftTime(DAY_MS);
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByText('Yesterday')).not.toHaveProp('role', 'heading');
  });

  test('starts no new day for a sender whose clock is days behind', async () => {
    const {chat, simulation, ana, ben} = await startChat(2);
    const sentAt = simulation.clock.getTime() - 3 * DAY_MS;

    await chat.runAction(() => injectText(ana, ben, {msgId: 1, text: 'Slow clock', sentAt}));

    expect(chat.getByText('Slow clock')).toBeOnTheScreen();
    expect(within(chat.getByTestId('timeline')).getByRole('heading')).toHaveTextContent('Today');
  });

  test('names the sender once for a run of messages', async () => {
    const {chat, ben} = await startChat(2);

    await ben.sendText('At the lake');
    await ben.sendText('Taking a break');
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByText('Taking a break')).toBeOnTheScreen();
    expect(chat.getAllByText('Ben')).toHaveLength(1);
  });

  test('loads older messages at its top', async () => {
    const {chat} = await startLongChat(42);
    await scrollToTop(chat, 40);

    await scrollToTop(chat, 44);

    expect(chat.getByText('Text 1')).toBeOnTheScreen();
  });

  test('loads again after a failure', async () => {
    const simulation = await createAppPack(2);
    const [ana] = simulation.phones;
    const repairDatabase = breakMethod(ana.services.database, 'executeAsync');
    const chat = await renderChat(simulation, ana);

    repairDatabase();
    await chat.pressButton('Try again');

    expect(chat.getByText('You added Ben')).toBeOnTheScreen();
  });
});

describe('new messages', () => {
  const receiveLateText = async () => {
    const {chat, ana, cleo} = await startLongChat(60);
    const fields = {msgId: 1, text: 'Rockfall ahead', ageMs: HOUR_MS / 2, isRepair: true};
    await chat.runAction(() => injectText(ana, cleo, fields));
    return chat;
  };

  const receiveWhileHidden = async (chat, sender) => {
    await chat.pressTab('Pack');
    await sender.sendText('At the lake');
    await chat.advanceTime(DELIVERY_TIME_MS);
    await chat.pressTab('Chat');
  };

  test('get a marker if they arrived while the chat was hidden', async () => {
    const {chat, ben} = await startChat(2);

    await receiveWhileHidden(chat, ben);

    expect(chat.getByRole('heading', {name: 'New messages'})).toBeOnTheScreen();
    expect(chat.queryByLabelText('1 unread message')).not.toBeOnTheScreen();
  });

  test('lose their marker when the user replies', async () => {
    const {chat, ben} = await startChat(2);
    await receiveWhileHidden(chat, ben);

    await chat.sendText('See you there');

    expect(chat.queryByRole('heading', {name: 'New messages'})).not.toBeOnTheScreen();
  });

  test('get no marker and no notification while the chat is open', async () => {
    const {chat, ana, ben} = await startChat(2);

    await ben.sendText('At the lake');
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByText('At the lake')).toBeOnTheScreen();
    expect(chat.queryByText(/new message/i)).not.toBeOnTheScreen();
    expect(ana.services.notifications.listHistory()).toEqual([]);
  });

  test('are counted on the jump button and the tab while the user reads older ones', async () => {
    const {chat, cleo} = await startLongChat(30);
    await scrollToTop(chat, 32);

    await cleo.sendText('At the lake');
    await cleo.sendText('Taking a break');
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByRole('button', {name: 'Jump to the newest message'})).toBeOnTheScreen();
    expect(chat.getAllByLabelText('2 unread messages')).toHaveLength(2);
  });

  test('can be reached when they arrive late and sort before the loaded pages', async () => {
    const chat = await receiveLateText();

    await chat.pressButton('1 new message above');
    await chat.advanceTime(SECOND_MS);

    expect(chat.getByText('Rockfall ahead')).toBeOnTheScreen();
    expect(chat.getByText('Written 30 min ago')).toBeOnTheScreen();
  });

  test('above the visible part can be marked as read', async () => {
    const chat = await receiveLateText();

    await chat.pressButton('Mark as read');

    expect(chat.queryByText('1 new message above')).not.toBeOnTheScreen();
  });
});

describe('replies', () => {
  test('a reply shows its quote to a third member', async () => {
    const simulation = await createAppPack(3);
    const [ana, ben, cleo] = simulation.phones;
    const [anaChat, cleoChat] = await renderChats(simulation, [ana, cleo]);
    await ben.sendText('Which path?');
    await anaChat.advanceTime(DELIVERY_TIME_MS);

    await anaChat.runMessageAction('Which path?', 'Reply');
    await anaChat.sendText('The upper one');
    await anaChat.advanceTime(DELIVERY_TIME_MS);

    expect(cleoChat.getByRole('button', {name: 'Which path?'})).toHaveTextContent(/^Ben/);
  });

  test.each([
    ['sending', chat => chat.sendText('The upper one')],
    ['cancelling', chat => chat.pressButton('Cancel reply')],
  ])('the message after %s a reply has no quote', async (_, endReply) => {
    const {chat, ana} = await startChat(2);
    await chat.sendText('Which path?');
    await chat.runMessageAction('Which path?', 'Reply');

    await endReply(chat);
    await chat.sendText('Lunch at noon');

    expect((await ana.listMessages()).at(-1).quote).toBeNull();
  });

  test('a tap on a quote shows the original, also from an older page', async () => {
    const {chat, ana, ben, cleo} = await startLongChat(60);
    const reply = {msgId: 1, text: 'Agreed', replyNodeId: ben.nodeId, replyMsgId: 5};
    await chat.runAction(() => injectText(ana, cleo, reply));

    await chat.pressButton('Text 5');
    await chat.advanceTime(SECOND_MS);

    expect(chat.getByText('Text 6')).toBeOnTheScreen();
  });

  test('a quote is filled in when its original arrives', async () => {
    const {chat, ana, ben, cleo} = await startChat(3);
    const reply = {msgId: 1, text: 'The upper one', replyNodeId: ben.nodeId, replyMsgId: 1};
    await chat.runAction(() => injectText(ana, cleo, reply));
    expect(chat.getByText('This message has not reached you')).toBeOnTheScreen();

    await chat.runAction(() => injectText(ana, ben, {msgId: 1, text: 'Which path?'}));

    expect(chat.getByRole('button', {name: 'Which path?'})).toBeOnTheScreen();
  });
});

describe('consecutive system lines', () => {
  test('collapse to the newest', async () => {
    const {chat} = await startChat(4);

    expect(chat.getByText(/You added/)).toHaveTextContent('You added Dario');
  });

  test('can be expanded', async () => {
    const {chat} = await startChat(4);

    await chat.pressButton('2 earlier updates');

    expect(chat.getAllByText(/You added/)).toHaveLength(3);
  });
});

test('a text from yesterday that arrives today shows its age', async () => {
  const {chat, simulation, ana, ben} = await startChat(2);
  const sentAt = simulation.clock.getTime() - DAY_MS;

  await chat.runAction(() =>
    injectText(ana, ben, {msgId: 1, text: 'At the lake', sentAt, ageMs: DAY_MS}),
  );

  expect(chat.getByText('Written 1 day ago')).toBeOnTheScreen();
});

test('messages that were never in view are unread after a restart', async () => {
  const simulation = await createAppPack(2);
  const [ana, ben] = simulation.phones;
  for (let msgId = 1; msgId <= 20; msgId++) {
    await injectText(ana, ben, {msgId, text: `Text ${msgId}`});
  }
  await simulation.advanceTime(DELIVERY_TIME_MS);
  const chat = await renderChat(simulation, ana);
  await chat.advanceTime(SECOND_MS);

  await chat.runAction(() => ana.runtime.store.dispatch(restartApp()));

  const messages = await ana.listMessages();
  expect([messages[0].isUnread, messages.at(-1).isUnread]).toEqual([true, false]);
});
