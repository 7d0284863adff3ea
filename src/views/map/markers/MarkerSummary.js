import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import IconTile from '../../../components/IconTile';
import StatusLine from '../../../components/StatusLine';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {getCourse} from '../../../maps/geometry/geodesy';
import {isOffRoute} from '../../../maps/geometry/routeGeometry';
import {selectOffRouteM} from '../../../redux/mapItems';
import {getPlaceStyle} from '../../routes/placeStyles';
import {MAX_MAP_FONT_SCALE} from '../base/mapStyle';
import {isPerson} from './markers';

export const SUMMARY_ICON_SIZE = 44;

/**
 * Like ListRow, but without padding and with a limited height, because it stands below the map.
 * Each of `captions` is {text, color}, where `color` is optional, or falsy to be left out.
 */
export const SummaryRow = ({leading, title, captions, children}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={1} maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
          {title}
        </AppText>
        {captions.filter(Boolean).map(({text, color = colors.textSecondary}, index) => (
          <AppText
            key={index}
            variant="caption"
            color={color}
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
            {text}
          </AppText>
        ))}
      </View>
      {children}
    </View>
  );
};

/** Says why a distance is missing or out of date, if it is. */
export const OwnFixNote = ({ownMarker}) => {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const now = useNow();
  if (!ownMarker) {
    return <StatusLine text={t('map.marker.noOwnFix')} />;
  }
  const age = formatAge(now - ownMarker.point.fixedAt);
  return ownMarker.isStale && <StatusLine text={t('map.marker.oldOwnFix', {age})} />;
};

const MarkerIcon = ({marker: {kind, packId, nodeId, point}}) => {
  const {colors} = useTheme();
  if (kind === 'member' || kind === 'own') {
    return <Avatar packId={packId} nodeId={nodeId} size={SUMMARY_ICON_SIZE} />;
  }
  const stylesByKind = {sos: {icon: 'alert', color: colors.sosText}, point: {icon: 'map-marker'}};
  const style = stylesByKind[kind] ?? getPlaceStyle(colors, point.kind);
  return <IconTile {...style} size={SUMMARY_ICON_SIZE} />;
};

/** Who or what a marker is and, with `ownMarker`, its distance and bearing from this phone. */
const MarkerSummary = ({marker, ownMarker, distanceVariant = 'display', isCompact}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDistance, formatBearing} = useFormatters();
  const {packId, point} = marker;
  const offRouteM = useSelector(state =>
    isPerson(marker) ? selectOffRouteM(state, packId, point) : null,
  );
  const now = useNow();
  const course = ownMarker && marker.kind !== 'own' && getCourse(ownMarker.point, point, now);
  const captions = [
    marker.warning && {text: marker.warning, color: colors.warning},
    {text: marker.caption, color: marker.isStale ? colors.warning : colors.textSecondary},
    isOffRoute(offRouteM, point) && {
      text: t('routes.offRoute', {distance: formatDistance(offRouteM)}),
    },
  ];

  return (
    <SummaryRow
      leading={!isCompact && <MarkerIcon marker={marker} />}
      title={marker.title}
      captions={isCompact ? [captions.find(Boolean)] : captions}>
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
              maxFontSizeMultiplier={isCompact ? 1 : MAX_MAP_FONT_SCALE}>
              {formatBearing(course.bearingDegrees)}
            </AppText>
          )}
        </View>
      )}
    </SummaryRow>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
  course: {maxWidth: '38%', alignItems: 'flex-end'},
  bearing: {textAlign: 'right'},
});

export default MarkerSummary;
