import {Mutex} from 'async-mutex';
import isEmpty from 'lodash/isEmpty';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import {createNanoEvents} from 'nanoevents';
import {Platform} from 'react-native';
import notifee, {AlarmType, EventType, TriggerType} from 'react-native-notify-kit';

import {SECOND_MS} from '../timeUnits';
import {
  allowsCriticalAlerts,
  getAlertSettings,
  isAuthorized,
  openAlertSettings,
} from './alertSettings';
import {
  buildAndroidNotification,
  buildChannel,
  buildIosCategory,
  buildIosNotification,
} from './notificationContent';
import {systemModule} from './systemModule';

/**
 * @typedef {object} AppNotification
 * @property {string} id A notification replaces the one with the same id.
 * @property {'message' | 'urgent' | 'sos' | 'radio'} channel
 * @property {string} title
 * @property {string} body
 * @property {Object<string, string>} data Passed to the listeners of a press or an action.
 * @property {{id: string, title: string}[]} [actions]
 *   Up to three buttons. They work on a locked phone, and start a killed app without a screen.
 */

// iOS plays a notification sound once, for under 30 s, so an SOS is scheduled repeatedly.
const IOS_REPEAT_INTERVAL_MS = 30 * SECOND_MS;
const IOS_REPEAT_COUNT = 9;
const REPEAT_ID_SEPARATOR = '/repeat/';
// Long enough for a killed app to start, connect to the radio and send an answer.
const ACTION_HANDLING_MS = 25 * SECOND_MS;
// The SOS channel of release 1.0.0. It has a sound, which an app cannot remove from a channel.
const SOUNDING_SOS_CHANNEL_ID = 'sos';

const getRepeatIds = id =>
  Platform.OS === 'ios' ? times(IOS_REPEAT_COUNT, index => id + REPEAT_ID_SEPARATOR + index) : [];
const getOriginalId = id => id.split(REPEAT_ID_SEPARATOR)[0];

// This alarm type fires in Doze and needs no permission. Android may delay it by a few minutes.
const buildTrigger = delayMs => ({
  type: TriggerType.TIMESTAMP,
  timestamp: Date.now() + delayMs,
  alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
});

/** iOS takes buttons from a category, and each registration replaces all earlier categories. */
const registerIosActions = async actions => {
  const storedCategories = await notifee.getNotificationCategories();
  const actionLists = [actions, ...storedCategories.map(category => category.actions)];
  await notifee.setNotificationCategories(uniqBy(actionLists.map(buildIosCategory), 'id'));
};

/** Returns null without the permission, since the library would reject. Alerts reports that. */
const prepareContent = async notification => {
  const settings = await notifee.getNotificationSettings();
  if (!isAuthorized(settings)) {
    return null;
  }
  if (Platform.OS === 'android') {
    return buildAndroidNotification(notification);
  }
  if (notification.actions) {
    await registerIosActions(notification.actions);
  }
  return buildIosNotification(notification, {canBeCritical: allowsCriticalAlerts(settings)});
};

const showNotification = async notification => {
  const content = await prepareContent(notification);
  if (!content) {
    return;
  }
  await notifee.displayNotification(content);
  const repeatIds = notification.channel === 'sos' ? getRepeatIds(notification.id) : [];
  for (const [index, id] of repeatIds.entries()) {
    const trigger = buildTrigger((index + 1) * IOS_REPEAT_INTERVAL_MS);
    await notifee.createTriggerNotification({...content, id}, trigger);
  }
};

const cancelNotification = id => notifee.cancelAllNotifications([id, ...getRepeatIds(id)]);

const scheduleNotification = async (notification, delayMs) => {
  await cancelNotification(notification.id);
  const content = await prepareContent(notification);
  if (content) {
    await notifee.createTriggerNotification(content, buildTrigger(delayMs));
  }
};

const nameChannels = async nameByChannel => {
  const entries = Object.entries(nameByChannel);
  await notifee.createChannels(entries.map(([channel, name]) => buildChannel(channel, name)));
  await notifee.deleteChannel(SOUNDING_SOS_CHANNEL_ID);
};

const registerEventHandlers = mutex => {
  const emitter = createNanoEvents();
  // The press that launches the app is an ordinary event, but arrives before there is a listener.
  let undeliveredData = null;

  const handleEvent = async ({type, detail: {notification, pressAction}}) => {
    if (type === EventType.ACTION_PRESS) {
      systemModule.delaySuspension(ACTION_HANDLING_MS);
      emitter.emit('action', {actionId: pressAction.id, data: notification.data});
    } else if (type === EventType.PRESS && !isEmpty(notification.data)) {
      undeliveredData = emitter.events.press?.length > 0 ? null : notification.data;
      emitter.emit('press', notification.data);
    } else {
      return;
    }
    // Android removes a pressed notification itself. On iOS its scheduled repeats remain.
    await mutex.runExclusive(() => cancelNotification(getOriginalId(notification.id)));
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  const onNotificationPress = listener => {
    const data = undeliveredData;
    undeliveredData = null;
    if (data) {
      listener(data);
    }
    return emitter.on('press', listener);
  };

  return {onNotificationPress, onNotificationAction: listener => emitter.on('action', listener)};
};

export const createNotifications = () => {
  // The library runs calls on a thread pool, where a cancellation could overtake the display.
  const mutex = new Mutex();

  return {
    nameChannels: nameByChannel => mutex.runExclusive(() => nameChannels(nameByChannel)),
    showNotification: notification => mutex.runExclusive(() => showNotification(notification)),
    /** The system shows `notification` after `delayMs`, also if the app is suspended or dead. */
    scheduleNotification: (notification, delayMs) =>
      mutex.runExclusive(() => scheduleNotification(notification, delayMs)),
    cancelNotification: id => mutex.runExclusive(() => cancelNotification(id)),
    cancelAllNotifications: () => mutex.runExclusive(() => notifee.cancelAllNotifications()),
    ...registerEventHandlers(mutex),
    getAlertSettings,
    openAlertSettings,
  };
};
