import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../../assets/palette';
import {getMetersPerPixel} from '../../../maps/geometry/mercator';
import {projectToScreen} from '../../../maps/geometry/viewport';

const AccuracyCircle = ({viewport, fix}) => {
  const {x, y} = projectToScreen(viewport, fix);
  const radius = fix.accuracyM / getMetersPerPixel(viewport);
  const shape = {
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };
  return <View style={[styles.circle, shape]} />;
};

const styles = StyleSheet.create({
  circle: {position: 'absolute', backgroundColor: applyOpacity(palette.primary, 0.14)},
});

export default AccuracyCircle;
