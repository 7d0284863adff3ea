import {within} from '@testing-library/react-native';
import without from 'lodash/without';

import {Route} from '../../../src/navigation/routes';
import {MINUTE_MS} from '../../../src/timeUnits';
import {mockAndroidBackButton} from '../commonSteps';
import {OPEN_DEMO_LABEL, openDemo, pressControls} from './demoSteps';

// [route, a text of that screen, the controls that lead to it]
const SCREENS = [
  [Route.CHAT_TAB, '3 need a look', []],
  [Route.CHAT_TAB, /from Jonas.* not arrived/, ['Ridge', 'Dolomites']],
  [Route.CHAT_TAB, /Vera/, ['Ridge', 'Dolomites']],
  [Route.MAP_TAB, 'Share my position', ['Map']],
  [Route.PACK_TAB, 'Has not moved for 39 min', ['Pack']],
  [Route.PACK_TAB, 'Mara answered', ['Pack', 'Mara']],
  [Route.GEAR_CHECK, 'Alerts are off', ['Pack', 'Gear check']],
  [Route.SHARING_CHOICE, 'Only when I send it', ['Pack', /^Trip until/, 'My position']],
  [Route.PACK_TAB, 'A pack from the first version', ['Ridge', 'Dolomites', 'Pack']],
  [Route.SETTINGS_TAB, '27 of 36 s', ['Settings']],
  [Route.PAIRING, 'Choose your radio', ['Explore', 'Pair a radio']],
  [Route.RADIO, 'Forget this radio', ['Settings', 'RC01_4f2a']],
  [Route.PACKS, 'legacy', ['Ridge', 'All packs']],
  [Route.CREATE_PACK, 'Pack name', ['Ridge', 'Create pack']],
  [Route.JOIN_PACK, 'Show this to a commander', ['Explore', 'Join a pack']],
  [Route.JOIN_PACK, 'Scan the sample code', ['Explore', 'Join a pack', 'Scan the welcome']],
  [Route.ADD_MEMBER, 'Reject', ['Explore', 'Add a member', 'Scan the sample code']],
  [Route.WELCOME, 'Show this to Piet', ['Explore', 'Welcome a member']],
  [Route.DIRECT_THREAD, 'Which way at the fork?', ['Pack', 'Ilka', 'Message']],
  [Route.DIRECT_THREADS, 'Write to one person', ['Direct messages']],
  [Route.MESSAGE_SEARCH, /^Find texts/, ['Search messages']],
  [Route.OUTBOX, 'Sending now', ['Settings', 'Outbox']],
  [Route.OUTBOX, 'You left the pack', ['Settings', 'Outbox']],
  [Route.PHOTO_VIEWER, /day · \d+:\d+/, ['Pack', 'Ilka', 'Message', 'Open photo']],
  [Route.SEND_PHOTO, 'Your camera stays off in the demo', ['Attach', 'Camera']],
  [Route.SEND_PHOTO, /^Uses [\d.]+ s of sending time/, ['Attach', 'Gallery']],
  [Route.COMPASS, 'Straight ahead', ['Map', 'Hut', 'Open compass']],
  [Route.MAP_LIST, 'Members and places', ['Map', 'More map actions', 'Members and places']],
  [Route.NEW_PLACE, 'New place', ['Map', 'Add a place']],
  [Route.ROUTES, 'Triglav', ['Settings', 'Routes']],
  [Route.IMPORT, 'Keep on this phone', ['Settings', 'Routes', 'Import a GPX file']],
  [Route.EXPORT, 'Trip log', ['Map', 'More map actions', 'Export the trip']],
  [Route.OFFLINE_MAPS, 'Slovenia', ['Explore', 'Take maps along']],
  [Route.COUNTRY_SEARCH, 'Albania', ['Explore', 'Take maps along', 'Add a country']],
  [Route.SOS, 'Sending, attempt 1', ['Explore', 'When you call for help']],
  [Route.SOS, 'Jonas needs help', ['Explore', 'When someone needs help']],
  [Route.RESCUE_DETAILS, 'Read this to the rescue service', ['Map', 'Hut', 'Details for rescue']],
  [Route.SETTINGS, 'Delete all data', ['Ridge', 'All packs', /^Settings$/]],
  [Route.APPEARANCE, 'Daylight', ['Settings', 'Appearance']],
  [Route.LANGUAGE, 'Deutsch', ['Settings', 'Language']],
  [Route.MORSE_SPEED, 'Play sample', ['Settings', 'Morse speed']],
  [Route.ALERTS, 'Good to know', ['Settings', 'Alerts']],
  [Route.BAND, 'Check before you travel', ['Settings', '868 MHz band']],
  [Route.DISCLAIMER, 'Only your pack gets an SOS', ['Settings', 'Not an emergency service']],
  [Route.LICENCES, 'Credits', ['Settings', 'Open-source licences']],
];

