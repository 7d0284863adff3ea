import escapeHtml from 'lodash/escape';
import {AppState} from 'react-native';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from 'react-native-notify-kit';

import {DARK_PALETTE} from '../assets/palette';

const ANDROID_ICON_NAME = 'ic_notification';
const ANDROID_ICON_COLOR = DARK_PALETTE.primary;

/**
 * `alert` configures the Android channel, and each notification on Android 7, which has no
 * channels. `android` and `ios` configure each notification.
 */
const CHANNELS = {
  message: {
    alert: {importance: AndroidImportance.HIGH, sound: 'default'},
    android: {category: AndroidCategory.MESSAGE},
    ios: {sound: 'default'},
  },
  urgent: {
    alert: {
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: [100, 600, 200, 600, 200, 600],
    },
    android: {category: AndroidCategory.MESSAGE, lightUpScreen: true},
    ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
  },
  // The alarm service makes the sound. iOS plays it at the media volume, which can be 0, so in the
  // background the notification sounds too.
  sos: {
    androidChannelId: 'sosAlarm',
    alert: {importance: AndroidImportance.HIGH, vibration: false},
    android: {
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      lightUpScreen: true,
      ongoing: true,
    },
    ios: {
      sound: 'sos_alarm.wav',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {banner: false, sound: false},
    },
  },
  radio: {
    alert: {importance: AndroidImportance.DEFAULT, sound: 'default'},
    android: {category: AndroidCategory.STATUS},
    ios: {sound: 'default'},
  },
  // Only ServiceNotifications.kt posts to this channel.
  service: {alert: {importance: AndroidImportance.LOW, badge: false, vibration: false}},
};

const CRITICAL_ALERT = {critical: true, criticalVolume: 1, interruptionLevel: 'critical'};
const FULL_SCREEN = {fullScreenAction: {id: 'default'}};

export const getAndroidChannelId = channel => CHANNELS[channel].androidChannelId ?? channel;

export const buildChannel = (channel, name) => ({
  id: getAndroidChannelId(channel),
  name,
  ...CHANNELS[channel].alert,
});

// The library passes titles and bodies to Android's HTML parser.
const toHtml = text => escapeHtml(text).replaceAll('\n', '<br>');

// While the app is on screen, a full-screen action would only pin a banner over its alarm screen.
const needsFullScreen = channel => channel === 'sos' && AppState.currentState !== 'active';

export const buildAndroidNotification = ({id, channel, title, body, data, actions = []}) => ({
  id,
  title: toHtml(title),
  body: toHtml(body),
  data,
  android: {
    channelId: getAndroidChannelId(channel),
    smallIcon: ANDROID_ICON_NAME,
    color: ANDROID_ICON_COLOR,
    showTimestamp: true,
    // This style makes a long body expandable. The library rejects it with empty text.
    style: body ? {type: AndroidStyle.BIGTEXT, text: toHtml(body)} : undefined,
    actions: actions.map(action => ({title: toHtml(action.title), pressAction: {id: action.id}})),
    ...CHANNELS[channel].alert,
    ...CHANNELS[channel].android,
    ...(needsFullScreen(channel) && FULL_SCREEN),
  },
});

export const buildIosCategory = actions => ({
  id: actions.map(action => action.id).join('+'),
  actions: actions.map(({id, title}) => ({id, title})),
});

export const buildIosNotification = (
  {id, channel, title, body, data, actions},
  {canBeCritical},
) => ({
  id,
  title,
  body,
  data,
  ios: {
    ...CHANNELS[channel].ios,
    ...(actions && {categoryId: buildIosCategory(actions).id}),
    ...(channel === 'sos' && canBeCritical && CRITICAL_ALERT),
  },
});
