import {View} from 'react-native';

import {applyOpacity, createStyleHook} from '../../../assets/theme';
import {listGridLines} from '../../../maps/geometry/scale';
import DrawnMap from './DrawnMap';

const GridBackground = ({viewport}) => {
  const styles = useStyles();
  const {columns, rows} = listGridLines(viewport);
  return (
    <View style={styles.background}>
      {columns.map((left, index) => (
        <View key={index} style={[styles.line, styles.column, {left}]} />
      ))}
      {rows.map((top, index) => (
        <View key={index} style={[styles.line, styles.row, {top}]} />
      ))}
    </View>
  );
};

/** The MapView for areas without a downloaded map. */
const GridMapView = props => <DrawnMap {...props} Background={GridBackground} testID="map-grid" />;

const useStyles = createStyleHook(colors => ({
  background: {flex: 1, backgroundColor: colors.mapGrid},
  line: {position: 'absolute', backgroundColor: applyOpacity(colors.textSecondary, 0.16)},
  column: {top: 0, bottom: 0, width: 1},
  row: {left: 0, right: 0, height: 1},
}));

export default GridMapView;
