import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../assets/palette';
import Icon from './Icon';

/** An icon on a rounded square that is tinted with its color. */
const IconTile = ({icon, color = palette.primaryText, size = 48}) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: applyOpacity(color, 0.14),
      },
    ]}>
    <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
  </View>
);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
