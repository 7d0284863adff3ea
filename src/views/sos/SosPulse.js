import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {palette} from '../../assets/palette';

const PERIOD_MS = 1800;

/** A circle that repeatedly grows to the size of its parent and fades. */
const SosPulse = () => {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, {duration: PERIOD_MS}), -1));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{scale: 0.6 + 0.4 * progress.get()}],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.circle, animatedStyle]} />;
};

const styles = StyleSheet.create({
  circle: {borderRadius: 999, backgroundColor: palette.sos},
});

export default SosPulse;
