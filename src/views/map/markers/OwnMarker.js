import {View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../../../assets/theme';
import Touchable from '../../../components/Touchable';

const OwnMarker = ({marker, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const color = marker.isStale ? colors.textSecondary : colors.primary;
  return (
    <Touchable
      aria-label={`${marker.title} · ${marker.caption}`}
      style={[styles.halo, {backgroundColor: applyOpacity(color, 0.22)}]}
      onPress={onPress}>
      <View style={[styles.dot, {backgroundColor: color}]} />
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  halo: {padding: 16, borderRadius: 26},
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.white,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

export default OwnMarker;
