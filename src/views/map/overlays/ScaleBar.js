import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {palette} from '../../../assets/palette';
import AppText from '../../../components/AppText';
import {useFormatters} from '../../../components/useFormatters';
import {getScale} from '../../../maps/geometry/scale';
import {MAX_MAP_FONT_SCALE} from './floatingStyle';

const ScaleBar = ({camera, isOnGrid}) => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {distanceM, lengthPx} = getScale(camera);
  const distance = formatDistance(distanceM);
  const color = isOnGrid ? palette.text : palette.surface;
  return (
    <View accessible role="img" aria-label={t('map.scale', {distance})} style={styles.scale}>
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
        {distance}
      </AppText>
      <View style={[styles.bar, {width: lengthPx, borderColor: color}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  scale: {paddingLeft: 4, pointerEvents: 'none'},
  bar: {height: 6, borderWidth: 2, borderTopWidth: 0},
});

export default ScaleBar;
