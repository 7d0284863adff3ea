export const palette = {
  background: '#121010',
  surface: '#1C1918',
  surfaceVariant: '#2A2624',
  outline: '#383230',
  primary: '#E05E3F',
  onPrimary: '#1A0803',
  primaryText: '#FF9678',
  primaryContainer: '#43261F',
  secondary: '#EBB3A9',
  outgoingBubble: '#6A2C1C',
  onOutgoingBubble: '#FFD9CD',
  text: '#F5EFEC',
  textSecondary: '#B9AFAA',
  success: '#5FD39A',
  warning: '#FFB84D',
  warningContainer: '#392B14',
  info: '#7CC4FF',
  danger: '#FF8A9B',
  sos: '#D91E45',
  sosBackground: '#1E080D',
  white: '#FFFFFF',
  black: '#000000',
};

export const MEMBER_COLORS = ['#7CC4FF', '#8FD694', '#D7A8FF', '#FFD166', '#6FDCD0', '#F7A8C4'];

/** `color` is a six-digit hex color and `opacity` is from 0 to 1. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
