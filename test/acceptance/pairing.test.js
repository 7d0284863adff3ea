import {PAIRING_MODE} from '../../src/radio/meshtastic/configMessages';
import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {REBOOT_DELAY_MS} from '../fakes/mesh/radio';
import {openPairing} from '../support/openScreens';
import {createPermissionOptions} from './commonSteps';

const RADIO_NAME = /Meshtastic_a000/;
const FACTORY_RADIO = {radioState: {role: null}};

const connectRadio = async phoneOptions => {
  const {phone, view} = await openPairing(phoneOptions);
  await view.pressButton(RADIO_NAME);
  return {phone, view};
};

/** Pairs the radio, which is already set up. */
const adoptRadio = async phoneOptions => {
  const {phone, view} = await openPairing(phoneOptions);
  await view.pressButton(RADIO_NAME);
  await view.pressButton('Use it as my radio');
  return {phone, view};
};

const setUpRadio = async view => {
  await view.pressButton('Set up radio');
  await view.advanceTime(REBOOT_DELAY_MS);
};

const turnBluetoothOffBeforeCommit = ({services: {radioLink}}) =>
  radioLink.interceptAdminMessage(
    message => message.commitEditSettings,
    () => radioLink.setBluetoothState('off'),
  );

const getPinText = phone => String(phone.radio.getSettings().config.bluetooth.fixedPin);

const expectPacksScreen = view =>
  expect(view.getByRole('button', {name: 'Create pack'})).toBeOnTheScreen();

