import {MINUTE_MS} from '../../src/timeUnits';
import {openThread} from '../support/appPhone';
import {DELIVERY_TIME_MS, startChat} from './chat/chatSteps';
import {mockAndroidBackButton, runAccessibilityAction} from './commonSteps';
import {NORTH_POSITION, openMap} from './map/mapSteps';

const receiveSos = async (chat, sender) => {
  await chat.runAction(sender.startSos);
  await chat.advanceTime(DELIVERY_TIME_MS);
};

const openMorseMode = async chat => {
  await chat.pressButton('Attach');
  await chat.pressButton('Morse');
};

const setForeground = (view, phone, isForeground) =>
  view.runAction(() => phone.services.appState.setForeground(isForeground));

afterEach(() => jest.restoreAllMocks());

describe('modals', () => {
  test('a sheet hides the screen behind it from screen readers', async () => {
    const {chat} = await startChat(1);

    await chat.pressButton('Stickers');

    expect(chat.queryByRole('button', {name: 'Attach'})).not.toBeOnTheScreen();
  });

  test('a sheet does not cover the screen of a confirmed SOS', async () => {
    const {chat, ben} = await startChat(2);
    await chat.pressButton('Stickers');
    await receiveSos(chat, ben);

    await chat.pressButton(/^Confirm/);

    expect(chat.queryByRole('button', {name: 'Coming to you'})).not.toBeOnTheScreen();
  });

  test('a dialog does not cover the screen of a confirmed SOS', async () => {
    const {chat, ben} = await startChat(2);
    await chat.pressTab('Settings');
    await chat.pressButton('Delete all data');
    await receiveSos(chat, ben);

    await chat.pressButton(/^Confirm/);

    expect(chat.queryByRole('button', {name: 'Cancel'})).not.toBeOnTheScreen();
  });
});

describe('a pressed notification of the thread that is already open', () => {
  test.each([
    ['the pack chat', false],
    ['a direct thread', true],
  ])('keeps marking new messages in %s as read', async (_, isDirect) => {
    const {chat, ana, ben} = await startChat(2);
    const pressNotification = () => openThread(ana, isDirect ? ben : null);
    await chat.runAction(pressNotification);

    await chat.runAction(pressNotification);
    await ben.sendText('At the hut', {to: isDirect ? ana : null});
    await chat.advanceTime(DELIVERY_TIME_MS);

    expect(chat.getByText('At the hut')).toBeOnTheScreen();
    expect((await ana.getPack()).unreadCountByThreadId).toEqual({});
  });

  test('keeps the composer in Morse mode', async () => {
    const {chat, ana} = await startChat(1);
    await openMorseMode(chat);

    await chat.runAction(() => openThread(ana));

    expect(chat.getByLabelText('Morse key')).toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  test('leaves Morse mode', async () => {
    const pressBack = mockAndroidBackButton();
    const {chat} = await startChat(1);
    await openMorseMode(chat);

    await chat.runAction(pressBack);

    expect(chat.getInput()).toBeOnTheScreen();
  });

  test('does not act on a tab that is not focused', async () => {
    const pressBack = mockAndroidBackButton();
    const {chat} = await startChat(1);
    await openMorseMode(chat);
    await chat.pressTab('Pack');

    await chat.runAction(pressBack);

    expect(chat.getByLabelText('Morse key')).toBeOnTheScreen();
  });
});

test('opening another tab discards a recording that a screen reader started', async () => {
  const {chat, ana} = await startChat(1);
  await runAccessibilityAction(chat, 'Hold to talk', 'activate');

  await chat.pressTab('Pack');
  await chat.advanceTime(DELIVERY_TIME_MS);

  expect(await ana.listMessages()).toEqual([]);
});

describe('in the background', () => {
  test('the map does not poll the location setting', async () => {
    const {view, ana, location} = await openMap({position: null});
    await setForeground(view, ana, false);
    const readSetting = jest.spyOn(location, 'isLocationEnabled');

    await view.advanceTime(MINUTE_MS);

    // The gear check reads it once a minute, with the radio's telemetry.
    expect(readSetting).toHaveBeenCalledTimes(1);
  });

  test('the age of a position keeps counting', async () => {
    const {view, ana, ben, receivePosition} = await openMap();
    await receivePosition(ben, NORTH_POSITION);
    await setForeground(view, ana, false);

    await view.advanceTime(5 * MINUTE_MS);
    await setForeground(view, ana, true);

    expect(view.getByText(/^5 min ago/)).toBeOnTheScreen();
  });
});
