import {View} from 'react-native';

import {applyOpacity, createStyleHook} from '../../../assets/theme';
import {getMetersPerPixel} from '../../../maps/geometry/mercator';
import {projectToScreen} from '../../../maps/geometry/viewport';

const AccuracyCircle = ({viewport, fix}) => {
  const styles = useStyles();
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

const useStyles = createStyleHook(colors => ({
  circle: {position: 'absolute', backgroundColor: applyOpacity(colors.primary, 0.14)},
}));

export default AccuracyCircle;
