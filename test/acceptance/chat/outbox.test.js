import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openThread} from '../../support/appPhone';
import {PHOTO_CONTENT} from '../../support/testContents';
import {setUsedBudget} from '../../support/testStorage';
import {createAppPack} from '../commonSteps';
import {DELIVERY_TIME_MS, renderChat, startChat} from './chatSteps';

const startChatWithRadioOff = async memberCount => {
  const context = await startChat(memberCount);
  await context.chat.runAction(() => context.ana.radio.setPower(false));
  return context;
};

const startChatWithoutBudget = async releaseInMs => {
  const simulation = await createAppPack(2);
  const [ana, ben] = simulation.phones;
  await setUsedBudget(ana, {releaseInMs: releaseInMs + DELIVERY_TIME_MS});
  await simulation.advanceTime(DELIVERY_TIME_MS);
  return {ben, chat: await renderChat(simulation, ana)};
};

const reconnectRadio = async (chat, phone) => {
  await chat.runAction(() => phone.radio.setPower(true));
  await chat.advanceTime(DELIVERY_TIME_MS);
};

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
    await chat.advanceTime(4 * SECOND_MS);

    expect(chat.getByText(/^Sending · [1-9]\d%$/)).toBeOnTheScreen();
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

  test('closes its cancel dialog when the radio reconnects and sends it', async () => {
    const {chat, ana} = await startChatWithRadioOff(2);
    await chat.sendText('Wrong turn');
    await chat.runMessageAction('Wrong turn', 'Cancel sending');

    await reconnectRadio(chat, ana);

    expect(chat.queryByText('Cancel this message?')).not.toBeOnTheScreen();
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
    const simulation = await createAppPack(2);
    const [ana, ben] = simulation.phones;
    ana.radio.setPower(false);
    await ana.sendText('For Ben', {to: ben});
    await simulation.formPack([ana], 'Glacier');
    const chat = await renderChat(simulation, ana);
    await chat.sendText('For everyone');

    await chat.pressText('Radio not connected');

    expect(chat.getByText('To Ben in Ridge')).toBeOnTheScreen();
    expect(chat.getByText('To Glacier')).toBeOnTheScreen();
    expect(chat.getAllByText('Waiting for your radio')).toHaveLength(2);
  });

  test('shows which photo is waiting', async () => {
    const {chat, ana} = await startChatWithRadioOff(2);
    await chat.runAction(() => ana.sendContent(PHOTO_CONTENT));

    await chat.pressText('Radio not connected');

    expect(chat.getByTestId('photo-thumbnail')).toBeOnTheScreen();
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
    await chat.advanceTime(4 * SECOND_MS);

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

describe('a repair that waits for sending time', () => {
  const WAIT_TEXT = /^Resending waits for sending time/;

  const sendAndExhaustBudget = async (content, {elapsedMs = 0} = {}) => {
    const simulation = await createAppPack(2);
    const [ana, ben] = simulation.phones;
    ben.radio.setPower(false);
    await ana.sendContent(content);
    await simulation.advanceTime(DELIVERY_TIME_MS);
    ana.services.clock.shiftTime(elapsedMs);
    await setUsedBudget(ana, {releaseInMs: HOUR_MS});
    return renderChat(simulation, ana);
  };

  test('is stated under a sent photo', async () => {
    const chat = await sendAndExhaustBudget(PHOTO_CONTENT);

    expect(chat.getByText(WAIT_TEXT)).toBeOnTheScreen();
  });

  test('is not promised for a photo that is three days old', async () => {
    const chat = await sendAndExhaustBudget(PHOTO_CONTENT, {elapsedMs: 3 * DAY_MS});

    expect(chat.getByText('0/1')).toBeOnTheScreen();
    expect(chat.queryByText(WAIT_TEXT)).not.toBeOnTheScreen();
  });

  test("does not put a photo's countdown in the delivery details of a text", async () => {
    const chat = await sendAndExhaustBudget({type: 'text', text: 'At the hut'});

    await chat.pressText('0/1');

    expect(chat.getByText('0 of 1 confirmed')).toBeOnTheScreen();
    expect(chat.queryByText(WAIT_TEXT)).not.toBeOnTheScreen();
  });
});
