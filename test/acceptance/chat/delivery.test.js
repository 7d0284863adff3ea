import {within} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {DELIVERY_TIME_MS, startChat} from './chatSteps';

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

  test('explains a message whose recipients have all left', async () => {
    const {chat, ana, ben} = await startChat(2);
    await chat.sendText('Testing');
    await chat.runAction(() => ana.changeMember('markLeft', ben));

    await chat.pressText('No recipients');

    expect(
      chat.getByText(/Nobody who was meant to get this .* is in the pack now/),
    ).toBeOnTheScreen();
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
