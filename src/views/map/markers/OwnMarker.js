import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../../assets/palette';
import Touchable from '../../../components/Touchable';

const OwnMarker = ({marker, onPress}) => {
  const color = marker.isStale ? palette.textSecondary : palette.primary;
  return (
    <Touchable
      aria-label={`${marker.title} · ${marker.caption}`}
      style={[styles.halo, {backgroundColor: applyOpacity(color, 0.22)}]}
      onPress={onPress}>
      <View style={[styles.dot, {backgroundColor: color}]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  halo: {padding: 16, borderRadius: 26},
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: palette.white,
    boxShadow: `0 1px 3px ${applyOpacity(palette.black, 0.3)}`,
  },
});

export default OwnMarker;
