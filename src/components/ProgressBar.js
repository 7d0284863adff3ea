import clamp from 'lodash/clamp';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';

const ProgressBar = ({fraction, label, color, trackColor, style}) => {
  const {colors} = useTheme();
  const percent = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: trackColor ?? colors.outline}, style]}>
      <View
        style={[styles.fill, {width: `${percent}%`, backgroundColor: color ?? colors.primary}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: 4, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: 4},
});

export default ProgressBar;
