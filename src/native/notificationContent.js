import escapeHtml from 'lodash/escape';
import {AndroidCategory, AndroidImportance, AndroidStyle} from 'react-native-notify-kit';

import {DARK_PALETTE} from '../assets/palette';

export const ANDROID_ICON_NAME = 'ic_notification';
export const ANDROID_ICON_COLOR = DARK_PALETTE.primary;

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
  // SosChannel.kt creates this channel first, with the alarm audio usage.
  sos: {
    alert: {importance: AndroidImportance.HIGH, sound: 'sos_alarm', vibrationPattern: [300, 700]},
    android: {category: AndroidCategory.ALARM, lightUpScreen: true, loopSound: true},
    ios: {sound: 'sos_alarm.wav', interruptionLevel: 'timeSensitive'},
  },
  radio: {
    alert: {importance: AndroidImportance.DEFAULT, sound: 'default'},
    android: {category: AndroidCategory.STATUS},
    ios: {sound: 'default'},
  },
  service: {
    alert: {importance: AndroidImportance.LOW, badge: false, vibration: false},
    android: {category: AndroidCategory.SERVICE, onlyAlertOnce: true, showTimestamp: false},
    ios: {interruptionLevel: 'passive'},
  },
};

export const buildChannel = (id, name) => ({id, name, ...CHANNELS[id].alert});

// The library passes titles and bodies to Android's HTML parser.
const toHtml = text => escapeHtml(text).replaceAll('\n', '<br>');

export const buildAndroidNotification = ({id, channel, title, body, data}, androidOptions) => ({
  id,
  title: toHtml(title),
  body: toHtml(body),
  data,
  android: {
    channelId: channel,
    smallIcon: ANDROID_ICON_NAME,
    color: ANDROID_ICON_COLOR,
    showTimestamp: true,
    // This style makes a long body expandable. The library rejects it with empty text.
    style: body ? {type: AndroidStyle.BIGTEXT, text: toHtml(body)} : undefined,
    ...CHANNELS[channel].alert,
    ...CHANNELS[channel].android,
    ...androidOptions,
  },
});

export const buildIosNotification = ({id, channel, title, body, data}) => ({
  id,
  title,
  body,
  data,
  ios: CHANNELS[channel].ios,
});
