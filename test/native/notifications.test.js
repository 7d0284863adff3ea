import {AlarmType, EventType, IOSNotificationSetting} from 'react-native-notify-kit';

import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createNotifications} from '../../src/native/notifications';

const MESSAGE = {id: 'thread', channel: 'message', title: 'Mara', body: 'Hi', data: {packId: 'a1'}};
const SOS = {...MESSAGE, id: 'alarm', channel: 'sos'};
const QUESTION = {
  ...MESSAGE,
  id: 'question',
  actions: [
    {id: 'ok', title: 'OK'},
    {id: 'needHelp', title: 'Need help'},
  ],
};

let notifications;

const setUpNotifications = async os => {
  await resetDevice({os});
  setPermissionStatus(device, 'notifications', 'granted');
  notifications = createNotifications();
};
const listDisplayed = () => [...device.notifications.displayed.values()];
const listScheduled = () => [...device.notifications.scheduled.values()];
const emitEvent = (type, notification, pressAction) =>
  device.events.emit('notification', {type, detail: {notification, pressAction}});

jest.useFakeTimers();

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => setUpNotifications(os));

  test.each(['message', 'urgent', 'sos', 'radio'])(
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

  test('hands the delay of a scheduled notification to the system', async () => {
    await notifications.scheduleNotification(MESSAGE, 120_000);

    expect(listScheduled()).toMatchObject([{trigger: {timestamp: Date.now() + 120_000}}]);
  });

  test('removes a shown notification when it is scheduled again', async () => {
    await notifications.showNotification(MESSAGE);

    await notifications.scheduleNotification(MESSAGE, 120_000);

    expect(listDisplayed()).toEqual([]);
  });

  test('cancels a scheduled notification', async () => {
    await notifications.scheduleNotification(MESSAGE, 120_000);

    await notifications.cancelNotification(MESSAGE.id);

    expect(listScheduled()).toEqual([]);
  });

  test('reports a button that is pressed in the background', () => {
    const actions = [];
    notifications.onNotificationAction(action => actions.push(action));
    setAppState('background');

    emitEvent(EventType.ACTION_PRESS, QUESTION, {id: 'needHelp'});

    expect(actions).toEqual([{actionId: 'needHelp', data: QUESTION.data}]);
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
    ['a notification without data', EventType.PRESS, {id: 'radioBattery', data: {}}],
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

  test('gives an SOS no sound, which would play on top of the alarm', async () => {
    await notifications.nameChannels({sos: 'SOS'});

    await notifications.showNotification(SOS);

    const {channelId} = listDisplayed()[0].android;
    expect(device.notifications.channels.get(channelId).soundURI).toBeUndefined();
  });

  test('deletes the SOS channel of release 1.0.0, which has a sound', async () => {
    device.notifications.channels.set('sos', {name: 'SOS', soundURI: 'raw/sos_alarm'});

    await notifications.nameChannels({sos: 'SOS'});

    expect([...device.notifications.channels.keys()]).toEqual(['sosAlarm']);
  });

  test.each([
    ['background', {id: 'default', launchActivity: 'default'}],
    ['active', undefined],
  ])(
    'in the app state %s, gives an SOS the full-screen action %j',
    async (state, expectedAction) => {
      setAppState(state);

      await notifications.showNotification(SOS);

      expect(listDisplayed()[0].android.fullScreenAction).toEqual(expectedAction);
    },
  );

  test('schedules with an alarm that fires in Doze and needs no permission', async () => {
    await notifications.scheduleNotification(MESSAGE, 120_000);

    expect(listScheduled()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('shows buttons that launch no activity, and so need no unlock', async () => {
    await notifications.showNotification(QUESTION);

    expect(listDisplayed()[0].android.actions).toEqual([
      {title: 'OK', pressAction: {id: 'ok'}},
      {title: 'Need help', pressAction: {id: 'needHelp'}},
    ]);
  });

  test('creates and renames channels', async () => {
    await notifications.nameChannels({message: 'Messages', urgent: 'Urgent', sos: 'SOS'});

    await notifications.nameChannels({message: 'Nachrichten'});

    expect(Object.fromEntries(device.notifications.channels)).toMatchObject({
      message: {name: 'Nachrichten'},
      urgent: {name: 'Urgent'},
    });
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

  test('makes an SOS and its repeats critical where the user has allowed that', async () => {
    device.notifications.criticalAlert = IOSNotificationSetting.ENABLED;

    await notifications.showNotification(SOS);

    const criticalAlert = {ios: {critical: true, criticalVolume: 1, interruptionLevel: 'critical'}};
    expect([listDisplayed()[0], listScheduled()[0]]).toMatchObject([criticalAlert, criticalAlert]);
  });

  test("makes an SOS time-sensitive in a build without Apple's entitlement", async () => {
    await notifications.showNotification(SOS);

    expect(listDisplayed()[0].ios.interruptionLevel).toBe('timeSensitive');
  });

  test('never makes a message critical', async () => {
    device.notifications.criticalAlert = IOSNotificationSetting.ENABLED;

    await notifications.showNotification({...MESSAGE, channel: 'urgent'});

    expect(listDisplayed()[0].ios.critical).toBeUndefined();
  });

  test("keeps a notification's buttons when a later one has others", async () => {
    await notifications.showNotification(QUESTION);

    await notifications.showNotification({...SOS, actions: [{id: 'silence', title: 'Silence'}]});

    const {categoryId} = listDisplayed()[0].ios;
    expect(device.notifications.categories.find(({id}) => id === categoryId).actions).toMatchObject(
      QUESTION.actions.map(action => ({...action, authenticationRequired: false})),
    );
  });
});
