import {within} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {PHOTO_CONTENT} from '../../support/testContents';
import {setUsedBudget} from '../../support/testStorage';
import {createChatWorld, DELIVERY_TIME_MS, renderChat, startChat} from './chatSteps';

const startChatWithRadioOff = async memberCount => {
  const context = await startChat(memberCount);
  await context.chat.runAction(() => context.ana.radio.setPower(false));
  return context;
};

const startChatWithoutBudget = async releaseInMs => {
  const world = await createChatWorld(2);
  const [ana, ben] = world.phones;
  await setUsedBudget(ana, {releaseInMs: releaseInMs + DELIVERY_TIME_MS});
  await world.advanceTime(DELIVERY_TIME_MS);
  return {ben, chat: await renderChat(world, ana)};
};

const reconnectRadio = async (chat, phone) => {
  await chat.runAction(() => phone.radio.setPower(true));
  await chat.advanceTime(DELIVERY_TIME_MS);
};

describe('delivery meter', () => {
  test('check 6: the meter goes from 0/3 to 3/3 as acks arrive', async () => {
    const {chat} = await startChat(4);
    await chat.sendText('Meet at the hut');
    expect(chat.getByText('0/3')).toBeOnTheScreen();

    await chat.advanceTime(10 * SECOND_MS);

    expect(chat.getByText('3/3')).toBeOnTheScreen();
  });

  test('stays at 0/3 for ten minutes without an ack, then counts a late one', async () => {
    const {chat, ben, cleo, dario} = await startChat(4);
    [ben, cleo, dario].forEach(phone => phone.radio.setInRange(false));
    await chat.sendText('Anyone there?');
    await chat.advanceTime(10 * MINUTE_MS);
    expect(chat.getByText('0/3')).toBeOnTheScreen();

    ben.radio.setInRange(true);
    await chat.advanceTime(20 * MINUTE_MS);

    expect(chat.getByText('1/3')).toBeOnTheScreen();
  });

  test('of a direct message counts only the recipient', async () => {
    const {chat, ana, ben} = await startChat(3);
    await chat.runAction(() => openThread(ana, ben));
    ben.radio.setInRange(false);

    await chat.sendText('Only for Ben');
    await chat.advanceTime(20 * MINUTE_MS);

    expect(chat.getAllByText('Only for Ben')).toHaveLength(1);
    expect(chat.getByText('0/1')).toBeOnTheScreen();
  });

  test('claims no delivery in a pack of one', async () => {
    const {chat} = await startChat(1);
    await chat.sendText('Testing');

    await chat.pressText('No recipients');

    expect(chat.getByText(/People who join later do not get earlier messages/)).toBeOnTheScreen();
  });

  test('re-renders only the bubble that an ack changes', async () => {
    const {chat} = await startChat(2);
    await chat.sendText('Already confirmed');
    await chat.advanceTime(DELIVERY_TIME_MS);
    await chat.sendText('Awaiting its ack');
    // React gives an element a new props object each time that its parent renders.
    const texts = ['You added Ben', 'Already confirmed', 'Awaiting its ack'];
    const previousProps = texts.map(text => chat.getByText(text).props);

    await chat.advanceTime(DELIVERY_TIME_MS);

    const rerenderedTexts = texts.filter(
      text => !previousProps.includes(chat.getByText(text).props),
    );
    expect(rerenderedTexts).toEqual(['Awaiting its ack']);
  });
});

describe('delivery details', () => {
  const sendWhileDarioIsAway = async () => {
    const {chat, dario} = await startChat(4);
    dario.radio.setInRange(false);
    await chat.sendText('Bridge is out');
    // The others repeat their acks in every periodic vector.
    await chat.advanceTime(HOUR_MS);
    return {chat, dario};
  };

  test('name who has not confirmed and when they were last heard', async () => {
    const {chat} = await sendWhileDarioIsAway();

    await chat.pressText('2/3');

    const unconfirmed = within(chat.getByLabelText('Not confirmed yet'));
    expect(unconfirmed.getByText('Dario')).toBeOnTheScreen();
    expect(unconfirmed.getByText('Not heard for 1 hour')).toBeOnTheScreen();
  });

  test('name who has the message and since when', async () => {
    const {chat} = await sendWhileDarioIsAway();

    await chat.runMessageAction('Bridge is out', 'Delivery details');

    expect(chat.getByLabelText('Has the message')).toHaveTextContent(
      /BenConfirmed at \d\d:\d\d.*CleoConfirmed at \d\d:\d\d/,
    );
  });

  test('update while they are open', async () => {
    const {chat, dario} = await sendWhileDarioIsAway();
    await chat.pressText('2/3');

    dario.radio.setInRange(true);
    await chat.advanceTime(30 * MINUTE_MS);

    expect(chat.getByText('3 of 3 confirmed')).toBeOnTheScreen();
    expect(chat.getByLabelText('Has the message')).toHaveTextContent(/Dario/);
  });
});

