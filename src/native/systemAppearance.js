import {Appearance} from 'react-native';

import {createAppState} from './appState';

const COLOR_SCHEMES = {dark: 'dark', daylight: 'light', system: 'unspecified'};

/** Styles what the system draws inside the app: dialogs, pickers and Android's navigation bar. */
export const createSystemAppearance = () => {
  let colorScheme = COLOR_SCHEMES.dark;
  const applyColorScheme = () => Appearance.setColorScheme(colorScheme);

  // iOS styles only the windows of connected scenes, and a background launch has none.
  createAppState().onForegroundChange(isForeground => isForeground && applyColorScheme());

  const setAppearance = appearance => {
    colorScheme = COLOR_SCHEMES[appearance];
    applyColorScheme();
  };

  return {setAppearance};
};
