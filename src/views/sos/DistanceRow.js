import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useFormatters} from '../../components/useFormatters';
import {getCourse} from '../../maps/geometry/geodesy';
import SosRow from './SosRow';

/** The distance and bearing from `ownFix`, which may be null, to `targetFix`. */
const DistanceRow = ({ownFix, targetFix}) => {
  const {t} = useTranslation();
  const {formatDistance, formatBearing} = useFormatters();

  if (!ownFix) {
    return (
      <SosRow
        icon="compass-off-outline"
        title={t('sos.position.noDistanceTitle')}
        subtitle={t('sos.position.noDistanceMessage')}
      />
    );
  }
  const {distanceM, bearingDegrees} = getCourse(ownFix, targetFix, ownFix.fixedAt);
  return (
    <View accessible style={styles.row}>
      <Icon name="compass-outline" />
      <View style={styles.values}>
        <AppText variant="display">{formatDistance(distanceM)}</AppText>
        <AppText maxFontSizeMultiplier={1.5}>{formatBearing(bearingDegrees)}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 12, flexDirection: 'row', alignItems: 'center'},
  values: {
    flex: 1,
    marginLeft: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
});

export default DistanceRow;
