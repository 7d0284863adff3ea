import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Directions, Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook, MIN_TALL_WINDOW_HEIGHT, radius, useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import SheetHandle from '../../components/SheetHandle';
import SquareButton from '../../components/SquareButton';
import Touchable from '../../components/Touchable';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {showNotice} from '../../redux/app';
import {selectSavedImports} from '../../redux/imports';
import {selectSosEvents} from '../../redux/sos';
import {listFlaggedNodeIds} from '../../watch/concerns';
import {PANEL_OVERLAP} from './base/mapStyle';
import {findOwnMarker, isPerson, listUnlocatedMembers} from './markers/markers';
import MarkerSummary, {SUMMARY_ICON_SIZE, SummaryRow} from './markers/MarkerSummary';
import RouteProgress from './RouteProgress';
import LiveSharingSheet from './sharing/LiveSharingSheet';
import LocationBanner from './sharing/LocationBanner';
import {canLocate} from './sharing/useLocationStatus';
import {useSharePosition} from './sharing/useSharePosition';
import UnlocatedMemberRow from './UnlocatedMemberRow';

const MIN_WIDE_WINDOW_WIDTH = 375;

const TracksRow = ({packId, tracks: {nodeId, segments}, onHide}) => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(packId, nodeId);
  const hint = t(segments?.length === 0 ? 'map.tracks.empty' : 'map.tracks.gapHint');
  return (
    <SummaryRow
      leading={<IconTile icon="map-marker-path" size={SUMMARY_ICON_SIZE} />}
      title={nodeId === null ? t('map.tracks.everyone') : t('map.tracks.member', {callsign})}
      captions={[{text: segments ? hint : t('common.loading')}]}>
      <IconButton icon="close" label={t('map.tracks.hide')} onPress={onHide} />
    </SummaryRow>
  );
};

const SavedImportRow = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(Route.ROUTES)}>
      <SummaryRow
        leading={<IconTile icon="map-marker-path" size={SUMMARY_ICON_SIZE} />}
        title={t('routes.saved.title')}
        captions={[{text: t('routes.saved.reminder')}]}>
        <Icon name="chevron-right" size={20} color={colors.textSecondary} />
      </SummaryRow>
    </Touchable>
  );
};

const EmptyRow = ({hasOwnFix}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const icon = hasOwnFix ? 'account-multiple-outline' : 'crosshairs-question';
  return (
    <SummaryRow
      leading={<IconTile icon={icon} color={colors.textSecondary} size={SUMMARY_ICON_SIZE} />}
      title={t(hasOwnFix ? 'map.empty.title' : 'map.location.waiting.title')}
      captions={[{text: t('map.empty.message')}]}
    />
  );
};

const PanelButtons = ({packId, canShare, mapCenter}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const [isChoosingDuration, setChoosingDuration] = useState(false);
  const {sharePosition, sharingDialogs} = useSharePosition(
    {packId, threadId: PACK_THREAD_ID},
    {onQueued: () => dispatch(showNotice({key: 'map.positionQueued'}))},
  );
  const isWide = width / fontScale >= MIN_WIDE_WINDOW_WIDTH;

  return (
    <View style={styles.buttons}>
      <Button
        icon="map-marker-radius"
        label={t(isWide ? 'map.sharePosition' : 'map.sharePositionShort')}
        aria-label={t('map.sharePosition')}
        disabled={!canShare}
        style={styles.shareButton}
        onPress={sharePosition}
      />
      <SquareButton
        icon="access-point"
        label={t('map.liveSharing.title')}
        disabled={!canShare}
        onPress={() => setChoosingDuration(true)}
      />
      <SquareButton
        icon="flag-plus"
        label={t('places.add')}
        onPress={() => navigation.navigate(Route.NEW_PLACE, {mapCenter})}
      />
      {isChoosingDuration && <LiveSharingSheet onClose={() => setChoosingDuration(false)} />}
      {sharingDialogs}
    </View>
  );
};