describe('a queued message', () => {
  test('check 12: waits under the banner while the radio is off, and is sent on reconnect', async () => {
    const {chat, ana, ben} = await startChatWithRadioOff(2);
    await chat.sendText('Waiting at the fork');
    await chat.advanceTime(DELIVERY_TIME_MS);
    expect(chat.getByText('Queued')).toBeOnTheScreen();
    expect(chat.getByText('Radio not connected')).toBeOnTheScreen();

    await reconnectRadio(chat, ana);

    expect(chat.queryByText('Radio not connected')).not.toBeOnTheScreen();
    expect(chat.getByText('1/1')).toBeOnTheScreen();
    expect(await ben.listTexts()).toEqual(['Waiting at the fork']);
  });

  test('counts down the four minutes of an exhausted budget', async () => {
    const {chat} = await startChatWithoutBudget(4 * MINUTE_MS);
    await chat.sendText('On the ridge');
    expect(chat.getByText('Queued · sends in 4:00')).toBeOnTheScreen();

    await chat.advanceTime(90 * SECOND_MS);

    expect(chat.getByText('Queued · sends in 2:30')).toBeOnTheScreen();
  });

  test('is sent once when the countdown ends', async () => {
    const {chat, ben} = await startChatWithoutBudget(4 * MINUTE_MS);
    await chat.sendText('On the ridge');

    await chat.advanceTime(4 * MINUTE_MS + DELIVERY_TIME_MS);

    expect(chat.getByText('1/1')).toBeOnTheScreen();
    expect(await ben.listTexts()).toEqual(['On the ridge']);
  });

  test('shows its progress while its fragments go out', async () => {
    const {chat, ana} = await startChat(2);

    await chat.runAction(() => ana.sendContent(PHOTO_CONTENT));
    await chat.advanceTime(10 * SECOND_MS);

    expect(chat.getByText(/^Sending · [1-9]0%$/)).toBeOnTheScreen();
  });

  test('is never sent once it is cancelled', async () => {
    const {chat, ana, ben} = await startChatWithRadioOff(2);
    await chat.sendText('Wrong turn');

    await chat.runMessageAction('Wrong turn', 'Cancel sending');
    await chat.pressButton('Cancel sending');
    await reconnectRadio(chat, ana);

    expect(chat.queryByText('Wrong turn')).not.toBeOnTheScreen();
    expect(await ben.listTexts()).toEqual([]);
  });

  test('says so if it went out before the cancellation was confirmed', async () => {
    const {chat, ana} = await startChatWithRadioOff(2);
    await chat.sendText('Wrong turn');
    await chat.runMessageAction('Wrong turn', 'Cancel sending');

    await reconnectRadio(chat, ana);
    await chat.pressButton('Cancel sending');

    expect(chat.getByText(/can no longer be cancelled/)).toBeOnTheScreen();
  });

  test('cannot be replied to', async () => {
    const {chat} = await startChatWithRadioOff(2);
    await chat.sendText('Not out yet');

    await chat.longPressText('Not out yet');

    expect(chat.getByRole('button', {name: 'Copy'})).toBeOnTheScreen();
    expect(chat.queryByRole('button', {name: 'Reply'})).not.toBeOnTheScreen();
  });

  test('fails with its cause when its recipient leaves', async () => {
    const {chat, ana, ben} = await startChatWithRadioOff(2);
    await chat.runAction(() => openThread(ana, ben));
    await chat.sendText('Still there?');

    await chat.runAction(() => ana.changeMember('markLeft', ben));

    expect(chat.getByText('Not sent: this member has left')).toBeOnTheScreen();
  });

  test('fails with its cause when it is an SOS that was cancelled', async () => {
    const {chat, ana} = await startChatWithRadioOff(2);

    await chat.runAction(() => ana.startSos().then(ana.endSos));

    expect(chat.getByText('Not sent: you cancelled it first')).toBeOnTheScreen();
  });
});

describe('outbox', () => {
  test('lists the waiting messages of every pack with their destinations', async () => {
    const world = await createChatWorld(2);
    const [ana, ben] = world.phones;
    ana.radio.setPower(false);
    await ana.sendText('For Ben', {to: ben});
    await world.formPack([ana], 'Glacier');
    const chat = await renderChat(world, ana);
    await chat.sendText('For everyone');

    await chat.pressText('Radio not connected');

    expect(chat.getByText('To Ben in Ridge')).toBeOnTheScreen();
    expect(chat.getByText('To Glacier')).toBeOnTheScreen();
    expect(chat.getAllByText('Waiting for your radio')).toHaveLength(2);
  });

  test('counts down an exhausted budget', async () => {
    const {chat} = await startChatWithoutBudget(4 * MINUTE_MS);
    await chat.sendText('On the ridge');

    await chat.runMessageAction('On the ridge', 'Show in outbox');
    await chat.advanceTime(MINUTE_MS);

    expect(chat.getByText('Waiting for sending time · 3:00')).toBeOnTheScreen();
  });

  test('is empty after its only message is cancelled', async () => {
    const {chat} = await startChatWithRadioOff(2);
    await chat.sendText('Wrong turn');
    await chat.runMessageAction('Wrong turn', 'Show in outbox');

    await chat.pressButton('Cancel sending');
    await chat.pressButton('Cancel sending');

    expect(chat.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('offers no cancellation for a message that has started sending', async () => {
    const {chat, ana} = await startChat(2);
    await chat.runAction(() => ana.sendContent(PHOTO_CONTENT));
    await chat.advanceTime(10 * SECOND_MS);

    await chat.runMessageAction(/^Sending · /, 'Show in outbox');

    expect(chat.getByText('Sending now')).toBeOnTheScreen();
    expect(chat.queryByRole('button', {name: 'Cancel sending'})).not.toBeOnTheScreen();
  });

  test('leads to the radio when the radio is the reason', async () => {
    const {chat} = await startChatWithRadioOff(2);
    await chat.sendText('Waiting at the fork');
    await chat.runMessageAction('Waiting at the fork', 'Show in outbox');

    await chat.pressButton('Check radio');

    expect(chat.getByRole('heading', {name: 'Radio'})).toBeOnTheScreen();
  });
});
