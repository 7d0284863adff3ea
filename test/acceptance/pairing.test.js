import {SECOND_MS} from '../../src/timeUnits';
import {REBOOT_DELAY_MS} from '../fakes/mesh/radio';
import {openPairing} from '../support/openScreens';
import {createPermissionOptions} from './commonSteps';

const RADIO_NAME = /Meshtastic_a000/;
const FACTORY_RADIO = {radioState: {role: null}};

/** Selects the radio and accepts the safety notice. */
const connectRadio = async phoneOptions => {
  const {phone, view} = await openPairing(phoneOptions);
  await view.pressButton(RADIO_NAME);
  await view.pressButton('I understand');
  return {phone, view};
};

const expectPacksScreen = view =>
  expect(view.getByRole('button', {name: 'Create pack'})).toBeOnTheScreen();

describe('the scan', () => {
  test('starts once the Bluetooth permission is granted', async () => {
    const {phone, view} = await openPairing(createPermissionOptions('bluetooth', 'denied'));
    phone.services.permissions.setStatus('bluetooth', 'granted');

    await view.pressButton('Allow Bluetooth');

    expect(view.getByText(RADIO_NAME)).toBeOnTheScreen();
  });

  test('links to the settings when the permission is refused', async () => {
    const {phone, view} = await openPairing(createPermissionOptions('bluetooth', 'denied'));

    await view.pressButton('Allow Bluetooth');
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
    const {world, view} = await openPairing({radioState: {rssi: -90}});

    await view.runAction(() => world.mesh.addRadio({id: 'b111', rssi: -40}));

    expect(view.getAllByText(/Meshtastic/)[0]).toHaveTextContent('Meshtastic_b111');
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

  test('pairs another model after "Use it anyway"', async () => {
    const {view} = await openPairing({radioState: {model: 'OTHER'}});
    await view.pressButton(RADIO_NAME);

    await view.pressButton('Use it anyway');
    await view.pressButton('I understand');

    expectPacksScreen(view);
  });

  test('shows the band reminder and the disclaimer before the first radio is paired', async () => {
    const {phone, view} = await openPairing();

    await view.pressButton(RADIO_NAME);

    expect(view.getByText('868 MHz band')).toBeOnTheScreen();
    expect(view.getByText('Not an emergency service')).toBeOnTheScreen();
    expect(phone.core.radio.getState().radio).toBeNull();
  });
});

describe('a factory radio', () => {
  test('is set up, restarted and paired, which leads to Packs', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await view.pressButton('Set up radio');
    expect(view.getByText('Setting up the radio')).toBeOnTheScreen();
    await view.advanceTime(REBOOT_DELAY_MS);

    expectPacksScreen(view);
    expect(phone.radio.getState().role).toBe('member');
    expect(phone.core.radio.isConnected()).toBe(true);
  });

  test('is left unchanged and released without consent', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);

    await view.pressButton('Choose another radio');
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(phone.radio.getState().role).toBeNull();
    expect(phone.radio.isConnectable()).toBe(true);
  });

  test('can repeat a set-up that failed', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    phone.services.radioLink.refuseWrites('RADIO_WRITE_FAILED');
    await view.pressButton('Set up radio');
    phone.services.radioLink.refuseWrites(null);

    await view.pressButton('Try again');
    await view.advanceTime(REBOOT_DELAY_MS);

    expectPacksScreen(view);
  });

  test('must be erased if it is managed', async () => {
    const {phone, view} = await connectRadio(FACTORY_RADIO);
    phone.services.radioLink.refuseWrites('RADIO_MANAGED');

    await view.pressButton('Set up radio');

    expect(view.getByText(/Erase it and reinstall its firmware/)).toBeOnTheScreen();
  });
});

describe.each(['notifications', 'location'])('the %s permission after pairing', name => {
  test('is requested with its reason', async () => {
    const {phone, view} = await connectRadio(createPermissionOptions(name, 'denied'));
    phone.services.permissions.setStatus(name, 'granted');

    await view.pressButton(`Allow ${name}`);

    expectPacksScreen(view);
    expect(phone.runtime.store.getState().permissions.statuses[name]).toBe('granted');
  });

  test('can be skipped', async () => {
    const {view} = await connectRadio(createPermissionOptions(name, 'denied'));

    await view.pressButton('Not now');

    expectPacksScreen(view);
  });
});
