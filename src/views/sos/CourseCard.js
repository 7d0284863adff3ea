import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {LIST_ROW_LAYOUT} from '../../components/ListRow';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {useOwnFix} from '../../components/useOwnFix';
import {getCourse} from '../../maps/geometry/geodesy';
import {SosCard, SosRow} from './SosPage';

/** The distance, direction and height difference from this phone to `target`. */
const CourseCard = ({target, onPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge, formatTowards, formatDistance, formatHeightDifference} = useFormatters();
  const now = useNow();
  const ownFix = useOwnFix();
  if (!ownFix) {
    return (
      <SosCard>
        <SosRow
          icon="compass-off-outline"
          title={t('sos.position.noDistanceTitle')}
          subtitle={t('sos.position.noDistanceMessage')}
        />
      </SosCard>
    );
  }
  const {distanceM, bearingDegrees, heightDifferenceM, isOriginOld, isApproximate} = getCourse(
    ownFix,
    target,
    now,
  );
  const hasBearing = bearingDegrees !== null;
  const exactDistance = formatDistance(distanceM);
  const distance = isApproximate ? t('rescue.about', {distance: exactDistance}) : exactDistance;

  const Container = onPress ? Touchable : View;
  return (
    <SosCard>
      <Container accessible style={styles.row} onPress={onPress}>
        <View style={{transform: [{rotate: `${Math.round(bearingDegrees ?? 0)}deg`}]}}>
          <Icon name={hasBearing ? 'navigation' : 'map-marker-radius'} />
        </View>
        <View style={styles.texts}>
          <AppText variant="title">
            {hasBearing ? `${distance} ${formatTowards(bearingDegrees)}` : distance}
          </AppText>
          {heightDifferenceM !== null && (
            <AppText variant="caption" color={colors.textSecondary}>
              {formatHeightDifference(heightDifferenceM)}
            </AppText>
          )}
          {isOriginOld && (
            <AppText variant="caption" color={colors.warning}>
              {t('map.marker.oldOwnFix', {age: formatAge(now - ownFix.fixedAt)})}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-right" size={20} />}
      </Container>
    </SosCard>
  );
};

const styles = StyleSheet.create({
  row: LIST_ROW_LAYOUT,
  texts: {flex: 1},
});

export default CourseCard;
