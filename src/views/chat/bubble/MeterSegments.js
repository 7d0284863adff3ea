import times from 'lodash/times';
import {View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../../../assets/theme';
import ProgressBar from '../../../components/ProgressBar';

const MAX_SEGMENT_COUNT = 12;
const TRACK_OPACITY = 0.28;

/** One segment per recipient, or a bar for a large pack. `isWide` fills the parent's width. */
const MeterSegments = ({meter: {ackCount, recipientCount}, isWide}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const renderSegment = index => (
    <View
      key={index}
      style={[styles.segment, isWide && styles.wide, index < ackCount && styles.filled]}
    />
  );

  return (
    <View aria-hidden style={[styles.row, isWide && styles.wideRow]}>
      {recipientCount <= MAX_SEGMENT_COUNT ? (
        times(recipientCount, renderSegment)
      ) : (
        <ProgressBar
          fraction={ackCount / recipientCount}
          color={colors.secondary}
          trackColor={applyOpacity(colors.secondary, TRACK_OPACITY)}
          style={[styles.bar, isWide && styles.wide]}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {flexDirection: 'row', gap: 2},
  wideRow: {gap: 4},
  segment: {
    width: 5,
    height: 10,
    borderRadius: 3,
    backgroundColor: applyOpacity(colors.secondary, TRACK_OPACITY),
  },
  filled: {backgroundColor: colors.secondary},
  bar: {width: 56},
  wide: {flexGrow: 1},
}));

export default MeterSegments;