describe('the scan', () => {
  test('starts once the Bluetooth permission is granted', async () => {
    const {view} = await openPairing({
      prepareServices: ({permissions}) => permissions.grantOnRequest('bluetooth'),
    });

    expect(view.getByText(RADIO_NAME)).toBeOnTheScreen();
  });

  test('links to the settings when the permission is refused', async () => {
    const {phone, view} = await openPairing(createPermissionOptions('bluetooth', 'denied'));

    await view.pressButton('Open settings');

    expect(view.getByText('Ridgecall cannot use Bluetooth')).toBeOnTheScreen();
    expect(phone.services.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('waits while Bluetooth is off', async () => {
    const {phone, view} = await openPairing({
      prepareServices: ({radioLink}) => radioLink.setBluetoothState('off'),
    });
    expect(view.getByText('Bluetooth is off')).toBeOnTheScreen();

    await view.runAction(() => phone.services.radioLink.setBluetoothState('on'));

    expect(view.getByText(RADIO_NAME)).toBeOnTheScreen();
  });

  test('continues after it has reported that no radio was found', async () => {
    const {phone, view} = await openPairing({radioState: {isPowered: false}});
    await view.advanceTime(10 * SECOND_MS);
    expect(view.getByText('No radio found yet')).toBeOnTheScreen();

    await view.runAction(() => phone.radio.setPower(true));

    expect(view.getByText(RADIO_NAME)).toBeOnTheScreen();
  });

  test('lists the strongest radio first', async () => {
    const {simulation, view} = await openPairing({radioState: {rssi: -90}});

    await view.runAction(() => simulation.mesh.addRadio({id: 'b111', rssi: -40}));

    expect(view.getAllByText(/Meshtastic/)[0]).toHaveTextContent('Meshtastic_b111');
  });

  test('drops a radio that is switched off, and keeps the others', async () => {
    const {simulation, phone, view} = await openPairing();
    await view.runAction(() => simulation.mesh.addRadio({id: 'b111'}));

    phone.radio.setPower(false);
    await view.advanceTime(10 * SECOND_MS);

    expect(view.getByText(/Meshtastic/)).toHaveTextContent('Meshtastic_b111');
  });

  test('shows only the label and the signal strength of an unknown radio', async () => {
    const {view} = await openPairing({radioState: {name: 'RC07_a000'}});

    expect(view.getByRole('button', {name: /RC07/})).toHaveTextContent(
      /RC07_a000Strong signal\P{L}*$/u,
    );
  });

  test('lists the signal strength, and the firmware version of an earlier connection', async () => {
    const {view} = await openPairing({radioState: {rssi: -90}});
    await view.pressButton(RADIO_NAME);

    await view.pressButton('Back');

    expect(view.getByText('Weak signal · Firmware 2.8.4')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  test('shows the factory PIN until it is cancelled', async () => {
    const {phone, view} = await openPairing();
    phone.services.radioLink.setConnectDelay(SECOND_MS);
    await view.pressButton(RADIO_NAME);
    expect(view.getByText('123456')).toBeOnTheScreen();

    await view.pressButton('Cancel');

    expect(view.getByText('Choose your radio')).toBeOnTheScreen();
  });

  test('names the cause of a failure', async () => {
    const {phone, view} = await openPairing();
    phone.radio.setPower(false);

    await view.pressButton(RADIO_NAME);

    expect(view.getByText(/The radio did not answer/)).toBeOnTheScreen();
  });

  test('refuses a firmware that is too old', async () => {
    const {phone, view} = await openPairing({radioState: {firmwareVersion: '2.5.20'}});

    await view.pressButton(RADIO_NAME);

    expect(view.getByText('Firmware update needed')).toBeOnTheScreen();
    expect(phone.core.radio.getState().radio).toBeNull();
  });

  test('names the accepted versions for firmware 2.8.1', async () => {
    const {view} = await openPairing({radioState: {firmwareVersion: '2.8.1'}});

    await view.pressButton(RADIO_NAME);

    expect(view.getByText(/works with 2.7.26 or later, except 2.8.0 \/ 2.8.1/)).toBeOnTheScreen();
  });

  test.each([
    ['repeater', /it stops being one/],
    ['member', /they get no message or SOS while you use it/],
  ])(
    'names the consequence before it takes a radio that is set up as a %s',
    async (role, expectedText) => {
      const {phone, view} = await openPairing({radioState: {role}});

      await view.pressButton(RADIO_NAME);

      expect(view.getByText(expectedText)).toBeOnTheScreen();
      expect(phone.core.radio.getState().radio).toBeNull();
    },
  );

  test('pairs another model after "Use it anyway"', async () => {
    const {view} = await openPairing({radioState: {model: 'OTHER'}});
    await view.pressButton(RADIO_NAME);

    await view.pressButton('Use it anyway');
    await view.pressButton('Use it as my radio');

    expectPacksScreen(view);
  });

  test('shows the band reminder and the disclaimer before the first radio is paired', async () => {
    const {phone, view} = await openPairing(FACTORY_RADIO);

    await view.pressButton(RADIO_NAME);

    expect(view.getByText(/Use it only where that band is permitted/)).toBeOnTheScreen();
    expect(view.getByText('Not an emergency service')).toBeOnTheScreen();
    expect(phone.core.radio.getState().radio).toBeNull();
  });
});

describe('a factory radio', () => {
  test.each(['2.7.26', '2.8.4'])(
    'with firmware %s is set up and paired, which leads to Packs',
    async firmwareVersion => {
      const {phone, view} = await connectRadio({radioState: {role: null, firmwareVersion}});

      await setUpRadio(view);
      await view.pressButton('Done');

      expectPacksScreen(view);
      expect(phone.radio.getState().role).toBe('member');
      expect(phone.core.radio.isConnected()).toBe(true);
    },
  );

  test('gets a new PIN, which is shown', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await setUpRadio(view);

    expect(getPinText(phone)).not.toBe('123456');
    expect(view.getByText(getPinText(phone))).toBeOnTheScreen();
  });

  test('is offered both PINs at the next connection if its set-up was interrupted', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    await view.pressButton('Set up radio');
    await view.runAction(() => phone.radio.setPower(false));
    await view.advanceTime(90 * SECOND_MS);
    await view.runAction(() => phone.radio.setPower(true));
    await view.pressButton('Choose another radio');
    await view.advanceTime(5 * SECOND_MS);
    phone.services.radioLink.setConnectDelay(SECOND_MS);

    await view.pressButton(/_a000/);

    expect(view.getByText(/If this PIN is refused, try 123456/)).toBeOnTheScreen();
  });

  test('shows its new PIN during the restart if it had none', async () => {
    const {phone, view} = await openPairing(FACTORY_RADIO);
    await view.runAction(() =>
      phone.radio.changeSettings([{setConfig: {bluetooth: {mode: PAIRING_MODE.NO_PIN}}}]),
    );
    await view.pressButton(RADIO_NAME);

    await view.pressButton('Set up radio');

    expect(view.getByText('Setting up the radio')).toBeOnTheScreen();
    expect(view.getByText(getPinText(phone))).toBeOnTheScreen();
  });

  test('gets the label that is typed', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await view.typeText('Label', 'léna');
    await setUpRadio(view);

    expect(phone.radio.getState().name).toBe('LENA_a000');
    expect(view.getByText('LENA_a000')).toBeOnTheScreen();
  });

  test('is not set up with a label of five letters', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await view.typeText('Label', 'Ridge');
    await setUpRadio(view);

    expect(view.getByText('Enter 1 to 4 letters from A to Z, or digits.')).toBeOnTheScreen();
    expect(phone.radio.getState().role).toBeNull();
  });

  test('can be made to beep before it is set up', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await view.pressButton('Make it beep');

    expect(phone.radio.getState().beepCount).toBeGreaterThan(0);
  });

  test('is left unchanged and released without consent', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await view.pressButton('Choose another radio');
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(phone.radio.getState().role).toBeNull();
    expect(phone.radio.isConnectable()).toBe(true);
  });

  test('names Bluetooth as the cause of a failed set-up, and shows the PIN that it may have', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    turnBluetoothOffBeforeCommit(phone);

    await view.pressButton('Set up radio');

    expect(view.getByText(/Turn on Bluetooth/)).toBeOnTheScreen();
    expect(view.getByText(getPinText(phone))).toBeOnTheScreen();
  });

  test('can repeat a set-up that failed', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    turnBluetoothOffBeforeCommit(phone);
    await view.pressButton('Set up radio');
    phone.services.radioLink.setBluetoothState('on');

    await view.pressButton('Try again');
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(view.getByText('Your radio is ready')).toBeOnTheScreen();
  });

  test('must be erased if it is managed', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    phone.radio.changeSettings([{setConfig: {security: {isManaged: true}}}]);

    await view.pressButton('Set up radio');

    expect(view.getByText(/Erase it and reinstall its firmware/)).toBeOnTheScreen();
  });
});

