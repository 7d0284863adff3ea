import {StyleSheet} from 'react-native';

import {TOUCH_TARGET_SIZE, useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A button without a background, at the end of a banner or a heading. */
const TextButton = ({label, icon, color, ...touchableProps}) => {
  const {colors} = useTheme();
  const tintColor = color ?? colors.primaryText;
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={tintColor} />}
      <AppText
        variant="captionBold"
        color={tintColor}
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: {fontSize: 15, lineHeight: 20},
});

export default TextButton;
