import {bytesToHex} from '@noble/hashes/utils.js';
import {fireEvent} from '@testing-library/react-native';

import {decodeJoinCard} from '../../src/protocol/joinCard';
import {KEY_BYTES} from '../../src/protocol/keys';
import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {
  chooseTripSharing,
  openCardScanner,
  openJoinCard,
  openPacks,
  readQrCode,
} from '../support/membershipScreens';
import {renderPhones} from '../support/renderPhones';
import {createTestPack} from '../support/testWorld';
import {createAppPack} from './commonSteps';

const readPackKey = async ({services: {secureStorage}}) => {
  const secretName = (await secureStorage.listSecretNames()).find(name => name.startsWith('pack.'));
  return (await secureStorage.getSecret(secretName)).slice(0, KEY_BYTES);
};

/** Ben shows his card. Ana, the commander, has no screen. */
const renderJoiner = async ({memberCount = 1} = {}) => {
  const simulation = await createTestPack({memberCount: 1});
  const [ana] = simulation.phones;
  await simulation.fillPack(ana, memberCount);
  const ben = await simulation.addPhone({type: APP_PHONE});
  const [view] = await renderPhones(simulation, [ben]);
  await openJoinCard(view, 'Ben');
  const admitShownCard = () =>
    ana.messaging.admitMember({packId: ana.packId, qrText: readQrCode(view)});
  return {simulation, ben, view, admitShownCard};
};

/** Ana has accepted Ben's card and shows his welcome. Every other phone shows a card. */
const renderWelcome = async ({joinerCount = 1, memberCount = 1, onTransmission} = {}) => {
  const simulation = await createAppPack(1);
  simulation.mesh.on('transmission', transmission => onTransmission?.(transmission));
  await simulation.fillPack(simulation.phones[0], memberCount);
  for (let index = 0; index < joinerCount; index++) {
    await simulation.addPhone({type: APP_PHONE});
  }
  const [anaView, ...joinerViews] = await renderPhones(simulation, simulation.phones);
  for (const [index, view] of joinerViews.entries()) {
    await openJoinCard(view, simulation.phones[index + 1].callsign);
  }
  await openCardScanner(anaView);
  await anaView.scanCode(readQrCode(joinerViews[0]));
  await anaView.pressButton('Accept');
  return {simulation, anaView, joinerViews};
};

const expectJoined = async view => {
  await chooseTripSharing(view);
  expect(view.getByRole('tab', {name: /^Chat/})).toBeSelected();
  expect(view.getByText('Ridge')).toBeOnTheScreen();
};

describe('the exchange', () => {
  test('check 3: the joiner sees the pack, and the radio log has no pack key', async () => {
    const sniffedFrames = [];
    const onTransmission = ({frame}) => sniffedFrames.push(bytesToHex(frame));
    const {simulation, anaView, joinerViews} = await renderWelcome({onTransmission});
    const [benView] = joinerViews;

    await benView.pressButton('Scan the welcome');
    await benView.scanCode(readQrCode(anaView));
    await benView.advanceTime(MINUTE_MS);

    await expectJoined(benView);
    expect(anaView.getByLabelText('Ben is in the pack and on the radio')).toBeOnTheScreen();
    expect(sniffedFrames).not.toHaveLength(0);
    expect(sniffedFrames.join()).not.toContain(bytesToHex(await readPackKey(simulation.phones[1])));
  });

  test('check 4: a third phone cannot open the welcome', async () => {
    const {simulation, anaView, joinerViews} = await renderWelcome({joinerCount: 2});
    const cleoView = joinerViews[1];

    await cleoView.pressButton('Scan the welcome');
    await cleoView.scanCode(readQrCode(anaView));

    expect(cleoView.getByText('This welcome is not for this phone')).toBeOnTheScreen();
    expect(await simulation.phones[2].messaging.listPacks()).toEqual([]);
  });

  test('joins from a cycling welcome, starting at any part', async () => {
    const {anaView, joinerViews} = await renderWelcome({memberCount: 14});
    const [benView] = joinerViews;
    await benView.pressButton('Scan the welcome');

    for (const partLabel of ['Part 2 of 3', 'Part 3 of 3', 'Part 1 of 3']) {
      await anaView.advanceTime(SECOND_MS);
      expect(anaView.getByText(partLabel)).toBeOnTheScreen();
      await benView.scanCode(readQrCode(anaView));
    }

    await expectJoined(benView);
  });
});

