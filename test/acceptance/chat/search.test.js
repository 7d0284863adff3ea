import {SECOND_MS} from '../../../src/timeUnits';
import {breakMethod} from '../../support/testStorage';
import {DELIVERY_TIME_MS, startChat, startLongChat} from './chatSteps';

const searchFor = async (chat, query) => {
  await chat.pressButton('Search messages');
  await chat.typeText('Words to find', query);
  await chat.advanceTime(SECOND_MS);
};

describe('search', () => {
  test('jumps to a result on an older page', async () => {
    const {chat} = await startLongChat(70);
    await searchFor(chat, 'text 12');

    await chat.pressButton(/Text 12/);

    expect(chat.getByText('Text 13')).toBeOnTheScreen();
  });

  test('opens the direct thread of a result', async () => {
    const {chat, ana, ben} = await startChat(2);
    await ben.sendText('My knee hurts', {to: ana});
    await chat.advanceTime(DELIVERY_TIME_MS);
    await searchFor(chat, 'knee');

    await chat.pressButton(/Ben to you/);

    expect(chat.getByRole('heading', {name: 'Ben'})).toBeOnTheScreen();
  });

  test('starts without the query of another pack', async () => {
    const {chat, ana} = await startChat(2);
    await searchFor(chat, 'knee');
    await chat.pressButton('Back');
    await chat.runAction(() => ana.messaging.createPack({name: 'Glacier', callsign: 'Ana'}));

    await chat.pressButton('Search messages');

    expect(chat.getByLabelText('Words to find')).toHaveDisplayValue('');
  });

  test('has its results again after a jump', async () => {
    const {chat} = await startLongChat(20);
    await searchFor(chat, 'text 12');
    await chat.pressButton(/Text 12/);

    await chat.pressButton('Search messages');
    await chat.advanceTime(SECOND_MS);

    expect(chat.getByRole('button', {name: /Text 12/})).toBeOnTheScreen();
  });

  test('can be repeated after a failure', async () => {
    const {chat, ana} = await startLongChat(1);
    const repairDatabase = breakMethod(ana.services.database, 'executeAsync');
    await searchFor(chat, 'text');
    repairDatabase();

    await chat.pressButton('Try again');

    expect(chat.getByRole('button', {name: /Text 1/})).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    const {chat} = await startChat(1);

    await searchFor(chat, 'glacier');

    expect(chat.getByText('No message found')).toBeOnTheScreen();
  });

  test('a message sent after a jump far back is shown', async () => {
    const {chat} = await startLongChat(110);
    await searchFor(chat, 'text 12');
    await chat.pressButton(/Text 12/);

    await chat.sendText('Found it');

    expect(chat.getByText('Found it')).toBeOnTheScreen();
  });
});

describe('the Chat tab', () => {
  const receiveDirectText = async () => {
    const {chat, ana, ben} = await startChat(2);
    await ben.sendText('My knee hurts', {to: ana});
    await chat.advanceTime(DELIVERY_TIME_MS);
    return chat;
  };

  test('counts unread direct messages', async () => {
    const chat = await receiveDirectText();

    // One badge is in the header and one on the tab.
    expect(chat.getAllByLabelText('1 unread message')).toHaveLength(2);
  });

  test('leads to a direct thread, which names its pack', async () => {
    const chat = await receiveDirectText();

    await chat.pressButton(/Direct messages/);
    await chat.pressButton(/My knee hurts/);

    expect(chat.getByRole('heading', {name: 'Ben'})).toBeOnTheScreen();
    expect(chat.getByText(/^Ridge · Heard/)).toBeOnTheScreen();
  });
});

describe('the list of direct threads', () => {
  test('marks a message that has not gone out', async () => {
    const {chat, ana, ben} = await startChat(2);
    await chat.runAction(() => ana.radio.setPower(false));
    await chat.runAction(() => ana.sendText('Wait for me', {to: ben}));

    await chat.pressButton('Direct messages');

    expect(chat.getByRole('button', {name: /Wait for me/})).toHaveTextContent(/Queued/);
  });

  test('finds a member of a large pack by callsign', async () => {
    const {chat, simulation, ana} = await startChat(1);
    await chat.runAction(() => simulation.fillPack(ana, 13));
    await chat.pressButton('Direct messages');

    await chat.typeText('Search members', 'hiker 13');

    expect(chat.getByRole('button', {name: /Hiker/})).toHaveTextContent(/Hiker 13/);
  });
});
