import {SECOND_MS} from '../../../src/timeUnits';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

// The radios of dev/simulation/radios.js.
const OWN_RADIO = 'Meshtastic_4f2a';
const SPARE_RADIO = 'Meshtastic_7b15';
const OUTDATED_RADIO = 'Meshtastic_a6e0';
const OTHER_MODEL_RADIO = 'Meshtastic_38cd';
// Longer than a simulated connection or restart.
const OPERATION_MS = 3 * SECOND_MS;

const runOperation = async (app, buttonName) => {
  await app.pressButton(buttonName);
  await app.advanceTime(OPERATION_MS);
};

const setMeshPower = (app, isPowered) =>
  app.runInHost(
    ({mesh}, value) => mesh.getRadios().forEach(radio => radio.setPower(value)),
    isPowered,
  );

test('pairing a factory radio', async ({openPreview}) => {
  const app = await openStart(openPreview);
  await app.pauseTime();
  await app.pressButton('Pair radio');
  await app.captureState('pairing/permission-reason', 'Allow Bluetooth');

  await app.pressButton('Allow Bluetooth');
  await app.pressButton(OWN_RADIO);
  await app.captureState('pairing/connecting', '123456');

  await app.advanceTime(OPERATION_MS);
  await app.captureState('pairing/safety-notice', 'Before you start');

  await app.pressButton('I understand');
  await app.captureState('pairing/setup-consent', 'Set up this radio?');

  await app.pressButton('Set up radio');
  await app.captureState('pairing/setup-progress', 'Setting up the radio');

  await app.advanceTime(OPERATION_MS);
  await app.captureState('pairing/notifications', 'Allow notifications');

  await app.pressButton('Allow notifications');
  await app.captureState('pairing/location', 'Let your pack find you');
});

test('pairing problems', async ({openPreview}) => {
  const app = await openStart(openPreview);
  await app.pauseTime();
  await setMeshPower(app, false);
  await app.setControls({permissions: {bluetooth: 'blocked'}});
  await app.pressButton('Pair radio');
  await app.captureState('pairing/denied', 'Ridgecall cannot use Bluetooth');

  await app.setControls({permissions: {bluetooth: 'granted'}, bluetoothState: 'off'});
  await app.captureState('pairing/bluetooth-off', 'Bluetooth is off');

  await app.setControls({bluetoothState: 'on'});
  await app.captureState('pairing/scanning', 'Looking for radios');

  await app.advanceTime(10 * SECOND_MS);
  await app.captureState('pairing/none-found', 'No radio found yet');

  await setMeshPower(app, true);
  await runOperation(app, OUTDATED_RADIO);
  await app.captureState('pairing/firmware', 'Firmware update needed');

  await app.pressButton('Choose another radio');
  await runOperation(app, OTHER_MODEL_RADIO);
  await app.captureState('pairing/other-model', 'Use it anyway');

  await app.pressButton('Choose another radio');
  await app.captureState('pairing/results', 'Choose your radio');

  await setMeshPower(app, false);
  await runOperation(app, OWN_RADIO);
  await app.captureState('pairing/failed', 'Could not connect');
});

test('the radio screen and a repeater', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.pauseTime();
  await app.openSettings();
  await app.pressButton(OWN_RADIO);
  await app.captureState('radio/connected', 'Still the factory PIN');

  await app.pressButton('Change PIN');
  await app.phone.getByRole('textbox', {name: 'New PIN'}).fill('4829');
  await app.pressButton('Save PIN');
  await app.captureState('radio/change-pin', 'Enter 6 digits');
  await app.pressButton('Cancel');

  await app.pressButton('Set up a repeater');
  await runOperation(app, SPARE_RADIO);
  await app.captureState('pairing/repeater-consent', 'Make this radio a repeater?');

  await runOperation(app, 'Set up repeater');
  await app.captureState('pairing/repeater-ready', 'The repeater is ready');
  await runOperation(app, 'Done');

  await app.pressButton('Pair a different radio');
  await app.captureState('pairing/different-radio', 'Paired with this phone');
  await app.pressButton('Back');

  await app.callRadioLink('writeSetup', 'repeater');
  await app.advanceTime(OPERATION_MS);
  await app.captureState('radio/needs-setup', 'This radio was reset');

  await app.pressButton('Forget this radio');
  await app.captureState('radio/forget', `Forget ${OWN_RADIO}?`);

  await app.pressButton('Forget radio');
  await app.captureState('radio/none', 'No radio paired');
});

test('pairing on a small phone with large text', async ({openPreview}) => {
  const app = await openStart(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);
  await app.pauseTime();
  await app.pressButton('Pair radio');
  await app.pressButton('Allow Bluetooth');
  await app.captureState('pairing/small-results', 'Choose your radio');

  await app.pressButton(OWN_RADIO);
  await app.captureState('pairing/small-connecting', '123456');

  await app.advanceTime(OPERATION_MS);
  await app.pressButton('I understand');
  await app.captureState('pairing/small-consent', 'Set up this radio?');
});
