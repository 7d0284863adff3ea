import {StyleSheet, View} from 'react-native';

import {applyOpacity, useTheme} from '../assets/theme';
import Icon from './Icon';

/** An icon on a rounded square that is tinted with its color. */
const IconTile = ({icon, color, size = 48}) => {
  const {colors} = useTheme();
  const tintColor = color ?? colors.primaryText;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: applyOpacity(tintColor, 0.14),
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tintColor} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
