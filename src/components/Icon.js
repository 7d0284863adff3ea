import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';

import {useTheme} from '../assets/theme';

/** A decorative icon. Its control or its text carries the meaning for screen readers. */
const Icon = ({name, size = 24, color, style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? colors.text}
      style={style}
      aria-hidden
    />
  );
};

export default Icon;
