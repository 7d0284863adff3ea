import pickBy from 'lodash/pickBy';
import {Linking, Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';
import {openSettings} from 'react-native-permissions';

import {getAndroidChannelId} from './notificationContent';
import {systemModule} from './systemModule';

/**
 * The system settings that decide whether the user notices an SOS.
 *
 * @typedef {object} AlertSettings
 * @property {AlertProblem[]} problems The most serious one comes first.
 * @property {?number} alarmVolumePct Null on iOS, which reports neither volume nor Focus.
 * @property {boolean} hasCriticalAlerts iOS plays an SOS at full volume, whatever the settings.
 *
 * @typedef {'doNotDisturb' | 'alarmMuted' | 'notificationsDenied' | 'sosChannelBlocked'
 *   | 'alarmQuiet' | 'criticalAlertsOff' | 'fullScreenDenied' | 'batteryOptimized'} AlertProblem
 */

const MIN_AUDIBLE_VOLUME_PCT = 30;

export const isAuthorized = settings =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Without Apple's entitlement, the setting is NOT_SUPPORTED. */
export const allowsCriticalAlerts = settings =>
  settings.ios.criticalAlert === IOSNotificationSetting.ENABLED;

const listProblems = isPresentByProblem => Object.keys(pickBy(isPresentByProblem));

const readIosSettings = settings => ({
  problems: listProblems({
    notificationsDenied: !isAuthorized(settings),
    sosChannelBlocked:
      isAuthorized(settings) &&
      !allowsCriticalAlerts(settings) &&
      settings.ios.sound !== IOSNotificationSetting.ENABLED,
    criticalAlertsOff: settings.ios.criticalAlert === IOSNotificationSetting.DISABLED,
  }),
  alarmVolumePct: null,
  hasCriticalAlerts: allowsCriticalAlerts(settings),
});

const readAndroidSettings = async settings => {
  const {volumePct, isBlockedByDoNotDisturb} = await systemModule.getAlarmSettings();
  // The channel is null on Android 7.
  const channel = await notifee.getChannel(getAndroidChannelId('sos'));
  const isChannelBlocked = channel !== null && channel.importance < AndroidImportance.HIGH;
  return {
    problems: listProblems({
      doNotDisturb: isBlockedByDoNotDisturb,
      alarmMuted: volumePct === 0 && !isBlockedByDoNotDisturb,
      notificationsDenied: !isAuthorized(settings),
      sosChannelBlocked: isAuthorized(settings) && isChannelBlocked,
      alarmQuiet: volumePct > 0 && volumePct < MIN_AUDIBLE_VOLUME_PCT,
      fullScreenDenied: settings.android.fullScreenIntent === AndroidNotificationSetting.DISABLED,
      batteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    }),
    alarmVolumePct: volumePct,
    hasCriticalAlerts: false,
  };
};

/** @returns {Promise<AlertSettings>} */
export const getAlertSettings = async () => {
  const settings = await notifee.getNotificationSettings();
  return Platform.OS === 'ios' ? readIosSettings(settings) : readAndroidSettings(settings);
};

const openSoundSettings = () => Linking.sendIntent('android.settings.SOUND_SETTINGS');

const ANDROID_SETTINGS_ACTIONS = {
  doNotDisturb: openSoundSettings,
  alarmMuted: openSoundSettings,
  alarmQuiet: openSoundSettings,
  notificationsDenied: () => notifee.openNotificationSettings(),
  fullScreenDenied: () => openSettings('fullscreen'),
  sosChannelBlocked: () => notifee.openNotificationSettings(getAndroidChannelId('sos')),
  locationSwitchedOff: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  batteryOptimized: () => notifee.openBatteryOptimizationSettings(),
};

/** @param {AlertProblem | 'locationSwitchedOff'} problem */
export const openAlertSettings = problem =>
  Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[problem]() : Linking.openSettings();
