import {hexToBytes} from '@noble/hashes/utils.js';

import {encodeJoinCard} from '../../src/protocol/joinCard';
import {DAY_MS, MINUTE_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {
  openCardScanner,
  openJoinCard,
  readQrCode,
  renderPackTab,
} from '../support/membershipScreens';
import {renderPhones} from '../support/renderPhones';
import {createTestPack} from '../support/testWorld';
import {createAppPack} from './commonSteps';

// Two public keys with the same nodeId, found by a birthday search.
const COLLIDING_PUBLIC_KEYS = [
  '868ed4b96570a2c73836ebf5a3b15b386c0b4c92433ff6add3521eed9452b6c6',
  '5ac4a584cc2167fff56ed8eca41465b47e2f3af450bf3d440bcd33c5773aa75c',
].map(hexToBytes);

const formatTime = time => new Date(time).toTimeString().slice(0, 5);

const renderAddMember = async ({memberCount = 1} = {}) => {
  const simulation = await createAppPack(1);
  const [ana] = simulation.phones;
  await simulation.fillPack(ana, memberCount);
  const view = await renderPackTab(simulation);
  await view.pressButton('Add member');
  return {simulation, ana, view};
};

const acceptCard = async (view, cardText) => {
  await view.scanCode(cardText);
  await view.pressButton('Accept');
};

test('check 5: a pack of 64 blocks the next joiner before the camera opens', async () => {
  const {simulation, view} = await renderAddMember({memberCount: 63});
  await acceptCard(view, simulation.createCardText('Ben'));

  await view.pressButton('Add another member');

  expect(view.getByText(/pack is full/)).toBeOnTheScreen();
  expect(view.queryByTestId('qr-scanner')).toBeNull();
});

test('adds nobody when the card is rejected', async () => {
  const {simulation, view} = await renderAddMember();
  await view.scanCode(simulation.createCardText('Ben'));
  expect(view.getByText('Ben')).toBeOnTheScreen();

  await view.pressButton('Reject');

  expect(view.getByText('Members · 1 of 64')).toBeOnTheScreen();
});

test.each([
  ['foreign', () => 'WIFI:S:Hut;;', /^This is not a Ridgecall code/],
  ['truncated', cardText => cardText.slice(0, -8), /^This code is incomplete/],
  ['expired', cardText => cardText, /^This card has expired/],
])('explains a code that is %s and keeps scanning', async (_, alterText, expectedMessage) => {
  const {simulation, view} = await renderAddMember();
  const oldCardText = simulation.createCardText('Ben');
  await view.advanceTime(10 * MINUTE_MS);

  await view.scanCode(alterText(oldCardText));

  expect(view.getByText(expectedMessage)).toBeOnTheScreen();
  await view.scanCode(simulation.createCardText('Ben'));
  expect(view.getByRole('button', {name: 'Accept'})).toBeOnTheScreen();
});

test("shows both phones' times for an expired card", async () => {
  const {simulation, view} = await renderAddMember();
  const cardText = simulation.createCardText('Ben');
  const expiryTime = formatTime(simulation.clock.getTime() + 10 * MINUTE_MS);
  await view.advanceTime(14 * MINUTE_MS);

  await view.scanCode(cardText);

  const ownTime = formatTime(simulation.clock.getTime());
  expect(view.getByText(new RegExp(`at ${expiryTime} .* says ${ownTime}`))).toBeOnTheScreen();
});

test('adds the day to the expiry time when a clock is a day off', async () => {
  const {simulation, ana, view} = await renderAddMember();
  ana.services.clock.shiftTime(DAY_MS);

  await view.scanCode(simulation.createCardText('Ben'));

  expect(view.getByText(/ran out at Yesterday, /)).toBeOnTheScreen();
});

test.each([
  ['outer spaces', '  Zoë '],
  ['another letter case', 'ZOË'],
  ['decomposed Unicode', 'Zoe\u0308'],
])('recognizes a taken callsign that is typed with %s', async (_, typedCallsign) => {
  const simulation = await createTestPack({memberCount: 1, type: APP_PHONE, callsign: 'Zoë'});
  await simulation.addPhone({type: APP_PHONE});
  const [commanderView, joinerView] = await renderPhones(simulation, simulation.phones);
  await openJoinCard(joinerView, typedCallsign);
  await openCardScanner(commanderView);

  await commanderView.scanCode(readQrCode(joinerView));

  expect(commanderView.getByText(/is already called Zoë$/)).toBeOnTheScreen();
  expect(commanderView.getByText(/remove the old entry/)).toBeOnTheScreen();
});

test("asks for a new card when its nodeId equals a member's", async () => {
  const {simulation, view} = await renderAddMember();
  const expiresAt = simulation.clock.getTime() + MINUTE_MS;
  const [firstKey, secondKey] = COLLIDING_PUBLIC_KEYS;
  await acceptCard(view, encodeJoinCard({publicKey: firstKey, callsign: 'Ben', expiresAt}));
  await view.pressButton('Add another member');

  await view.scanCode(encodeJoinCard({publicKey: secondKey, callsign: 'Cleo', expiresAt}));

  expect(view.getByText(/same number as a member. Ask Cleo to make a new card/)).toBeOnTheScreen();
});

test('shows the same welcome at once for a card that is already admitted', async () => {
  const {simulation, view} = await renderAddMember();
  const cardText = simulation.createCardText('Ben');
  await acceptCard(view, cardText);
  const welcomeText = readQrCode(view);
  await view.pressButton('Add another member');

  await view.scanCode(cardText);

  expect(readQrCode(view)).toBe(welcomeText);
});

test('shows the same welcome again from the member list', async () => {
  const {simulation, view} = await renderAddMember();
  await acceptCard(view, simulation.createCardText('Ben'));
  const welcomeText = readQrCode(view);
  await view.pressButton('Done');

  await view.pressButton(/^Ben/);
  await view.pressButton('Show welcome');

  expect(readQrCode(view)).toBe(welcomeText);
});
