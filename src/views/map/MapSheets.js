import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import OptionTiles from '../../components/OptionTiles';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../components/useFormatters';
import {useIsTallLayout} from '../../components/useIsTallLayout';
import {getVisibleBounds} from '../../maps/geometry/bounds';
import {Route} from '../../navigation/routes';
import {HOUR_MS} from '../../timeUnits';
import MarkerSummary from './markers/MarkerSummary';

const RECENT_TRACK_MS = 12 * HOUR_MS;
// A closer view still downloads enough for a day's walk.
const MIN_AREA_SIDE_M = 10_000;

/** Offers the area of `viewport`, unless it is null. */
export const openOfflineMaps = (navigation, viewport) =>
  navigation.navigate(Route.OFFLINE_MAPS, {
    areaBounds: viewport && getVisibleBounds(viewport, MIN_AREA_SIDE_M),
  });

const TrackOptions = ({choice, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDuration} = useFormatters();
  const options = [
    {value: null, label: t('map.tracks.off')},
    {value: RECENT_TRACK_MS, label: formatDuration(RECENT_TRACK_MS)},
    {value: Infinity, label: t('map.tracks.wholeTrip')},
  ];
  return (
    <View style={styles.tracks}>
      <AppText variant="captionBold" color={colors.textSecondary}>
        {t('map.tracks.everyone')}
      </AppText>
      <OptionTiles
        label={t('map.tracks.everyone')}
        options={options}
        value={choice?.nodeId === null ? choice.durationMs : null}
        minTileWidth={88}
        onChange={durationMs => onChange(durationMs && {nodeId: null, durationMs})}
      />
    </View>
  );
};

export const MapMenuSheet = ({
  pack,
  mapProblem,
  trackChoice,
  onTrackChoice,
  onOfflineMapsPress,
  onClose,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {navigate} = useNavigation();
  const isTall = useIsTallLayout();
  const links = [
    {
      icon: 'magnify',
      title: t('map.list.title'),
      subtitle: isTall && t('map.list.hint'),
      onPress: () => navigate(Route.MAP_LIST),
    },
    {
      icon: 'map-marker-path',
      title: t('routes.title'),
      subtitle: isTall && t('routes.hint'),
      onPress: () => navigate(Route.ROUTES),
    },
    {
      icon: 'download',
      title: t('offlineMaps.title'),
      subtitle: mapProblem ? t(`map.baseMap.${mapProblem}`) : isTall && t('offlineMaps.hint'),
      subtitleColor: mapProblem ? colors.warning : undefined,
      onPress: onOfflineMapsPress,
    },
    {
      icon: 'export-variant',
      title: t('tripExport.title'),
      subtitle: isTall && t('tripExport.hint'),
      onPress: () => navigate(Route.EXPORT, {packId: pack.id}),
    },
  ];

  const renderLink = ({icon, onPress, ...texts}) => (
    <ListRow
      key={icon}
      leading={<IconTile icon={icon} size={44} />}
      trailing={<Icon name="chevron-right" size={20} color={colors.textSecondary} />}
      onPress={() => {
        onClose();
        onPress();
      }}
      {...texts}
    />
  );

  const chooseTracks = choice => {
    onClose();
    onTrackChoice(choice);
  };

  return (
    <Sheet onClose={onClose}>
      <TrackOptions choice={trackChoice} onChange={chooseTracks} />
      {links.map(renderLink)}
    </Sheet>
  );
};

export const ClusterSheet = ({markers, ownMarker, onSelect, onClose}) => {
  const {t} = useTranslation();
  return (
    <Sheet title={t('map.list.group')} onClose={onClose}>
      {markers.map(marker => (
        <Touchable key={marker.id} style={styles.row} onPress={() => onSelect(marker)}>
          <MarkerSummary marker={marker} ownMarker={ownMarker} distanceVariant="bodyBold" />
        </Touchable>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  tracks: {paddingHorizontal: 16, paddingBottom: 12, gap: 8},
  row: {paddingHorizontal: 16, paddingVertical: 8},
});
