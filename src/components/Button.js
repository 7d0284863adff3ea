import {ActivityIndicator, StyleSheet} from 'react-native';

import {applyOpacity, radius, useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const getVariants = colors => ({
  primary: {backgroundColor: colors.primary, color: colors.onPrimary},
  secondary: {backgroundColor: colors.surfaceVariant, color: colors.text},
  success: {backgroundColor: colors.success, color: colors.background},
  warning: {backgroundColor: colors.warning, color: colors.onWarning},
  destructive: {backgroundColor: colors.warningContainer, color: colors.warning},
  text: {backgroundColor: 'transparent', color: colors.textSecondary},
  light: {backgroundColor: colors.text, color: colors.background},
  translucent: {backgroundColor: applyOpacity(colors.text, 0.12), color: colors.text},
});

const Button = ({label, icon, variant = 'primary', isLoading, disabled, style, ...props}) => {
  const {colors} = useTheme();
  const {backgroundColor, color} = getVariants(colors)[variant];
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
