import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {getCourse} from '../../maps/geometry/geodesy';
import {isFixStale} from '../../redux/positions';

/** The distance to a member, and the direction with north at the top, as on the map. */
const MemberCourse = ({ownFix, memberFix, isInline}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge, formatDirection, formatDistance} = useFormatters();
  const now = useNow();
  const {distanceM, bearingDegrees} = getCourse(ownFix, memberFix);

  // A course is as old as the older of its two fixes.
  const isStale = isFixStale(ownFix, now) || isFixStale(memberFix, now);
  const ageMs = now - Math.min(ownFix.fixedAt, memberFix.fixedAt);
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <View style={styles.course}>
        <AppText
          variant={isStale ? 'body' : 'bodyBold'}
          color={isStale ? colors.textSecondary : colors.text}
          maxFontSizeMultiplier={1.6}>
          {formatDistance(distanceM)}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={formatDirection(bearingDegrees)}
          style={{transform: [{rotate: `${Math.round(bearingDegrees)}deg`}]}}>
          <Icon
            name={isStale ? 'navigation-outline' : 'navigation'}
            size={18}
            color={colors.textSecondary}
          />
        </View>
      </View>
      {isStale && (
        <AppText variant="small" color={colors.warning}>
          {memberFix.fixedAt === null ? t('members.unknownPositionAge') : formatAge(ageMs)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stacked: {alignItems: 'flex-end'},
  inline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  course: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

export default MemberCourse;
