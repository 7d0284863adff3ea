import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import memoize from 'lodash/memoize';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {DARK_PALETTE, DAYLIGHT_PALETTE} from './palette';

/**
 * @typedef {object} Theme
 * @property {boolean} isDark
 * @property {typeof DARK_PALETTE} colors
 * @property {object} paperTheme The same colors for react-native-paper.
 * @property {object} navigationTheme The same colors for React Navigation.
 */

export const radius = {button: 16, card: 20, bubbleCorner: 6, sheet: 24};

export const TOUCH_TARGET_SIZE = 48;

/** In a lower window, screens use their compact layouts. */
export const MIN_TALL_WINDOW_HEIGHT = 660;

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  bodyBold: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18},
  captionBold: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  small: {fontSize: 12, lineHeight: 16},
};

/** `color` is a six-digit hex color and `opacity` is from 0 to 1. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const createPaperTheme = (baseTheme, colors) => ({
  ...baseTheme,
  colors: {
    ...baseTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceVariant,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.background,
    outline: colors.outline,
    error: colors.warning,
    backdrop: colors.backdrop,
  },
});

const createNavigationTheme = (baseTheme, colors) => ({
  ...baseTheme,
  colors: {
    primary: colors.primaryText,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.surface,
    notification: colors.primary,
  },
});

/** @returns {Theme} */
const createTheme = ({isDark, colors}) => ({
  isDark,
  colors,
  paperTheme: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
  navigationTheme: createNavigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
});

export const THEMES = {
  dark: createTheme({isDark: true, colors: DARK_PALETTE}),
  daylight: createTheme({isDark: false, colors: DAYLIGHT_PALETTE}),
};

/** The values of the setting `appearance`: a key of THEMES, or 'system' to follow the phone. */
export const APPEARANCES = [...Object.keys(THEMES), 'system'];

export const ThemeContext = createContext(THEMES.dark);

/** @returns {Theme} */
export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet `getStyles(colors)`, which is created once per theme. */
export const createStyleHook = getStyles => {
  const getStyleSheet = memoize(colors => StyleSheet.create(getStyles(colors)));
  const useStyles = () => getStyleSheet(useTheme().colors);
  return useStyles;
};
