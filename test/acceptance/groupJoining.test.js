import {SILENCE_THRESHOLD_MS} from '../../src/protocol/limits';
import {SECOND_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {
  chooseTripSharing,
  openCardScanner,
  openJoinCard,
  readQrCode,
  renderPackTab,
} from '../support/membershipScreens';
import {renderPhones} from '../support/renderPhones';
import {createTestWorld} from '../support/testWorld';
import {createAppPack} from './commonSteps';

const FIRST_RUN_PHONE = {
  type: APP_PHONE,
  isPaired: false,
  prepareServices: ({permissions}) =>
    ['bluetooth', 'notifications', 'location', 'camera'].forEach(permissions.grantOnRequest),
};

/** Ben goes from a first run with a prepared radio to his card, and Ana accepts it. */
const acceptNewUser = async () => {
  const pack = await createAppPack(1);
  const ben = await pack.addPhone(FIRST_RUN_PHONE);
  const [anaView, benView] = await renderPhones(pack, pack.phones);
  await openCardScanner(anaView);

  await benView.pressButton('Join pack');
  await benView.pressButton(/a100/);
  await benView.pressButton('Use it as my radio');
  await benView.advanceTime(0);
  await benView.typeText('Your callsign', 'Ben');
  await benView.pressButton('Show my card');
  await anaView.scanCode(readQrCode(benView));
  await anaView.pressButton('Accept');
  return {ben, anaView, benView};
};

test('a new user joins from the card, with no tap for the welcome', async () => {
  const {ben, anaView, benView} = await acceptNewUser();

  await benView.scanCode(readQrCode(anaView));

  expect(await ben.messaging.listPacks()).toMatchObject([{name: 'Ridge'}]);
});

test('the commander is back at the scanner once the joiner is heard, and sees who is in', async () => {
  const {anaView, benView} = await acceptNewUser();

  await benView.scanCode(readQrCode(anaView));
  await anaView.advanceTime(10 * SECOND_MS);

  expect(anaView.getByTestId('qr-scanner')).toBeOnTheScreen();
  expect(anaView.getByLabelText('Ben is in the pack and on the radio')).toBeOnTheScreen();
});

test('the card says that a welcome is for another phone', async () => {
  const pack = await createAppPack(1);
  const {ana} = pack;
  const [view] = await renderPhones(pack, [await pack.addPhone({type: APP_PHONE})]);
  await openJoinCard(view, 'Ben');
  const [qrText] = await ana.messaging.admitMember({
    packId: ana.packId,
    qrText: pack.createCardText('Cleo'),
  });

  await view.scanCode(qrText);

  expect(view.getByText('This welcome is not for this phone')).toBeOnTheScreen();
});

test('the callsign is remembered after leaving the only pack', async () => {
  const {ben, anaView, benView} = await acceptNewUser();
  await benView.scanCode(readQrCode(anaView));
  await chooseTripSharing(benView);
  const [{id: packId}] = await ben.messaging.listPacks();
  await benView.runAction(() => ben.messaging.leavePack({packId}));

  await benView.pressButton('Join pack');

  expect(benView.getByLabelText('Your join card as a QR code')).toBeOnTheScreen();
  expect(benView.getByText('Ben')).toBeOnTheScreen();
});

test('an avatar shows the whole flag with which a callsign starts', async () => {
  const pack = await createAppPack(1);
  const {ana} = pack;
  await ana.messaging.admitMember({packId: ana.packId, qrText: pack.createCardText('🇸🇮 Teo')});

  const view = await renderPackTab(pack);

  expect(view.getAllByText('🇸🇮', {includeHiddenElements: true})).not.toHaveLength(0);
});

test('the chat of a removed phone says why, and does not invite a greeting', async () => {
  const pack = await createAppPack(2);
  await pack.ana.changeMember('markLeft', pack.ben);
  await pack.advanceTime(10 * SECOND_MS);
  const [view] = await renderPhones(pack, [pack.ben]);

  await view.pressButton('Continue');

  expect(view.getByText(/^A commander removed you/)).toBeOnTheScreen();
  expect(view.queryByText(/^Say hello/)).toBeNull();
});

describe('leaving with nobody in reach', () => {
  const openLeaveDialog = async () => {
    const pack = await createAppPack(2);
    pack.ben.radio.setInRange(false);
    await pack.advanceTime(SILENCE_THRESHOLD_MS);
    const view = await renderPackTab(pack, pack.ben);
    await view.pressButton('Leave pack');
    return view;
  };

  test('is said in the dialog', async () => {
    const view = await openLeaveDialog();

    expect(view.getByText(/^Nobody is in reach now/)).toBeOnTheScreen();
  });

  test('shows the departure in the Outbox', async () => {
    const view = await openLeaveDialog();
    await view.pressButton('Leave pack');

    await view.pressButton(/Ridge does not know yet that you left/);

    expect(view.getByText('You left the pack')).toBeOnTheScreen();
  });
});

test.each([
  ['Offline maps', /countr/i],
  ['Language', 'Deutsch'],
  ['Settings', 'Delete all data'],
])('before there is a radio, Start leads to %s', async (buttonName, expectedText) => {
  const simulation = createTestWorld();
  const [view] = await renderPhones(simulation, [await simulation.addPhone(FIRST_RUN_PHONE)]);

  await view.pressButton(buttonName);

  expect(view.getAllByText(expectedText)).not.toHaveLength(0);
});
