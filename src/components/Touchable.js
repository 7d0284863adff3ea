import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the button role and the app's pressed and disabled looks. */
const Touchable = ({style, disabled, ...pressableProps}) => (
  <Pressable
    role="button"
    // Android enables a disabled view again only for false, not for undefined.
    disabled={Boolean(disabled)}
    style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
