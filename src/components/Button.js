import {ActivityIndicator, StyleSheet} from 'react-native';

import {applyOpacity, palette} from '../assets/palette';
import {radius} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {backgroundColor: palette.primary, color: palette.onPrimary},
  secondary: {backgroundColor: palette.surfaceVariant, color: palette.text},
  danger: {backgroundColor: applyOpacity(palette.danger, 0.16), color: palette.danger},
  text: {backgroundColor: 'transparent', color: palette.textSecondary},
  light: {backgroundColor: palette.text, color: palette.onPrimary},
  translucent: {backgroundColor: applyOpacity(palette.white, 0.12), color: palette.text},
};

const Button = ({label, icon, variant = 'primary', isLoading, disabled, style, ...props}) => {
  const {backgroundColor, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, {backgroundColor}, style]}
      {...props}>
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={color} />}
      <AppText
        variant="bodyBold"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1},
});

export default Button;
