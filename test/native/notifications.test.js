import {AndroidImportance, EventType} from 'react-native-notify-kit';

import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createNotifications} from '../../src/native/notifications';

const MESSAGE = {id: 'thread', channel: 'message', title: 'Mara', body: 'Hi', data: {packId: 'a1'}};
const SOS = {...MESSAGE, id: 'alarm', channel: 'sos'};

let notifications;

const setUpNotifications = async os => {
  await resetDevice({os});
  setPermissionStatus(device, 'notifications', 'granted');
  notifications = createNotifications();
};
const listDisplayed = () => [...device.notifications.displayed.values()];
const listScheduled = () => [...device.notifications.scheduled.values()];
const emitEvent = (type, notification) =>
  device.events.emit('notification', {type, detail: {notification}});

jest.useFakeTimers();

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => setUpNotifications(os));

  test.each(['message', 'urgent', 'sos', 'radio', 'service'])(
    'replaces a %s notification that has the same id',
    async channel => {
      await notifications.showNotification({...MESSAGE, channel, body: ''});

      await notifications.showNotification({...MESSAGE, channel});

      expect(listDisplayed()).toMatchObject([{title: 'Mara', body: 'Hi'}]);
    },
  );

  test('resolves without the permission', async () => {
    setPermissionStatus(device, 'notifications', 'blocked');

    await expect(notifications.showNotification(MESSAGE)).resolves.toBeUndefined();
  });

  test.each(['cancelNotification', 'cancelAllNotifications'])(
    '%s removes an SOS whose display is still pending',
    async method => {
      await Promise.all([notifications.showNotification(SOS), notifications[method](SOS.id)]);

      expect([...listDisplayed(), ...listScheduled()]).toEqual([]);
    },
  );

  test.each([
    ['granted', []],
    ['blocked', ['notificationsDenied']],
  ])('reports the alert problems of a %s permission', async (status, expectedProblems) => {
    setPermissionStatus(device, 'notifications', status);

    expect(await notifications.getAlertProblems()).toEqual(expectedProblems);
  });
});

describe('presses', () => {
  const collectPresses = () => {
    const presses = [];
    notifications.onNotificationPress(data => presses.push(data));
    return presses;
  };

  beforeEach(() => setUpNotifications('android'));

  test.each(['active', 'background'])('are reported in the app state %s', state => {
    const presses = collectPresses();
    setAppState(state);

    emitEvent(EventType.PRESS, MESSAGE);

    expect(presses).toEqual([MESSAGE.data]);
  });

  test('that launch the app are reported to the first listener only', () => {
    emitEvent(EventType.PRESS, MESSAGE);

    expect([collectPresses(), collectPresses()]).toEqual([[MESSAGE.data], []]);
  });

  test.each([
    ['a dismissal', EventType.DISMISSED, MESSAGE],
    ['the service notification', EventType.PRESS, {id: 'radioService', data: {}}],
  ])('exclude %s', (title, type, notification) => {
    const presses = collectPresses();

    emitEvent(type, notification);

    expect(presses).toEqual([]);
  });
});

describe('Android', () => {
  beforeEach(() => setUpNotifications('android'));

  test("escapes users' text for the HTML parser", async () => {
    const expectedBody = 'wind &lt;5 &amp; dry<br>go';

    await notifications.showNotification({...MESSAGE, title: '<b>Jo', body: 'wind <5 & dry\ngo'});

    expect(listDisplayed()).toMatchObject([
      {title: '&lt;b&gt;Jo', body: expectedBody, android: {style: {text: expectedBody}}},
    ]);
  });

  test('loops the SOS sound, also after an update', async () => {
    await notifications.showNotification(SOS);

    expect(listDisplayed()[0].android).toMatchObject({loopSound: true, onlyAlertOnce: false});
  });

  test('creates and renames channels', async () => {
    await notifications.nameChannels({message: 'Messages', urgent: 'Urgent', sos: 'SOS'});

    await notifications.nameChannels({message: 'Nachrichten'});

    expect(Object.fromEntries(device.notifications.channels)).toMatchObject({
      message: {name: 'Nachrichten'},
      urgent: {name: 'Urgent'},
    });
  });

  test.each([
    ['blocked', {importance: AndroidImportance.NONE}],
    ['silent', {importance: AndroidImportance.LOW}],
    ['without a sound', {soundURI: undefined}],
  ])('reports an SOS channel that is %s', async (title, userChanges) => {
    Object.assign(device.notifications.channels.get('sos'), userChanges);

    expect(await notifications.getAlertProblems()).toEqual(['sosChannelBlocked']);
  });

  test('reports no channel problem on Android 7, which has no channels', async () => {
    device.apiLevel = 25;

    expect(await notifications.getAlertProblems()).toEqual([]);
  });

  test('reports battery optimization', async () => {
    device.notifications.isBatteryOptimized = true;

    expect(await notifications.getAlertProblems()).toEqual(['batteryOptimized']);
  });

  test.each([
    ['notificationsDenied', 'notificationSettings'],
    ['sosChannelBlocked', 'channelSettings/sos'],
    ['batteryOptimized', 'batterySettings'],
  ])('opens the settings page for %s', async (problem, expectedPage) => {
    await notifications.openAlertSettings(problem);

    expect(device.openedPages).toEqual([expectedPage]);
  });
});

describe('iOS', () => {
  beforeEach(() => setUpNotifications('ios'));

  test("shows users' text unescaped", async () => {
    await notifications.showNotification({...MESSAGE, body: 'wind <5 & dry'});

    expect(listDisplayed()[0].body).toBe('wind <5 & dry');
  });

  test('repeats an SOS every 30 s for 5 minutes', async () => {
    await notifications.showNotification(SOS);

    const delaysSeconds = listScheduled().map(
      ({trigger}) => (trigger.timestamp - Date.now()) / 1000,
    );
    expect(delaysSeconds).toEqual([30, 60, 90, 120, 150, 180, 210, 240, 270]);
  });

  test('stops repeating an SOS when one of its repeats is pressed', async () => {
    await notifications.showNotification(SOS);

    emitEvent(EventType.PRESS, listScheduled()[2]);
    await jest.advanceTimersByTimeAsync(0);

    expect(listScheduled()).toEqual([]);
  });

  test('reports that notification sounds are switched off', async () => {
    device.notifications.isSoundEnabled = false;

    expect(await notifications.getAlertProblems()).toEqual(['sosChannelBlocked']);
  });

  test("opens the app's settings page for an alert problem", async () => {
    await notifications.openAlertSettings('notificationsDenied');

    expect(device.openedPages).toEqual(['appSettings']);
  });
});
