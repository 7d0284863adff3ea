import {useWindowDimensions, View} from 'react-native';

import {createStyleHook, radius, TOUCH_TARGET_SIZE, useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_FONT_SCALE = 1.5;

/** A choice of one of a few `options`, {value, label, icon}, as tiles that wrap. */
const OptionTiles = ({label, options, value, minTileWidth, onChange}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const flexBasis = minTileWidth * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const renderOption = option => {
    const isSelected = option.value === value;
    const color = isSelected ? colors.primaryText : colors.text;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        style={[styles.tile, {flexBasis}, isSelected && styles.selectedTile]}
        onPress={() => onChange(option.value)}>
        {option.icon && <Icon name={option.icon} size={22} color={color} />}
        <AppText
          variant="captionBold"
          color={color}
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}>
          {option.label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map(renderOption)}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.surfaceVariant,
  },
  selectedTile: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
  label: {flexShrink: 1},
}));

export default OptionTiles;
