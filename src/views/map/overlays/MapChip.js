import {ActivityIndicator, View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {getFloatingStyle, MAX_MAP_FONT_SCALE} from '../mapTheme';

/** A short status on the map. With `onPress` it is a button with `icon`, and otherwise it is busy. */
const MapChip = ({icon, label, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.chip, onPress && styles.button]}>
      {onPress ? (
        <Icon name={icon} size={20} color={colors.primaryText} />
      ) : (
        <ActivityIndicator color={colors.primaryText} />
      )}
      <AppText
        variant="caption"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Container>
  );
};

const useStyles = createStyleHook(colors => ({
  chip: {
    ...getFloatingStyle(colors),
    maxWidth: '100%',
    paddingLeft: 12,
    paddingRight: 16,
    paddingVertical: 8,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  button: {minHeight: TOUCH_TARGET_SIZE},
  label: {flexShrink: 1},
}));

export default MapChip;