describe('going back during a set-up', () => {
  const goBackDuringSetup = async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    await view.pressButton('Set up radio');
    await view.pressButton('Back');
    return {phone, view};
  };

  test('first says that the set-up goes on', async () => {
    const {view} = await goBackDuringSetup();

    expect(view.getByText(/set-up goes on if you leave/)).toBeOnTheScreen();
  });

  test('still pairs the radio, and says so', async () => {
    const {phone, view} = await goBackDuringSetup();

    await view.pressButton('Leave this screen');
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(view.getByText(/The radio is set up/)).toBeOnTheScreen();
    expect(phone.core.radio.isConnected()).toBe(true);
  });

  test('reports a later failure', async () => {
    const {phone, view} = await goBackDuringSetup();
    await view.pressButton('Leave this screen');

    phone.radio.setPower(false);
    await view.advanceTime(MINUTE_MS);

    expect(view.getByText(/set-up did not finish/)).toBeOnTheScreen();
  });
});

describe.each(['notifications', 'location'])('the %s permission after pairing', name => {
  test('is requested without a tap', async () => {
    const {phone} = await adoptRadio({
      prepareServices: ({permissions}) => permissions.grantOnRequest(name),
    });

    expect(phone.runtime.store.getState().permissions.statuses[name]).toBe('granted');
  });

  test('can be refused', async () => {
    const {view} = await adoptRadio(createPermissionOptions(name, 'denied'));

    await view.advanceTime(0);

    expectPacksScreen(view);
  });
});

test('the reason for a permission names the radio by its new label', async () => {
  const {view} = await connectRadio({
    ...FACTORY_RADIO,
    prepareServices: ({permissions}) => {
      permissions.setStatus('location', 'denied');
      permissions.requestPermission = () => new Promise(() => {});
    },
  });
  await setUpRadio(view);

  await view.pressButton('Done');

  expect(view.getByText('Let your pack find you')).toBeOnTheScreen();
  expect(view.getByText('RC_a000')).toBeOnTheScreen();
});
