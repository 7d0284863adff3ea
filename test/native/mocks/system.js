export const createClipboardMock = device => ({
  setString: text => {
    device.clipboardText = text;
  },
});

export const createDeviceInfoMock = device => ({
  getPowerStateSync: () => device.powerState,
  getVersion: () => '1.0.0',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '26.0',
  getModel: () => 'iPhone 15',
});

export const createHapticFeedbackMock = device => ({
  // Core Haptics plays concurrent patterns on top of each other.
  triggerPattern: events => {
    device.vibrationPulses.push(...events.map(({time, duration}) => [time, duration]));
  },
  stop: () => {
    device.vibrationPulses = [];
  },
});

/** `receiveUrl` stands for the system, which stores the URL and tells the listeners. */
export const createLinkingMock = () => {
  const listeners = new Set();
  let linkingUrl = null;
  return {
    getLinkingURL: () => linkingUrl,
    clearInitialURL: () => {
      linkingUrl = null;
    },
    addEventListener: (eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    receiveUrl: url => {
      linkingUrl = url;
      listeners.forEach(listener => listener({url}));
    },
  };
};

/** `receiveShare` stands for Android's share intent, which has no URL of its own. */
export const createSharingMock = device => {
  let payloads = [];
  return {
    shareAsync: jest.fn(async () => {}),
    getSharedPayloads: () => {
      if (device.os === 'ios') {
        throw new Error('the app has no share extension');
      }
      return payloads;
    },
    clearSharedPayloads: () => {
      payloads = [];
    },
    receiveShare: value => {
      payloads = [{value}];
    },
  };
};
