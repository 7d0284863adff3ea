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

export const createFakeNotifications = () => {
  const events = createNanoEvents();
  const notificationsById = new Map();
  const history = [];
  let alertProblems = [];

  const cancelNotification = async id => {
    notificationsById.delete(id);
    events.emit('change');
  };

  return {
    nameChannels: async () => {},
    showNotification: async notification => {
      notificationsById.set(notification.id, notification);
      history.push(notification);
      events.emit('change');
    },
    cancelNotification,
    cancelAllNotifications: async () => [...notificationsById.keys()].forEach(cancelNotification),
    onNotificationPress: listener => events.on('press', listener),
    getAlertProblems: async () => alertProblems,
    // Stands for a user who fixes the problem in the system's settings.
    openAlertSettings: async problem => {
      alertProblems = alertProblems.filter(item => item !== problem);
    },

    listShown: () => [...notificationsById.values()],
    listHistory: () => history,
    setAlertProblems: problems => {
      alertProblems = problems;
    },
    pressNotification: ({id, data}) => {
      cancelNotification(id);
      if (data.packId) {
        events.emit('press', data);
      }
    },
    onChange: listener => events.on('change', listener),
  };
};

export const createFakeBackgroundService = () => {
  const state = {radioService: null, trackingService: null, isScreenAwake: false};
  const updateState = async changes => {
    Object.assign(state, changes);
  };
  return {
    startRadioService: radioService => updateState({radioService}),
    stopRadioService: () => updateState({radioService: null}),
    startTrackingService: trackingService => updateState({trackingService}),
    stopTrackingService: () => updateState({trackingService: null}),
    setScreenAwake: isScreenAwake => updateState({isScreenAwake}),

    getState: () => ({...state}),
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
