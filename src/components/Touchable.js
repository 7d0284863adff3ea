import {Pressable, StyleSheet} from 'react-native';

import {useGuardedPress} from './doubleTapGuard';

/**
 * A Pressable with the button role and the app's pressed and disabled looks.
 * It ignores the second tap of a double tap, unless it `isRepeatable`.
 */
const Touchable = ({style, disabled, isRepeatable, onPress, ...pressableProps}) => {
  const handlePress = useGuardedPress(onPress, isRepeatable);
  const isDimmed = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      // Android enables a disabled view again only for false, not for undefined.
      disabled={Boolean(disabled)}
      style={({pressed}) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
