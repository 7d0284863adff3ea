import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {getTurnDegrees} from '../../../maps/geometry/geodesy';
import CompassRose from './CompassRose';

const MAX_SIZE = 320;
const BEARINGS_BY_POINT = {n: 0, e: 90, s: 180, w: 270};

/** A dial for a phone that faces `headingDegrees`. It has no arrow if `bearingDegrees` is null. */
const CompassDial = ({headingDegrees, bearingDegrees, centerIcon}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const size = Math.min(MAX_SIZE, 0.82 * width, 0.38 * height);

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
