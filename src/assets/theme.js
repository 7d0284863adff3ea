import {DarkTheme} from '@react-navigation/native';
import {MD3DarkTheme} from 'react-native-paper';

import {applyOpacity, palette} from './palette';

export const radius = {button: 16, card: 20, bubbleCorner: 6, sheet: 24};

export const TOUCH_TARGET_SIZE = 48;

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

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    background: palette.background,
    surface: palette.surface,
    surfaceVariant: palette.surfaceVariant,
    onSurface: palette.text,
    onSurfaceVariant: palette.textSecondary,
    inverseSurface: palette.text,
    inverseOnSurface: palette.background,
    outline: palette.outline,
    error: palette.danger,
    backdrop: applyOpacity(palette.black, 0.65),
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: palette.primaryText,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.surface,
    notification: palette.primary,
  },
};
