import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {createStyleHook} from '../assets/theme';
import {useIsScreenVisible} from './useIsScreenVisible';

const PERIOD_MS = 1800;
const ENDLESS_REPEAT_COUNT = -1;

/** A disc that repeatedly grows to fill its parent and fades out. */
const PulseRing = () => {
  const styles = useStyles();
  const isVisible = useIsScreenVisible();
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    progress.set(0);
    progress.set(withRepeat(withTiming(1, {duration: PERIOD_MS}), ENDLESS_REPEAT_COUNT));
    return () => cancelAnimation(progress);
  }, [isVisible, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - progress.get()),
    transform: [{scale: 0.5 + 0.5 * progress.get()}],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, animatedStyle]} />;
};

const useStyles = createStyleHook(colors => ({
  ring: {borderRadius: 999, backgroundColor: colors.primary},
}));

export default PulseRing;
