import {Pressable, View} from 'react-native';

import {applyOpacity, createStyleHook, TOUCH_TARGET_SIZE} from '../../../assets/theme';
import {useGuardedPress} from '../../../components/doubleTapGuard';
import {useMarkerStyle} from './useMarkerStyle';

/** The exact position of a marker. Screen readers and keyboards use its label or the list. */
const MarkerDot = ({marker, onPress}) => {
  const styles = useStyles();
  const {color} = useMarkerStyle(marker);
  const handlePress = useGuardedPress(onPress);
  const isSos = marker.kind === 'sos';
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={[styles.target, isSos && styles.sosHalo]}
      onPress={handlePress}>
      <View style={[styles.dot, {backgroundColor: color}, isSos && styles.sosDot]} />
    </Pressable>
  );
};

const useStyles = createStyleHook(colors => ({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sosHalo: {borderRadius: TOUCH_TARGET_SIZE / 2, backgroundColor: applyOpacity(colors.sos, 0.28)},
  dot: {width: 16, height: 16, borderRadius: 10, borderWidth: 3, borderColor: colors.surface},
  sosDot: {width: 20, height: 20, borderColor: colors.white, backgroundColor: colors.sos},
}));

export default MarkerDot;
