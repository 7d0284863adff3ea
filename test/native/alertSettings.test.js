import {AndroidImportance, IOSNotificationSetting} from 'react-native-notify-kit';

import {device, resetDevice, setPermissionStatus} from './mocks';
import {createNotifications} from '../../src/native/notifications';

let notifications;

const setUpDevice = async os => {
  await resetDevice({os});
  setPermissionStatus(device, 'notifications', 'granted');
  notifications = createNotifications();
  await notifications.nameChannels({sos: 'SOS'});
};

const listProblems = async () => (await notifications.getAlertSettings()).problems;

describe.each(['android', 'ios'])('on %s', os => {
  test.each([
    ['granted', []],
    ['blocked', ['notificationsDenied']],
  ])('a %s notification permission has the problems %j', async (status, expectedProblems) => {
    await setUpDevice(os);

    setPermissionStatus(device, 'notifications', status);

    expect(await listProblems()).toEqual(expectedProblems);
  });
});

describe('Android', () => {
  beforeEach(() => setUpDevice('android'));

  test.each([
    [0, ['alarmMuted']],
    [14, ['alarmQuiet']],
    [71, []],
  ])('reports an alarm volume of %i%% as %j', async (alarmVolumePct, problems) => {
    device.alarm.volumePct = alarmVolumePct;

    expect(await notifications.getAlertSettings()).toMatchObject({alarmVolumePct, problems});
  });

  test('names Do Not Disturb, and not the volume that it mutes', async () => {
    device.alarm.isBlockedByDoNotDisturb = true;

    expect(await listProblems()).toEqual(['doNotDisturb']);
  });

  test.each([
    ['blocked', AndroidImportance.NONE],
    ['silent', AndroidImportance.LOW],
    ['kept from popping up', AndroidImportance.DEFAULT],
  ])('reports an SOS channel that is %s', async (title, importance) => {
    device.notifications.channels.get('sosAlarm').importance = importance;

    expect(await listProblems()).toEqual(['sosChannelBlocked']);
  });

  test('reports no channel problem on Android 7, which has no channels', async () => {
    device.apiLevel = 25;

    expect(await listProblems()).toEqual([]);
  });

  test('reports that an SOS may not cover the lock screen', async () => {
    device.notifications.canUseFullScreen = false;

    expect(await listProblems()).toEqual(['fullScreenDenied']);
  });

  test('reports battery optimization', async () => {
    device.notifications.isBatteryOptimized = true;

    expect(await listProblems()).toEqual(['batteryOptimized']);
  });

  test.each([
    ['doNotDisturb', 'android.settings.SOUND_SETTINGS'],
    ['alarmMuted', 'android.settings.SOUND_SETTINGS'],
    ['alarmQuiet', 'android.settings.SOUND_SETTINGS'],
    ['notificationsDenied', 'notificationSettings'],
    ['sosChannelBlocked', 'channelSettings/sosAlarm'],
    ['fullScreenDenied', 'fullscreen'],
    ['locationSwitchedOff', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['batteryOptimized', 'batterySettings'],
  ])('opens the settings page for %s', async (problem, expectedPage) => {
    await notifications.openAlertSettings(problem);

    expect(device.openedPages).toEqual([expectedPage]);
  });
});

describe('iOS', () => {
  beforeEach(() => setUpDevice('ios'));

  test('reports that notification sounds are switched off', async () => {
    device.notifications.isSoundEnabled = false;

    expect(await listProblems()).toEqual(['sosChannelBlocked']);
  });

  test.each([
    ['ENABLED', {hasCriticalAlerts: true, problems: []}],
    ['DISABLED', {hasCriticalAlerts: false, problems: ['criticalAlertsOff']}],
    ['NOT_SUPPORTED', {hasCriticalAlerts: false, problems: []}],
  ])('reports critical alerts that are %s', async (setting, expectedSettings) => {
    device.notifications.criticalAlert = IOSNotificationSetting[setting];

    expect(await notifications.getAlertSettings()).toMatchObject(expectedSettings);
  });

  test("opens the app's settings page for a problem", async () => {
    await notifications.openAlertSettings('notificationsDenied');

    expect(device.openedPages).toEqual(['appSettings']);
  });
});
