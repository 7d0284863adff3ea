import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../../assets/palette';
import ProgressBar from '../../../components/ProgressBar';

const MAX_SEGMENT_COUNT = 12;
const FILL_COLOR = palette.secondary;
const TRACK_COLOR = applyOpacity(palette.secondary, 0.28);

/** One segment per recipient, or a bar for a large pack. `isWide` fills the parent's width. */
const MeterSegments = ({meter: {ackCount, recipientCount}, isWide}) => {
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
          color={FILL_COLOR}
          trackColor={TRACK_COLOR}
          style={[styles.bar, isWide && styles.wide]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2},
  wideRow: {gap: 4},
  segment: {width: 5, height: 10, borderRadius: 3, backgroundColor: TRACK_COLOR},
  filled: {backgroundColor: FILL_COLOR},
  bar: {width: 56},
  wide: {flexGrow: 1},
});

export default MeterSegments;
