import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import IconTile from '../../../components/IconTile';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {getCourse} from '../../../maps/geometry/geodesy';
import {MAX_MAP_FONT_SCALE} from '../mapTheme';
import SummaryRow, {SUMMARY_ICON_SIZE} from './SummaryRow';
import {useMarkerStyle} from './useMarkerStyle';

/** Who or what a marker is and, with `ownMarker`, its distance and bearing from this phone. */
const MarkerSummary = ({marker, ownMarker, distanceVariant = 'display'}) => {
  const {colors} = useTheme();
  const {formatDistance, formatBearing} = useFormatters();
  const {icon, color} = useMarkerStyle(marker);
  const now = useNow();
  const course = ownMarker && marker.kind !== 'own' && getCourse(ownMarker, marker, now);
  const leading = icon ? (
    <IconTile icon={icon} color={color} size={SUMMARY_ICON_SIZE} />
  ) : (
    <Avatar packId={marker.packId} nodeId={marker.nodeId} size={SUMMARY_ICON_SIZE} />
  );
  return (
    <SummaryRow
      leading={leading}
      title={marker.title}
      caption={marker.caption}
      isWarning={marker.isStale}>
      {course && (
        <View style={styles.course}>
          <AppText
            variant={distanceVariant}
            color={course.isApproximate ? colors.textSecondary : colors.text}
            maxFontSizeMultiplier={1}>
            {formatDistance(course.distanceM)}
          </AppText>
          {course.bearingDegrees !== null && (
            <AppText
              variant="caption"
              color={colors.textSecondary}
              style={styles.bearing}
              maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
              {formatBearing(course.bearingDegrees)}
            </AppText>
          )}
        </View>
      )}
    </SummaryRow>
  );
};

const styles = StyleSheet.create({
  course: {maxWidth: '38%', alignItems: 'flex-end'},
  bearing: {textAlign: 'right'},
});

export default MarkerSummary;
