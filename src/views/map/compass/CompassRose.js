import range from 'lodash/range';
import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../../assets/theme';

const RADIUS = 100;
const TICK_END_RADIUS = 94;

const formatTicks = (stepDegrees, length) =>
  range(0, 360, stepDegrees)
    .map(degrees => {
      const radians = (degrees * Math.PI) / 180;
      const formatPoint = distance =>
        `${(distance * Math.sin(radians)).toFixed(2)} ${(-distance * Math.cos(radians)).toFixed(2)}`;
      return `M${formatPoint(TICK_END_RADIUS - length)}L${formatPoint(TICK_END_RADIUS)}`;
    })
    .join('');

/** The disc and its ticks, with north at the top. */
const CompassRose = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Circle r={RADIUS} fill={colors.surface} />
      <Circle r={56} fill={colors.surfaceVariant} />
      <Path
        d={formatTicks(5, 4)}
        stroke={colors.textSecondary}
        strokeOpacity={0.45}
        strokeWidth={0.8}
      />
      <Path d={formatTicks(30, 8)} stroke={colors.textSecondary} strokeWidth={1.4} />
      <Path
        d={formatTicks(360, 9)}
        stroke={colors.primaryText}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default memo(CompassRose);