/**
 * Returns {featuredMarker}, or {unlocatedMember} if whoever most needs a look has no position. While
 * someone on the map needs help, no selection takes their place.
 */
const findFeaturedSubject = ({pack, sosEvents, markers, selectedId, route}) => {
  const destinations = markers.filter(marker => !marker.isOwn || !isPerson(marker));
  const helpMarkers = destinations.filter(marker => marker.needsHelp);
  const candidates = helpMarkers.length > 0 ? helpMarkers : destinations;
  const selectedMarker = candidates.find(marker => marker.id === selectedId);
  const [flaggedNodeId] = listFlaggedNodeIds(pack, sosEvents);
  const unlocatedMember = listUnlocatedMembers(pack, markers).find(
    ({nodeId}) => nodeId === flaggedNodeId,
  );
  return unlocatedMember && !selectedMarker
    ? {unlocatedMember}
    : {featuredMarker: selectedMarker ?? candidates.find(marker => marker.isUrgent || !route)};
};

/** The panel below the map: whoever needs attention, the route, and the main actions. */
const MapPanel = ({
  pack,
  markers,
  selectedId,
  route,
  tracks,
  mapCenter,
  locationStatus,
  onOpenMarker,
  onHideTracks,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const hasSavedImport = useSelector(selectSavedImports).length > 0;
  const ownMarker = findOwnMarker(markers);
  const sosEvents = useSelector(selectSosEvents);
  const {featuredMarker, unlocatedMember} = findFeaturedSubject({
    pack,
    sosEvents,
    markers,
    selectedId,
    route,
  });
  const needsHelp = featuredMarker?.needsHelp;
  const isSos = featuredMarker?.kind === 'sos';
  const swipeUp = Gesture.Fling()
    .runOnJS(true)
    .direction(Directions.UP)
    .onStart(() => navigation.navigate(Route.MAP_LIST));

  const markerRow = featuredMarker && (
    <Touchable
      key="marker"
      accessibilityHint={t('map.marker.openHint')}
      onPress={() => onOpenMarker(featuredMarker)}>
      <MarkerSummary
        marker={featuredMarker}
        ownMarker={ownMarker}
        isCompact={!isTall}
        distanceVariant={route && isTall && !needsHelp ? 'bodyBold' : 'display'}
      />
    </Touchable>
  );
  const rows = [
    tracks && <TracksRow key="tracks" packId={pack.id} tracks={tracks} onHide={onHideTracks} />,
    needsHelp && markerRow,
    !canLocate(locationStatus) && (
      <LocationBanner key="location" status={locationStatus} isCompact={!isTall} />
    ),
    !needsHelp && !tracks && markerRow,
    unlocatedMember && <UnlocatedMemberRow key="member" pack={pack} member={unlocatedMember} />,
    route && !isSos && (
      <RouteProgress
        key="route"
        pack={pack}
        route={route}
        markers={markers}
        showsProfile={isTall && !tracks && !needsHelp}
        onOpenMarker={onOpenMarker}
      />
    ),
    hasSavedImport && !route && !isSos && <SavedImportRow key="import" />,
  ].filter(Boolean);

  return (
    <GestureDetector gesture={swipeUp}>
      <View collapsable={false} style={styles.panel}>
        <SheetHandle />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
          {rows.length > 0 ? (
            rows.slice(0, isTall ? 2 : 1)
          ) : (
            <EmptyRow hasOwnFix={ownMarker !== null} />
          )}
        </ScrollView>
        <PanelButtons packId={pack.id} canShare={canLocate(locationStatus)} mapCenter={mapCenter} />
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyleHook(colors => ({
  panel: {
    // With large text on a small phone, the panel shrinks before the map does.
    flexShrink: 100,
    minHeight: 148,
    marginTop: -PANEL_OVERLAP,
    paddingVertical: 8,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    gap: 8,
    backgroundColor: colors.surface,
  },
  rows: {paddingHorizontal: 16, gap: 8},
  buttons: {paddingHorizontal: 16, flexDirection: 'row', gap: 8},
  shareButton: {flex: 1},
}));

export default MapPanel;
