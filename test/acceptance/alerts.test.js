import {SECOND_MS} from '../../src/timeUnits';
import {openTab} from '../support/openScreens';

const openSettings = options => openTab('Settings', options);

const openAlerts = async options => {
  const {phone, view} = await openSettings(options);
  await view.pressButton(/^Alerts/);
  return {view, ...phone.services};
};

const APPROXIMATE_LOCATION = {
  prepareServices: ({permissions}) => permissions.setStatus('location', 'approximate'),
};

const restartWithoutKeys = async ({services: {secureStorage}, restart}) => {
  await Promise.all((await secureStorage.listSecretNames()).map(secureStorage.deleteSecret));
  await restart();
};

describe('alerts', () => {
  test.each([
    ['notificationsDenied', /Alerts cannot reach you/, 'Turn on notifications'],
    ['alarmMuted', /Alerts cannot reach you/, 'Turn up the volume'],
    ['doNotDisturb', /Alerts cannot reach you/, 'Open sound settings'],
    ['sosChannelBlocked', /You could miss an SOS/, 'Turn on the SOS sound'],
    ['batteryOptimized', /You could miss an SOS/, 'Open battery settings'],
  ])('lead from the problem %s to its fix', async (problem, warning, fixLabel) => {
    const {phone, view} = await openSettings({
      prepareServices: ({notifications}) => notifications.setAlertProblems([problem]),
    });

    await view.pressButton(warning);
    await view.pressButton(fixLabel);
    await view.runAction(() => phone.services.appState.setForeground(true));

    expect(view.getByText('Alerts are on')).toBeOnTheScreen();
  });

  test('are not called on while the radio is off', async () => {
    const {phone, view} = await openSettings();
    await view.pressButton(/^Alerts/);

    await view.runAction(() => phone.radio.setPower(false));

    expect(view.getByText(/some messages cannot reach it/)).toBeOnTheScreen();
  });

  test('lead from a pack without keys to the advice', async () => {
    const {view} = await openTab('Chat', {preparePhone: restartWithoutKeys});

    await view.pressTab('You could miss an SOS');
    await view.pressButton(/Not listening for Ridge/);

    expect(view.getByText(/cannot read the keys for this pack/)).toBeOnTheScreen();
  });

  test('name the volume that a muted iPhone uses', async () => {
    const {view} = await openSettings();

    await view.pressButton(/Alerts/);

    expect(view.getByText(/at the volume of your music/)).toBeOnTheScreen();
  });
});

test.each([
  ['notificationsDenied', 1],
  ['alarmMuted', 1],
  ['sosChannelBlocked', 1],
  ['batteryOptimized', 0],
])('the alert problem %s puts a warning on %d tab', async (problem, expectedCount) => {
  const {view} = await openTab('Chat', {
    prepareServices: ({notifications}) => notifications.setAlertProblems([problem]),
  });

  expect(view.queryAllByRole('tab', {name: 'You could miss an SOS'})).toHaveLength(expectedCount);
});

test("Alerts says when the phone's location is switched off", async () => {
  const {view} = await openAlerts({
    prepareServices: ({location}) =>
      jest.spyOn(location, 'isLocationEnabled').mockResolvedValue(false),
  });

  expect(view.getByRole('button', {name: 'Turn on location'})).toBeOnTheScreen();
});

test('the alarm volume follows the volume keys', async () => {
  const {view, notifications} = await openAlerts();

  notifications.setAlertSettings({alarmVolumePct: 57});
  await view.advanceTime(SECOND_MS);

  expect(view.getByText('57%')).toBeOnTheScreen();
});

describe('approximate location', () => {
  test('is named in Settings, with its fix', async () => {
    const {phone, view} = await openSettings(APPROXIMATE_LOCATION);

    await view.pressButton(/Your SOS would have no position/);
    await view.pressButton('Allow precise location');

    expect(phone.services.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('shares no position, and says why', async () => {
    const {view} = await openTab('Map', APPROXIMATE_LOCATION);

    await view.pressButton(/Allow precise location/);

    expect(view.getByText('Ridgecall needs your precise location')).toBeOnTheScreen();
  });
});

describe('the alarm test', () => {
  test('sounds after a delay in which to lock the phone', async () => {
    const {view, alarm} = await openAlerts();
    await view.pressButton('Test alarm');
    expect(view.getByText(/Lock your phone now/)).toBeOnTheScreen();

    await view.advanceTime(5 * SECOND_MS);

    expect(alarm.isSounding()).toBe(true);
  });

  test('can be stopped before it sounds', async () => {
    const {view, alarm} = await openAlerts();
    await view.pressButton('Test alarm');

    await view.pressButton('Stop the test');
    await view.advanceTime(6 * SECOND_MS);

    expect(alarm.isSounding()).toBe(false);
  });
});

test('the scanner for join cards keeps the screen on', async () => {
  const {phone, view} = await openTab('Pack');

  await view.pressButton('Add member');

  expect(phone.services.backgroundService.getState().isScreenAwake).toBe(true);
});
