import {Mutex} from 'async-mutex';
import isEmpty from 'lodash/isEmpty';
import times from 'lodash/times';
import {createNanoEvents} from 'nanoevents';
import {Linking, Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';

import {SECOND_MS} from '../timeUnits';
import {buildAndroidNotification, buildChannel, buildIosNotification} from './notificationContent';

// iOS plays a notification sound once, for under 30 s, so the SOS alarm is scheduled repeatedly.
const IOS_REPEAT_INTERVAL_MS = 30 * SECOND_MS;
const IOS_REPEAT_COUNT = 9;
const REPEAT_ID_SEPARATOR = '/repeat/';

const getRepeatIds = id => times(IOS_REPEAT_COUNT, index => id + REPEAT_ID_SEPARATOR + index);
const getOriginalId = id => id.split(REPEAT_ID_SEPARATOR)[0];

const scheduleRepeats = async notification => {
  for (const [index, id] of getRepeatIds(notification.id).entries()) {
    await notifee.createTriggerNotification(buildIosNotification({...notification, id}), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + (index + 1) * IOS_REPEAT_INTERVAL_MS,
    });
  }
};

const isAuthorized = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const showNotification = async notification => {
  // The library rejects without the permission, which getAlertProblems reports instead.
  if (!isAuthorized(await notifee.getNotificationSettings())) {
    return;
  }
  if (Platform.OS === 'android') {
    await notifee.displayNotification(buildAndroidNotification(notification));
    return;
  }
  await notifee.displayNotification(buildIosNotification(notification));
  if (notification.channel === 'sos') {
    await scheduleRepeats(notification);
  }
};

const cancelNotification = id =>
  Platform.OS === 'android'
    ? notifee.cancelDisplayedNotification(id)
    : notifee.cancelAllNotifications([id, ...getRepeatIds(id)]);

const nameChannels = nameByChannel =>
  notifee.createChannels(Object.entries(nameByChannel).map(([id, name]) => buildChannel(id, name)));

const isSosSilenced = async settings => {
  if (Platform.OS === 'ios') {
    return settings.ios.sound !== IOSNotificationSetting.ENABLED;
  }
  // The channel is null on Android 7.
  const channel = await notifee.getChannel('sos');
  return channel !== null && (channel.importance < AndroidImportance.DEFAULT || !channel.soundURI);
};

const getAlertProblems = async () => {
  const settings = await notifee.getNotificationSettings();
  const problems = [];
  if (!isAuthorized(settings)) {
    problems.push('notificationsDenied');
  } else if (await isSosSilenced(settings)) {
    problems.push('sosChannelBlocked');
  }
  if (await notifee.isBatteryOptimizationEnabled()) {
    problems.push('batteryOptimized');
  }
  return problems;
};

const ANDROID_SETTINGS_ACTIONS = {
  notificationsDenied: () => notifee.openNotificationSettings(),
  sosChannelBlocked: () => notifee.openNotificationSettings('sos'),
  batteryOptimized: () => notifee.openBatteryOptimizationSettings(),
};

const openAlertSettings = problem =>
  Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[problem]() : Linking.openSettings();

/** Registers the library's event handlers and returns `onNotificationPress`. */
const registerPressHandlers = mutex => {
  const emitter = createNanoEvents();
  // The press that launches the app is an ordinary event, but arrives before there is a listener.
  let undeliveredData = null;

  const handleEvent = async ({type, detail}) => {
    // The radio service's notification has no data and only opens the app.
    if (type !== EventType.PRESS || isEmpty(detail.notification.data)) {
      return;
    }
    const {data} = detail.notification;
    undeliveredData = emitter.events.press?.length > 0 ? null : data;
    emitter.emit('press', data);
    // Android removes a pressed notification itself. On iOS its scheduled repeats remain.
    await mutex.runExclusive(() => cancelNotification(getOriginalId(detail.notification.id)));
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    const data = undeliveredData;
    undeliveredData = null;
    if (data) {
      listener(data);
    }
    return emitter.on('press', listener);
  };
};

export const createNotifications = () => {
  // The library runs calls on a thread pool, where a cancellation could overtake the display.
  const mutex = new Mutex();

  return {
    nameChannels: nameByChannel => mutex.runExclusive(() => nameChannels(nameByChannel)),
    showNotification: notification => mutex.runExclusive(() => showNotification(notification)),
    cancelNotification: id => mutex.runExclusive(() => cancelNotification(id)),
    cancelAllNotifications: () => mutex.runExclusive(() => notifee.cancelAllNotifications()),
    onNotificationPress: registerPressHandlers(mutex),
    getAlertProblems,
    openAlertSettings,
  };
};