test.each(SCREENS)('opens %s with "%s" and no notice', async (_, expectedText, controlNames) => {
  const {view} = await openDemo();

  await pressControls(view, ...controlNames);

  expect(view.getByText(expectedText)).toBeOnTheScreen();
  expect(view.getByRole('button', {name: 'Exit demo'})).toBeOnTheScreen();
  expect(view.queryByRole('alert')).toBeNull();
});

test('SCREENS has every route but Start, which the exit leads to, and the frame of the tabs', () => {
  const expectedRoutes = without(Object.values(Route), Route.START, Route.HOME);

  expect(new Set(SCREENS.map(([route]) => route))).toEqual(new Set(expectedRoutes));
});

test('marks a direct thread as read', async () => {
  const {view} = await openDemo();
  expect(view.getAllByLabelText('2 unread messages')).toHaveLength(2);

  await pressControls(view, 'Pack', 'Ilka', 'Message', 'Back');

  expect(view.queryByLabelText('2 unread messages')).toBeNull();
});

test('plays the sample voice note until the demo is closed', async () => {
  const {phone, view} = await openDemo('Pack', 'Teo', 'Message', 'Play voice note');
  expect(phone.services.audioPlayer.isPlaying()).toBe(true);

  await pressControls(view, 'Exit demo');

  expect(phone.services.audioPlayer.isPlaying()).toBe(false);
});

test('keeps the own position current on the map', async () => {
  const {view} = await openDemo('Map');

  await view.advanceTime(5 * MINUTE_MS);

  expect(view.getByTestId('map-terrain')).toBeOnTheScreen();
  expect(view.queryByText('Finding your position…')).toBeNull();
});

test('leaves the legacy pack to explore what only a commander can do', async () => {
  const {view} = await openDemo('Ridge', 'Dolomites');

  await pressControls(view, 'Explore', 'Add a member', 'Scan the sample code');

  expect(view.getByText('Add this person to Ridge?')).toBeOnTheScreen();
});

describe('a sample SOS', () => {
  test('counts its attempts below a banner that says it is not real', async () => {
    const {view} = await openDemo('Explore', 'When you call for help');

    await view.advanceTime(MINUTE_MS);

    expect(view.getByText('Sending, attempt 3')).toBeOnTheScreen();
    expect(view.getByText('Demo: not a real SOS')).toBeOnTheScreen();
  });

  test('can be shown on the map', async () => {
    const {view} = await openDemo('Explore', 'When someone needs help');

    await view.pressButton('Map');

    expect(within(view.getByTestId('map-terrain')).getByText(/^SOS · Jonas/)).toBeOnTheScreen();
  });

  test('leaves no red banner behind', async () => {
    const {view} = await openDemo('Map', 'Explore', 'When you call for help');

    await pressControls(view, 'Back');

    expect(view.queryByText('Your SOS in Ridge')).toBeNull();
    expect(view.getByText('Demo')).toBeOnTheScreen();
  });

  test('replaces the other sample SOS', async () => {
    const {view} = await openDemo('Explore', 'When you call for help');

    await pressControls(view, 'Explore', 'When someone needs help');

    expect(view.getByText('Jonas needs help')).toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['a sheet', ['Explore']],
    ['a stacked screen', ['Explore', 'Take maps along']],
  ])('closes %s and stays in the demo', async (_, controlNames) => {
    const pressBack = mockAndroidBackButton();
    const {view} = await openDemo(...controlNames);

    await view.runAction(pressBack);

    expect(view.queryByText(/More to explore|Offline maps/)).toBeNull();
    expect(view.getByText('Demo')).toBeOnTheScreen();
  });

  test('exits the demo from the chat', async () => {
    const pressBack = mockAndroidBackButton();
    const {view} = await openDemo();

    await view.runAction(pressBack);

    expect(view.getByRole('button', {name: OPEN_DEMO_LABEL})).toBeOnTheScreen();
  });
});
