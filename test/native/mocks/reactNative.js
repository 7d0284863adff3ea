import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import {AppRegistry, AppState, Linking, Platform, Vibration} from 'react-native';

const defineGetter = (object, name, get) =>
  Object.defineProperty(object, name, {configurable: true, get});

/** Connects the Jest preset's mocks of React Native's own device modules to `device`. */
export const connectReactNative = device => {
  defineGetter(Platform, 'OS', () => device.os);
  defineGetter(Platform, 'Version', () => (device.os === 'ios' ? '26.0' : device.apiLevel));
  defineGetter(AppState, 'currentState', () => device.appState);
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: device.events.on(type === 'change' ? 'appState' : type, listener),
  }));

  // React Native warns when a second adapter registers the same task.
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

  Linking.canOpenURL.mockImplementation(async () => device.hasTelephony);
  Linking.openURL.mockImplementation(async url => device.openedPages.push(url));
  Linking.sendIntent.mockImplementation(async action => device.openedPages.push(action));
  Linking.openSettings.mockImplementation(async () => device.openedPages.push('appSettings'));

  // Android's pattern alternates between a delay and a pulse duration.
  Vibration.vibrate.mockImplementation(pattern => {
    device.vibrationPulses = chunk(pattern, 2)
      .filter(pair => pair.length === 2)
      .map(([, durationMs], index) => [sum(pattern.slice(0, 2 * index + 1)), durationMs]);
  });
  Vibration.cancel.mockImplementation(() => {
    device.vibrationPulses = [];
  });
};
