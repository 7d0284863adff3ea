import {createNanoEvents} from 'nanoevents';

export const createFakeAppState = () => {
  const events = createNanoEvents();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: listener => events.on('change', listener),

    setForeground: value => {
      isForeground = value;
      events.emit('change', value);
    },
  };
};

export const createFakeNotifications = clock => {
  const events = createNanoEvents();
  const notificationsById = new Map();
  const timerIdsById = new Map();
  const history = [];
  let alertSettings = {problems: [], alarmVolumePct: null, hasCriticalAlerts: false};

  const setAlertSettings = changes => {
    alertSettings = {...alertSettings, ...changes};
  };

  const showNotification = async notification => {
    notificationsById.set(notification.id, notification);
    history.push(notification);
    events.emit('change');
  };

  const cancelNotification = async id => {
    clock.clearTimeout(timerIdsById.get(id));
    if (notificationsById.delete(id)) {
      events.emit('change');
    }
  };

  return {
    nameChannels: async () => {},
    showNotification,
    scheduleNotification: async (notification, delayMs) => {
      cancelNotification(notification.id);
      const timerId = clock.setTimeout(() => showNotification(notification), delayMs);
      timerIdsById.set(notification.id, timerId);
    },
    cancelNotification,
    cancelAllNotifications: async () =>
      [...notificationsById.keys(), ...timerIdsById.keys()].forEach(cancelNotification),
    onNotificationPress: listener => events.on('press', listener),
    onNotificationAction: listener => events.on('action', listener),
    getAlertSettings: async () => alertSettings,
    // Stands for a user who fixes the problem in the system's settings.
    openAlertSettings: async problem =>
      setAlertSettings({problems: alertSettings.problems.filter(item => item !== problem)}),

    listShown: () => [...notificationsById.values()],
    listHistory: () => history,
    setAlertSettings,
    setAlertProblems: problems => setAlertSettings({problems}),
    pressNotification: ({id, data}) => {
      cancelNotification(id);
      if (data.packId) {
        events.emit('press', data);
      }
    },
    pressAction: ({id, data}, actionId) => {
      cancelNotification(id);
      events.emit('action', {actionId, data});
    },
    onChange: listener => events.on('change', listener),
  };
};

export const createFakeBackgroundService = () => {
  const state = {service: null, isScreenAwake: false};
  const updateState = async changes => {
    Object.assign(state, changes);
  };
  return {
    setService: service => updateState({service}),
    setScreenAwake: isScreenAwake => updateState({isScreenAwake}),
    delaySuspension: () => {},

    getState: () => ({...state}),
  };
};

export const createFakeAlarm = () => {
  let isSounding = false;
  const setSounding = async value => {
    isSounding = value;
  };
  return {
    startAlarm: () => setSounding(true),
    stopAlarm: () => setSounding(false),

    isSounding: () => isSounding,
  };
};

export const createFakeBattery = () => {
  let batteryState = {batteryPct: 82, isCharging: false};
  return {
    getBatteryState: () => batteryState,

    setBatteryState: changes => {
      batteryState = {...batteryState, ...changes};
    },
  };
};

export const createFakeClipboard = () => {
  const copiedTexts = [];
  return {copyText: text => copiedTexts.push(text), getCopiedText: () => copiedTexts.at(-1)};
};

export const createFakeDialer = () => {
  const numbers = [];
  return {openDialer: async number => numbers.push(number), getDialedNumber: () => numbers.at(-1)};
};

export const createFakeSharing = () => {
  const sharedItems = [];
  return {
    shareText: async text => sharedItems.push({text}),
    shareFile: async file => sharedItems.push(file),
    /** Returns {text} for a text, and {name, text, mimeType, uti} for a file. */
    getSharedItem: () => sharedItems.at(-1),
  };
};

export const createFakeSystemAppearance = () => {
  const appearances = [];
  return {
    setAppearance: appearance => appearances.push(appearance),
    getAppearance: () => appearances.at(-1),
  };
};

export const createFakeDocuments = () => {
  const events = createNanoEvents();
  let fileBytes = null;
  return {
    pickFile: async () => fileBytes && 'content://file',
    readFile: async (uri, {assertSize}) => {
      assertSize(fileBytes.length);
      return fileBytes;
    },
    watchOpenedFiles: onFile => events.on('open', onFile),

    /** Sets the file that the user picks or opens. */
    setFileText: text => {
      fileBytes = new TextEncoder().encode(text);
    },
    openFile: () => events.emit('open', 'content://file'),
  };
};
