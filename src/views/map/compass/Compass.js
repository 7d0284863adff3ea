import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import ProblemCard from '../../../components/ProblemCard';
import {useFormatters} from '../../../components/useFormatters';
import {useHeading} from '../../../components/useHeading';
import {useScreenAwake} from '../../../components/useScreenAwake';
import {useNow} from '../../../components/useNow';
import {getCourse, getTurnDegrees} from '../../../maps/geometry/geodesy';
import CompassDial from './CompassDial';

const MAX_AHEAD_DEGREES = 15;
const MIN_BEHIND_DEGREES = 150;

const getTurnName = turnDegrees => {
  if (Math.abs(turnDegrees) <= MAX_AHEAD_DEGREES) {
    return 'ahead';
  }
  if (Math.abs(turnDegrees) >= MIN_BEHIND_DEGREES) {
    return 'behind';
  }
  return turnDegrees > 0 ? 'right' : 'left';
};

/** Points from `ownFix`, which may be null, to `target`. */
const Compass = ({ownFix, target}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDistance, formatBearing} = useFormatters();
  const heading = useHeading();
  const now = useNow();
  const course = ownFix && getCourse(ownFix, target, now);
  const hasBearing = course && course.bearingDegrees !== null;

  useScreenAwake();

  const renderAdvice = () => {
    if (hasBearing && heading === null) {
      return (
        <AppText color={colors.warning} isCentered>
          {t('map.compass.noHeading')}
        </AppText>
      );
    }
    if (hasBearing && !heading.isCalibrated) {
      return (
        <ProblemCard
          title={t('map.compass.uncalibratedTitle')}
          message={t('map.compass.uncalibratedMessage')}
        />
      );
    }
    const turnName = hasBearing
      ? getTurnName(getTurnDegrees(heading.degrees, course.bearingDegrees))
      : 'near';
    return (
      <AppText
        variant="heading"
        maxFontSizeMultiplier={1.2}
        color={turnName === 'ahead' ? colors.success : colors.primaryText}
        isCentered
        aria-live="polite">
        {t(`map.compass.${turnName}`)}
      </AppText>
    );
  };

  return (
    <View style={styles.compass}>
      <View style={heading?.isCalibrated === false && styles.unreliable}>
        <CompassDial
          headingDegrees={heading?.degrees ?? 0}
          bearingDegrees={hasBearing ? course.bearingDegrees : null}
          centerIcon={course ? 'map-marker-radius' : 'crosshairs-question'}
        />
      </View>
      {course && (
        <View style={styles.texts}>
          <AppText variant="display" maxFontSizeMultiplier={1} style={styles.distance}>
            {formatDistance(course.distanceM)}
          </AppText>
          {hasBearing && (
            <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3} isCentered>
              {formatBearing(course.bearingDegrees)}
            </AppText>
          )}
        </View>
      )}
      {course && renderAdvice()}
    </View>
  );
};

const styles = StyleSheet.create({
  compass: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16},
  unreliable: {opacity: 0.35},
  texts: {alignItems: 'center'},
  distance: {fontSize: 44, lineHeight: 52},
});

export default Compass;
