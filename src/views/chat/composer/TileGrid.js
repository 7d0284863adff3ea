import chunk from 'lodash/chunk';
import {View} from 'react-native';

import {createStyleHook, radius} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

const Tile = ({icon, color, label, isUrgent, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, isUrgent && styles.urgentTile]}
      onPress={onPress}>
      <Icon name={icon} size={34} color={color} />
      <AppText isCentered maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

/** Large buttons for a gloved hand. `tiles` is [{icon, color, label, isUrgent, onPress}]. */
const TileGrid = ({tiles, columnCount}) => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowTiles.map(tile => (
            <Tile key={tile.label} {...tile} />
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  grid: {paddingHorizontal: 16, gap: 8},
  row: {flexDirection: 'row', gap: 8},
  tile: {
    flex: 1,
    minHeight: 92,
    paddingHorizontal: 4,
    paddingTop: 16,
    paddingBottom: 12,
    borderRadius: radius.button,
    alignItems: 'center',
    gap: 6,
    backgroundColor: colors.surfaceVariant,
  },
  urgentTile: {backgroundColor: colors.warningContainer},
  label: {maxWidth: '100%', fontSize: 14, lineHeight: 18, fontWeight: '500'},
}));

export default TileGrid;
