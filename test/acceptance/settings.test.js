import {fireEvent} from '@testing-library/react-native';

import {dependencies} from '../../package.json';
import licences from '../../src/assets/licences.json';
import {setMapsState} from '../../src/redux/maps';
import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {openTab} from '../support/openScreens';
import {breakMethod, dumpTables, setUsedBudget} from '../support/testStorage';

const openSettings = options => openTab('Settings', options);

describe('the radio card', () => {
  test('shows the connection and the battery', async () => {
    const {view} = await openSettings({radioState: {batteryPct: 82}});

    expect(view.getByText('Connected')).toBeOnTheScreen();
    expect(view.getByLabelText('Battery 82%')).toBeOnTheScreen();
  });

  test('warns of a low battery', async () => {
    const {view} = await openSettings({radioState: {batteryPct: 12}});

    expect(view.getByText(/The battery is low/)).toBeOnTheScreen();
  });

  test('shows a charging radio, which reports no level', async () => {
    const {view} = await openSettings({radioState: {batteryPct: null, isCharging: true}});

    expect(view.getByText('Charging')).toBeOnTheScreen();
  });

  test('hides the outdated battery level of a disconnected radio', async () => {
    const {phone, view} = await openSettings();

    await view.runAction(() => phone.radio.setPower(false));

    expect(view.getByText('Reconnecting')).toBeOnTheScreen();
    expect(view.queryByLabelText(/Battery/)).toBeNull();
  });

  test('pairs a first radio and returns to Settings', async () => {
    const {view} = await openSettings({isPaired: false});

    await view.pressButton('Pair radio');
    await view.pressButton(/Meshtastic_a000/);
    await view.pressButton('Use it as my radio');

    expect(view.getByRole('tab', {name: 'Settings'})).toBeSelected();
    expect(view.getByText('Connected')).toBeOnTheScreen();
  });

  test.each([
    [8_500, '27 of 36 s', /^Enough for about \d+ texts or 2 photos$/],
    [29_500, '6 of 36 s', /^Enough for about \d+ texts. Photos have to wait.$/],
    [36_000, '0 of 36 s', /^Used up. You can send again in 4:00./],
  ])('describes the budget after %d ms of airtime', async (usedMs, seconds, capacity) => {
    const {view} = await openSettings({
      preparePhone: phone => setUsedBudget(phone, {usedMs, releaseInMs: 4 * MINUTE_MS}),
    });

    expect(view.getByText(seconds)).toBeOnTheScreen();
    expect(view.getByText(capacity)).toBeOnTheScreen();
  });

  test('promises no texts while the firmware refuses to send', async () => {
    const {phone, view} = await openSettings();
    phone.services.radioLink.refuseWrites('RADIO_DUTY_CYCLE');

    await view.runAction(() => phone.sendText('At the fork'));

    expect(view.queryByText(/^Enough for about/)).toBeNull();
    expect(view.getByText(/^Messages wait for the radio’s own limit/)).toBeOnTheScreen();
  });
});

describe('the language', () => {
  test('follows the phone by default', async () => {
    const {view} = await openSettings();

    await view.pressButton(/Language/);

    expect(view.getByRole('radio', {name: /Same as the phone/})).toBeChecked();
  });

  test('is kept after a restart', async () => {
    const {phone, view} = await openSettings();
    await view.pressButton(/Language/);

    await view.pressElement(view.getByRole('radio', {name: 'Deutsch'}));
    await view.runAction(phone.restart);

    expect(phone.runtime.i18n.language).toBe('de');
  });
});

describe('the Morse speed', () => {
  const openMorseSpeed = async () => {
    const {phone, view} = await openSettings();
    await view.pressButton(/Morse speed/);
    return {audioPlayer: phone.services.audioPlayer, view};
  };

  test('shows its new value in Settings', async () => {
    const {view} = await openMorseSpeed();

    await view.pressButton('Faster');
    await view.pressButton('Back');

    expect(view.getByText('13 words a minute')).toBeOnTheScreen();
  });

  test.each([
    [5, true],
    [30, false],
  ])('of %d leaves the sample playing after 3 s: %s', async (wordsPerMinute, isPlaying) => {
    const {audioPlayer, view} = await openMorseSpeed();
    const slider = view.getByLabelText('Morse speed');
    await view.runAction(() => fireEvent(slider, 'valueChange', wordsPerMinute));

    await view.pressButton('Play sample');
    await view.advanceTime(3 * SECOND_MS);

    expect(audioPlayer.isPlaying()).toBe(isPlaying);
  });

  test('stops its sample when the screen is left', async () => {
    const {audioPlayer, view} = await openMorseSpeed();
    await view.pressButton('Play sample');

    await view.pressButton('Back');

    expect(audioPlayer.isPlaying()).toBe(false);
  });
});

