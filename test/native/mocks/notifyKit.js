import {createFallibleFunctions} from './failures';
import {hasPermission} from './systemPermissions';

const requireLibraryFile = file => jest.requireActual(`react-native-notify-kit/dist/${file}`);

/** Runs one of the library's own validators, which also fills in its defaults. */
const validate = (type, value) => requireLibraryFile(`validators/validate${type}`).default(value);

/** Shows the scheduled notifications whose time has come, as the system does without the app. */
export const deliverDueNotifications = ({
  notifications: {displayed, scheduled, deliveredTitles},
}) => {
  for (const [id, notification] of scheduled) {
    if (notification.trigger.timestamp <= Date.now()) {
      scheduled.delete(id);
      displayed.set(id, notification);
      deliveredTitles.push(notification.title);
    }
  }
};

const createChannelFunctions = device => {
  // Android changes only the name of an existing channel.
  const createChannel = channel => {
    const {id, name, importance, sound} = validate('AndroidChannel', channel);
    const {channels} = device.notifications;
    channels.set(id, {importance, soundURI: sound, ...channels.get(id), name});
  };

  return {
    createChannels: channels => channels.forEach(createChannel),
    deleteChannel: id => device.notifications.channels.delete(id),
    getChannel: id => (device.apiLevel >= 26 && device.notifications.channels.get(id)) || null,
  };
};

const createDisplayFunctions = device => {
  const validateNotification = notification =>
    device.os === 'android'
      ? {...notification, android: validate('AndroidNotification', notification.android)}
      : {...notification, ios: validate('IOSNotification', notification.ios)};

  return {
    displayNotification: notification => {
      if (!hasPermission(device, 'notifications')) {
        throw new Error('POST_NOTIFICATIONS permission is not granted.');
      }
      device.notifications.displayed.set(notification.id, validateNotification(notification));
    },
    createTriggerNotification: (notification, trigger) => {
      device.notifications.scheduled.set(notification.id, {
        ...validateNotification(notification),
        trigger: validate('Trigger', trigger),
      });
    },
    cancelAllNotifications: ids => {
      deliverDueNotifications(device);
      const {displayed, scheduled} = device.notifications;
      for (const id of ids ?? [...displayed.keys(), ...scheduled.keys()]) {
        displayed.delete(id);
        scheduled.delete(id);
      }
    },
    getNotificationCategories: () => device.notifications.categories,
    setNotificationCategories: categories => {
      device.notifications.categories = categories.map(category =>
        validate('IOSCategory', category),
      );
    },
  };
};

const createSettingsFunctions = device => ({
  getNotificationSettings: () => ({
    authorizationStatus: Number(hasPermission(device, 'notifications')),
    android: {fullScreenIntent: Number(device.notifications.canUseFullScreen)},
    ios: {
      sound: Number(device.notifications.isSoundEnabled),
      criticalAlert: device.notifications.criticalAlert,
    },
  }),
  isBatteryOptimizationEnabled: () =>
    device.os === 'android' && device.notifications.isBatteryOptimized,
  openBatteryOptimizationSettings: () => {
    device.openedPages.push('batterySettings');
  },
  openNotificationSettings: channelId => {
    if (device.os === 'android') {
      device.openedPages.push(channelId ? `channelSettings/${channelId}` : 'notificationSettings');
    }
  },
});

export const createNotifyKitMock = device => {
  const subscribe = (isForegroundHandler, handleEvent) =>
    device.events.on('notification', event => {
      if (isForegroundHandler === (device.appState === 'active')) {
        handleEvent(event);
      }
    });

  return {
    __esModule: true,
    ...requireLibraryFile('types/Notification'),
    ...requireLibraryFile('types/NotificationAndroid'),
    ...requireLibraryFile('types/NotificationIOS'),
    ...requireLibraryFile('types/Trigger'),
    default: {
      ...createFallibleFunctions(device, {
        ...createChannelFunctions(device),
        ...createDisplayFunctions(device),
        ...createSettingsFunctions(device),
      }),
      onBackgroundEvent: handleEvent => subscribe(false, handleEvent),
      onForegroundEvent: handleEvent => subscribe(true, handleEvent),
    },
  };
};
