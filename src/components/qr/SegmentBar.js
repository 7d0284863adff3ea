import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {palette} from '../../assets/palette';

const SegmentBar = ({segmentCount, filledIndices, label}) => (
  <View accessible role="progressbar" aria-label={label} style={styles.bar}>
    {range(segmentCount).map(index => (
      <View key={index} style={[styles.segment, filledIndices.includes(index) && styles.filled]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 6},
  segment: {flex: 1, height: 4, borderRadius: 2, backgroundColor: palette.outline},
  filled: {backgroundColor: palette.primary},
});

export default SegmentBar;
