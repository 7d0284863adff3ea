import {SECOND_MS} from '../../../src/timeUnits';
import {pressElement, readWarnings} from '../support/commonSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

// The radios of dev/simulation/radios.js.
const OWN_RADIO = 'Meshtastic_4f2a';
const SPARE_RADIO = 'Meshtastic_7b15';
const USED_RADIO = 'JD_e25b';
const OUTDATED_RADIO = 'Meshtastic_a6e0';
const OTHER_MODEL_RADIO = 'Meshtastic_38cd';
// Longer than a simulated connection or set-up.
const OPERATION_MS = 45 * SECOND_MS;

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
  await app.pressButton(OWN_RADIO);
  await app.captureState('pairing/connecting', '123456');

  await app.advanceTime(OPERATION_MS);
  await app.captureState('pairing/setup-consent', 'Set up this radio?');

  await app.pressButton('Set up radio');
  await app.captureState('pairing/setup-progress', 'Setting up the radio');

  await app.pressButton('Back');
  await app.captureState('pairing/setup-leaving', 'Set-up is still running');

  await app.advanceTime(OPERATION_MS);
  await app.captureState('pairing/ready', 'Your radio is ready');
});

test('the reasons behind the permission prompts', async ({openPreview}) => {
  const app = await openStart(openPreview);
  await app.setControls({
    permissions: {bluetooth: 'denied', notifications: 'denied', location: 'denied'},
  });
  await app.runInPhone(({services: {permissions}}) => {
    const {requestPermission} = permissions;
    permissions.requestPermission = async name => {
      await new Promise(resolve => (window.answerPrompt = resolve));
      return requestPermission(name);
    };
  });
  const answerPrompt = () => app.runInPhone(() => window.answerPrompt());

  await app.pressButton('Pair radio');
  await app.captureState('pairing/bluetooth-reason', 'Connect to your radio');

  await answerPrompt();
  await runOperation(app, OWN_RADIO);
  await runOperation(app, 'Set up radio');
  await app.pressButton('Done');
  await app.captureState('pairing/notifications-reason', 'Hear an SOS in your pocket');

  await answerPrompt();
  await app.captureState('pairing/location-reason', 'Let your pack find you');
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

const openRadioScreen = async (openPreview, options) => {
  const app = await openStart(openPreview, {scenario: 'alone', ...options});
  await app.pauseTime();
  await app.openSettings();
  await app.pressButton(OWN_RADIO);
  return app;
};

test('the radio screen', async ({openPreview}) => {
  const app = await openRadioScreen(openPreview);
  await app.captureState('radio/connected', 'Make it beep');

  await app.pressButton('Change label');
  await app.captureState('radio/change-label', 'Save label');
  await app.pressButton('Cancel');

  await app.pressButton('Change PIN');
  await app.phone.getByRole('textbox', {name: 'PIN'}).fill('4829');
  await app.pressButton('Save PIN');
  await app.captureState('radio/change-pin', 'Enter 6 digits');

  await app.phone.getByRole('textbox', {name: 'PIN'}).fill('482913');
  await app.pressButton('Save PIN');
  await app.captureState('radio/changing-pin', 'can no longer be cancelled');
  await app.advanceTime(OPERATION_MS);

  await app.callRadio('eraseSettings');
  await app.advanceTime(OPERATION_MS);
  await app.captureState('radio/needs-setup', 'This radio was reset');
});

test('a repeater, and forgetting the radio', async ({openPreview}) => {
  const app = await openRadioScreen(openPreview);
  await app.pressButton('Set up a repeater');
  await runOperation(app, SPARE_RADIO);
  await app.captureState('pairing/repeater-consent', 'Make this radio a repeater?');

  await app.pressButton('Set up repeater');
  await app.captureState('pairing/repeater-progress', 'Setting up the radio');

  await app.advanceTime(OPERATION_MS);
  await app.captureState('pairing/repeater-ready', 'The repeater is ready');
  await runOperation(app, 'Done');

  await app.pressButton('Pair a different radio');
  await app.captureState('pairing/different-radio', 'Paired with this phone');

  await runOperation(app, 'RPT_7b15');
  await app.captureState('pairing/in-use', 'This radio is a repeater');
  await app.pressButton('Choose another radio');
  await app.pressButton('Back');

  await app.pressButton('Forget this radio');
  await app.captureState('radio/forget', `Forget ${OWN_RADIO}?`);

  await app.pressButton('Forget radio');
  await app.captureState('radio/none', 'No radio paired');

  await app.pressButton('Pair radio');
  await runOperation(app, OWN_RADIO);
  await app.captureState('pairing/already-set-up', 'This radio is already set up');
});

test('a prepared radio on a new phone', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.openSettings();
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.phone.getByText('Look around without a device').waitFor();

  await app.pressButton('Pair radio');
  await runOperation(app, OWN_RADIO);
  await app.captureState('pairing/prepared-radio', 'Not an emergency service');
});

test('preparing radios', async ({openPreview}) => {
  const app = await openRadioScreen(openPreview);
  await app.pressButton('Prepare radios');
  await app.captureState('pairing/batch', 'Radios for a whole group');

  await app.pressButton('Find the first radio');
  await runOperation(app, USED_RADIO);
  await runOperation(app, 'Set up radio');
  await app.captureState('pairing/batch-ready', 'RC01 is ready');

  await app.pressButton('Next radio');
  await app.captureState('pairing/batch-scan', 'Which radio becomes RC02?');

  await runOperation(app, SPARE_RADIO);
  await app.pressButton('Set up radio');
  await app.advanceTime(3 * SECOND_MS);
  await app.setControls({bluetoothState: 'off'});
  await app.captureState('pairing/setup-failed', 'Set-up did not finish');
});

test('a radio that release 1.0.0 set up', async ({openPreview}) => {
  const app = await openRadioScreen(openPreview, {scenario: 'legacy'});
  await app.captureState('radio/outdated', 'Set up again');

  await app.pressButton('Back');
  await app.captureState('radio/outdated-in-settings', 'New settings are available');
});

test('preparing radios in German, on a small phone with large text', async ({openPreview}) => {
  const app = await openStart(openPreview, {
    scenario: 'alone',
    locale: 'de-DE',
    ...SMALL_PHONE_WITH_LARGE_TEXT,
  });
  await app.pauseTime();
  await app.pressButton('Weiter');
  await pressElement(app.phone.getByRole('tab', {name: 'Einstellungen'}));
  await app.pressButton(OWN_RADIO);
  await app.pressButton('Funkgeräte vorbereiten');
  await app.captureState('pairing/small-batch', 'Geräte für eine ganze Gruppe');

  await app.pressButton('Erstes Gerät suchen');
  await runOperation(app, SPARE_RADIO);
  await app.captureState('pairing/small-batch-consent', 'Kürzel');

  await readWarnings(app.phone, 'Funkgerät einrichten');
  await runOperation(app, 'Funkgerät einrichten');
  await app.captureState('pairing/small-batch-ready', 'RC01 ist bereit');
});

test('pairing on a small phone with large text', async ({openPreview}) => {
  const app = await openStart(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);
  await app.pauseTime();
  await app.pressButton('Pair radio');
  await app.captureState('pairing/small-results', 'Choose your radio');

  await app.pressButton(OWN_RADIO);
  await app.captureState('pairing/small-connecting', '123456');

  await app.advanceTime(OPERATION_MS);
  await app.captureState('pairing/small-consent', 'Set up this radio?');
});
