import {Appearance} from 'react-native';

const COLOR_SCHEMES = {dark: 'dark', daylight: 'light', system: 'unspecified'};

/** Styles what the system draws inside the app: dialogs, pickers and Android's navigation bar. */
export const createSystemAppearance = () => ({
  setAppearance: appearance => Appearance.setColorScheme(COLOR_SCHEMES[appearance]),
});
