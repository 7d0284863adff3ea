import mapValues from 'lodash/mapValues';
import min from 'lodash/min';
import noop from 'lodash/noop';
import sum from 'lodash/sum';
import truncate from 'lodash/truncate';
import without from 'lodash/without';

import {
  createFakeAppState,
  createFakeBackgroundService,
  createFakeNotifications,
} from '../../test/fakes/deviceServices';
import {followControl} from '../simulation/deviceServices';
import {createAlarm} from './alarm';
import {createDocuments} from './documents';

const ALARM_VOLUME_PCT = 80;
const ALARM_VOLUME_PCT_BY_PROBLEM = {doNotDisturb: 0, alarmMuted: 0, alarmQuiet: 14};

const getPermissionStatus = (device, name) => device.getControls().permissions[name] ?? 'granted';

/** The simulated user allows every request. Only the panel blocks a permission. */
const createPermissions = ({device, showDialog}) => ({
  checkPermission: async name => getPermissionStatus(device, name),
  requestPermission: async name => {
    if (getPermissionStatus(device, name) === 'denied') {
      device.setControls({permissions: {[name]: 'granted'}});
    }
    return getPermissionStatus(device, name);
  },
  openAppSettings: async () => {
    const choice = await showDialog({
      title: 'Phone settings',
      body: 'A real phone opens its settings page for Ridgecall here.',
      choices: ['Allow all permissions'],
    });
    if (choice) {
      device.setControls({
        permissions: mapValues(device.getControls().permissions, () => 'granted'),
      });
    }
  },
});

const createNotifications = ({device, setSystem}, clock) => {
  const notifications = createFakeNotifications(clock);
  notifications.onChange(() => setSystem({notifications: notifications.listShown()}));

  const isAllowed = () => getPermissionStatus(device, 'notifications') === 'granted';
  return {
    ...notifications,
    showNotification: async notification => {
      if (isAllowed()) {
        await notifications.showNotification(notification);
      }
    },
    scheduleNotification: async (notification, delayMs) =>
      isAllowed()
        ? notifications.scheduleNotification(notification, delayMs)
        : notifications.cancelNotification(notification.id),
    getAlertSettings: async () => {
      const {alertProblems} = device.getControls();
      const volumesPct = alertProblems.map(problem => ALARM_VOLUME_PCT_BY_PROBLEM[problem]);
      return {
        problems: [...(isAllowed() ? [] : ['notificationsDenied']), ...alertProblems],
        alarmVolumePct: min(volumesPct) ?? ALARM_VOLUME_PCT,
        hasCriticalAlerts: false,
      };
    },
    // Stands for a user who fixes the problem in the system's settings.
    openAlertSettings: async problem =>
      device.setControls(
        problem === 'notificationsDenied'
          ? {permissions: {notifications: 'granted'}}
          : {alertProblems: without(device.getControls().alertProblems, problem)},
      ),
  };
};

const createAppState = ({device}) => {
  const appState = createFakeAppState();
  // System settings are changed outside the app, so each change ends with a return to it.
  followControl(
    device,
    ({isLocked, permissions, alertProblems}) => ({isLocked, permissions, alertProblems}),
    ({isLocked}) => appState.setForeground(!isLocked),
  );
  return appState;
};

const createVibration = ({setSystem}, clock) => {
  let endTimerId = null;
  const cancelVibration = () => {
    clock.clearTimeout(endTimerId);
    setSystem({isVibrating: false});
  };
  const vibratePattern = timings => {
    clock.clearTimeout(endTimerId);
    endTimerId = clock.setTimeout(cancelVibration, sum(timings));
    setSystem({isVibrating: true});
  };
  return {vibratePattern, cancelVibration};
};

const createDialer = ({showDialog}) => ({
  openDialer: async phoneNumber => {
    showDialog({
      title: `Call ${phoneNumber}`,
      body: 'A real phone opens its dialer here. The preview makes no call.',
      choices: [],
    });
  },
});

const SHARE_PREVIEW_LENGTH = 400;

const downloadFile = ({name, text, mimeType}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

const createSharing = ({showDialog}) => ({
  shareText: text => showDialog({title: 'Share', body: text, choices: []}),
  shareFile: async file => {
    const body = truncate(file.text, {length: SHARE_PREVIEW_LENGTH});
    if (await showDialog({title: `Share ${file.name}`, body, choices: ['Download']})) {
      downloadFile(file);
    }
  },
});

/** The services of the operating system. What they show is drawn by the host, over the iframe. */
export const createSystemServices = ({phone, clock}) => ({
  permissions: createPermissions(phone),
  notifications: createNotifications(phone, clock),
  alarm: createAlarm(phone),
  appState: createAppState(phone),
  vibration: createVibration(phone, clock),
  dialer: createDialer(phone),
  documents: createDocuments(phone),
  sharing: createSharing(phone),
  backgroundService: createFakeBackgroundService(),
  // A browser may refuse clipboard access; the phone's clipboard reports no failure either.
  clipboard: {copyText: text => navigator.clipboard.writeText(text).catch(noop)},
});
