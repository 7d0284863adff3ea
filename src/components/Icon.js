import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';

import {palette} from '../assets/palette';

/** A decorative icon. Its control or its text carries the meaning for screen readers. */
const Icon = ({name, size = 24, color = palette.text, style}) => (
  <MaterialDesignIcons name={name} size={size} color={color} style={style} aria-hidden />
);

export default Icon;
