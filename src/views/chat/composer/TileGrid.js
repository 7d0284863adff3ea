import chunk from 'lodash/chunk';
import {StyleSheet, View} from 'react-native';

import {palette} from '../../../assets/palette';
import {radius} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

const renderTile = ({icon, color, label, onPress}) => (
  <Touchable key={label} aria-label={label} style={styles.tile} onPress={onPress}>
    <Icon name={icon} size={34} color={color} />
    <AppText isCentered maxFontSizeMultiplier={1.2} style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

/** Large buttons for a gloved hand. `tiles` is [{icon, color, label, onPress}]. */
const TileGrid = ({tiles, columnCount}) => (
  <View style={styles.grid}>
    {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {rowTiles.map(renderTile)}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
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
    backgroundColor: palette.surfaceVariant,
  },
  label: {maxWidth: '100%', fontSize: 14, lineHeight: 18, fontWeight: '500'},
});

export default TileGrid;
