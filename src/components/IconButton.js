import {StyleSheet} from 'react-native';

import {TOUCH_TARGET_SIZE} from '../assets/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({icon, label, color, backgroundColor, style, ...touchableProps}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, {backgroundColor}, style]}
    {...touchableProps}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