test.each([
  ['Slovenia', [{countryCode: 'SI', state: 'ready'}]],
  ['1 map', [{countryCode: null, state: 'ready'}]],
  ['Download failed', [{countryCode: 'SI', state: 'failed'}]],
])('the offline maps row shows "%s"', async (expectedValue, regions) => {
  const {phone, view} = await openSettings();

  await view.runAction(() => phone.runtime.store.dispatch(setMapsState({regions})));

  expect(view.getByText(expectedValue)).toBeOnTheScreen();
});

test.each([
  ['868 MHz band', /Use it only where that band is permitted/],
  ['Not an emergency service', /reaches only pack members within radio range/],
  ['Open-source licences', /FFmpeg project .* GNU Lesser General Public License/],
])('the row "%s" opens its notice', async (label, expectedText) => {
  const {view} = await openSettings();

  await view.pressButton(label);

  expect(view.getByText(expectedText)).toBeOnTheScreen();
});

describe('the licence list', () => {
  test('has every production dependency', () => {
    const libraryNames = licences.packages.map(library => library.name);

    expect(libraryNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });

  test('opens the copyright and the licence text of a library', async () => {
    const {view} = await openSettings();
    await view.pressButton('Open-source licences');

    await view.pressElement(view.getByText('@babel/runtime'));

    expect(view.getByText(/Sebastian McKenzie/)).toBeOnTheScreen();
    expect(view.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });

  test('has the terms of every library, down to the disclaimer', () => {
    const hasTerms = ({textIndex}) => /warrant/i.test(licences.texts[textIndex]);

    expect(licences.packages.filter(library => !hasTerms(library))).toEqual([]);
  });

  test.each([
    ['FFmpeg', 'GNU LESSER GENERAL PUBLIC LICENSE'],
    ['Mapbox', /Open Data Commons Open Database License \(ODbL\)$/],
    ['Material Design Icons', /^Apache License Version 2.0/],
    ['Picos de Europa', 'Creative Commons Attribution 4.0 International'],
    ['CMU ARCTIC SLT voice for Festival', /^Permission to use, copy, modify/],
  ])('opens the licence text of the credit "%s"', async (name, expectedText) => {
    const {view} = await openSettings();
    await view.pressButton('Open-source licences');

    await view.pressElement(view.getByText(name));

    expect(view.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  const deleteAllData = async view => {
    await view.pressButton('Delete all data');
    await view.pressButton('Delete everything');
  };

  test('returns to a first-run Start screen', async () => {
    const {view} = await openSettings();

    await deleteAllData(view);

    expect(view.getByRole('button', {name: 'Pair radio'})).toBeOnTheScreen();
    expect(view.queryByRole('button', {name: /Continue|Create or join/})).toBeNull();
  });

  test('empties the database and the keychain', async () => {
    const {phone, view} = await openSettings();

    await deleteAllData(view);

    expect(Object.values(dumpTables(phone)).flat()).toEqual([]);
    expect(await phone.services.secureStorage.listSecretNames()).toEqual([]);
  });

  test('deletes nothing when it is cancelled', async () => {
    const {phone, view} = await openSettings();

    await view.pressButton('Delete all data');
    await view.pressButton('Cancel');

    expect(await phone.getPack()).toMatchObject({name: 'Ridge'});
  });

  test('says when it could not finish', async () => {
    const {phone, view} = await openSettings();
    breakMethod(phone.services.secureStorage, 'deleteSecret');

    await deleteAllData(view);

    expect(view.getByText('Deleting did not finish')).toBeOnTheScreen();
  });
});
