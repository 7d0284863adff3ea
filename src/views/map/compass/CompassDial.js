import range from 'lodash/range';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useIsTallLayout} from '../../../components/useIsTallLayout';
import {getTurnDegrees} from '../../../maps/geometry/geodesy';

const RADIUS = 100;
const TICK_END_RADIUS = 94;

const MAX_SIZE = 320;
const BEARINGS_BY_POINT = {n: 0, e: 90, s: 180, w: 270};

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
const CompassRose = memo(({size}) => {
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
});

/** A dial for a phone that faces `headingDegrees`. It has no arrow if `bearingDegrees` is null. */
const CompassDial = ({headingDegrees, bearingDegrees, centerIcon}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const heightFraction = useIsTallLayout() ? 0.38 : 0.26;
  const size = Math.min(MAX_SIZE, 0.82 * width, heightFraction * height);

  const getLayerStyle = degrees => [
    StyleSheet.absoluteFill,
    styles.layer,
    {transform: [{rotate: `${Math.round(getTurnDegrees(headingDegrees, degrees))}deg`}]},
  ];

  const renderPoint = ([point, degrees]) => (
    <View key={point} testID={`compass-${point}`} style={getLayerStyle(degrees)}>
      <AppText
        variant="heading"
        color={point === 'n' ? colors.primaryText : colors.textSecondary}
        allowFontScaling={false}
        style={{transform: [{translateY: -0.355 * size}]}}>
        {t(`map.compass.points.${point}`)}
      </AppText>
    </View>
  );

  return (
    <View aria-hidden style={[styles.layer, {width: size, height: size}]}>
      <View style={getLayerStyle(0)}>
        <CompassRose size={size} />
      </View>
      {Object.entries(BEARINGS_BY_POINT).map(renderPoint)}
      {bearingDegrees === null ? (
        <Icon name={centerIcon} size={0.24 * size} color={colors.textSecondary} />
      ) : (
        <View testID="compass-arrow" style={getLayerStyle(bearingDegrees)}>
          <Icon name="navigation" size={0.42 * size} color={colors.primary} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});

export default CompassDial;
