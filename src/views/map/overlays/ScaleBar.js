import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useFormatters} from '../../../components/useFormatters';
import {getScale} from '../../../maps/geometry/scale';
import {MAX_MAP_FONT_SCALE} from '../mapTheme';

/** The grid has no landmarks, so there the scale bar also shows where north is. */
const ScaleBar = ({camera, isOnGrid}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {distanceM, lengthPx} = getScale(camera);
  const distance = formatDistance(distanceM);
  const color = isOnGrid ? colors.text : colors.surface;
  const textProps = {variant: 'captionBold', color, maxFontSizeMultiplier: MAX_MAP_FONT_SCALE};
  return (
    <View accessible role="img" aria-label={t('map.scale', {distance})} style={styles.scale}>
      {isOnGrid && (
        <View style={styles.north}>
          <Icon name="navigation" size={14} color={colors.primaryText} />
          <AppText {...textProps}>{t('map.compass.points.n')}</AppText>
        </View>
      )}
      <View>
        <AppText {...textProps}>{distance}</AppText>
        <View style={[styles.bar, {width: lengthPx, borderColor: color}]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scale: {
    paddingLeft: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'none',
  },
  north: {alignItems: 'center'},
  bar: {height: 6, borderWidth: 2, borderTopWidth: 0},
});

export default ScaleBar;
