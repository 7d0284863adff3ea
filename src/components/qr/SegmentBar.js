import range from 'lodash/range';
import {View} from 'react-native';

import {createStyleHook} from '../../assets/theme';

const SegmentBar = ({segmentCount, filledIndices, label}) => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.bar}>
      {range(segmentCount).map(index => (
        <View
          key={index}
          style={[styles.segment, filledIndices.includes(index) && styles.filled]}
        />
      ))}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: {flexDirection: 'row', gap: 6},
  segment: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.outline},
  filled: {backgroundColor: colors.primary},
}));

export default SegmentBar;