describe('the card', () => {
  test('counts down to its expiry', async () => {
    const {view} = await renderJoiner();

    await view.advanceTime(18 * SECOND_MS);

    expect(view.getByText('Expires in 9:42')).toBeOnTheScreen();
  });

  test('is hidden once expired, and valid again once renewed', async () => {
    const {view, admitShownCard} = await renderJoiner();
    await view.advanceTime(10 * MINUTE_MS);
    expect(view.queryByTestId('qr-code')).toBeNull();

    await view.pressButton('Renew card');

    expect(view.getByText('Expires in 10:00')).toBeOnTheScreen();
    expect(await admitShownCard()).toHaveLength(1);
  });

  test('is restored after a restart', async () => {
    const {ben, view} = await renderJoiner();
    const cardText = readQrCode(view);

    await view.runAction(() => ben.runtime.stop().then(ben.runtime.start));
    await openPacks(view);
    await view.pressButton('Join pack');

    expect(readQrCode(view)).toBe(cardText);
  });

  test('takes a changed callsign', async () => {
    const {view} = await renderJoiner();

    await view.pressButton('Change callsign');
    await view.typeText('Your callsign', ' Benno ');
    await view.pressButton('Show my card');

    expect(decodeJoinCard(readQrCode(view)).callsign).toBe('Benno');
  });

  test('gets a new key on request', async () => {
    const {view} = await renderJoiner();
    const oldCard = decodeJoinCard(readQrCode(view));

    await view.pressButton('Make a new card');

    expect(decodeJoinCard(readQrCode(view)).publicKey).not.toEqual(oldCard.publicKey);
  });
});

describe('the welcome scanner', () => {
  test('opens a welcome after the card has expired', async () => {
    const {view, admitShownCard} = await renderJoiner();
    const [welcomeText] = await admitShownCard();
    await view.advanceTime(11 * MINUTE_MS);

    await view.pressButton('Scan the welcome');
    await view.scanCode(welcomeText);

    await expectJoined(view);
  });

  test.each([
    ['a foreign code', () => 'https://example.org', /^This is not a Ridgecall code/],
    ['a truncated code', ({welcomeText}) => welcomeText.slice(0, -16), /^This code is incomplete/],
    ['a join card', ({cardText}) => cardText, /^This is a join card/],
    ['a newer format', () => 'RIDGECALL:3:WELCOME:AAAA', /^This code is from a newer version/],
  ])('explains %s and keeps scanning', async (_, getInvalidText, expectedMessage) => {
    const {view, admitShownCard} = await renderJoiner();
    const cardText = readQrCode(view);
    const [welcomeText] = await admitShownCard();
    await view.pressButton('Scan the welcome');

    await view.scanCode(getInvalidText({cardText, welcomeText}));

    expect(view.getByText(expectedMessage)).toBeOnTheScreen();
    await view.scanCode(welcomeText);
    await expectJoined(view);
  });

  test('counts a repeated part once', async () => {
    const {view, admitShownCard} = await renderJoiner({memberCount: 14});
    const partTexts = await admitShownCard();
    await view.pressButton('Scan the welcome');

    for (const partIndex of [2, 0, 2]) {
      await view.scanCode(partTexts[partIndex]);
    }

    expect(view.getByText('2 of 3 parts scanned')).toBeOnTheScreen();
  });

  test('decodes a code once although the camera reports it in every frame', async () => {
    const {ben, view} = await renderJoiner();
    await view.pressButton('Scan the welcome');
    const scanWelcome = jest.spyOn(ben.messaging, 'scanWelcome');

    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      await view.scanCode('https://example.org');
    }

    expect(scanWelcome).toHaveBeenCalledTimes(1);
  });

  test('links to the settings when the camera is denied', async () => {
    const {ben, view} = await renderJoiner();
    const {permissions, appState} = ben.services;
    permissions.setStatus('camera', 'blocked');
    await view.runAction(() => appState.setForeground(true));

    await view.pressButton('Scan the welcome');
    await view.pressButton('Open settings');

    expect(view.getByText('Ridgecall cannot use the camera')).toBeOnTheScreen();
    expect(permissions.getSettingsOpenCount()).toBe(1);
  });

  test('restarts a camera that has failed', async () => {
    const {view} = await renderJoiner();
    await view.pressButton('Scan the welcome');
    const cameraError = new Error('camera is in use');
    await view.runAction(() => fireEvent(view.getByTestId('qr-scanner'), 'error', cameraError));

    await view.pressButton('Try again');

    expect(view.getByTestId('qr-scanner')).toBeOnTheScreen();
  });
});
