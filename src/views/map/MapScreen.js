import {useIsFocused} from '@react-navigation/native';
import some from 'lodash/some';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {getEnclosingBounds, listCorners, measureBounds} from '../../maps/geometry/bounds';
import {Route} from '../../navigation/routes';
import {showNotice} from '../../redux/app';
import {getRouteGeometry} from '../../redux/mapItems';
import {selectActivePack} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import MemberSheet from '../members/MemberSheet';
import {PANEL_OVERLAP} from './base/mapStyle';
import {useBaseMap} from './base/useBaseMap';
import MapOverlay from './MapOverlay';
import MapPanel from './MapPanel';
import {ClusterSheet, MapMenuSheet, openOfflineMaps} from './MapSheets';
import {findFocusedMarker, findOwnMarker, isPerson} from './markers/markers';
import MarkerSheet from './markers/MarkerSheet';
import {useMarkers} from './markers/useMarkers';
import {usePins} from './markers/usePins';
import {findCurrentRoute} from './RouteProgress';
import {useLocationStatus} from './sharing/useLocationStatus';
import {useMapCamera} from './useMapCamera';
import {useMapLines} from './useMapLines';

// A pair of buttons. The map gets lower only once the panel has reached its own minimum.
const MIN_MAP_HEIGHT = 128 + PANEL_OVERLAP;
// Markers that are nearer to each other than this stay in one pin at CLUSTER_ZOOM.
const MIN_SEPARABLE_DISTANCE_M = 40;
const CLUSTER_ZOOM = 16;

const MapHeader = ({pack, markers, isWaitingForFix}) => {
  const {t} = useTranslation();
  const people = markers.filter(isPerson);
  const shownCount = new Set(people.map(marker => marker.nodeId)).size;
  const status = isWaitingForFix
    ? t('map.location.waiting.title')
    : t('map.subtitle', {shownCount, memberCount: pack.memberCount});
  // Without other members on the map, the panel makes the one statement about it.
  return <PackHeader subtitle={people.some(marker => !marker.isOwn) ? status : null} />;
};

const PackMap = ({pack, focus, navigation}) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const locationStatus = useLocationStatus();
  const markers = useMarkers(focus);
  const ownMarker = findOwnMarker(markers);
  const [selectedId, setSelectedId] = useState(null);
  const [trackChoice, setTrackChoice] = useState(null);
  // Null, 'menu', or the ids of the markers of a pressed pin.
  const [sheet, setSheet] = useState(null);
  const selectedRoute = pack.routes.find(({itemId}) => itemId === selectedId);
  const route = selectedRoute ?? findCurrentRoute(pack.routes, ownMarker?.point);
  const camera = useMapCamera(markers, route);
  const {viewport} = camera;
  const baseMap = useBaseMap(viewport);
  const {lines, trackSegments} = useMapLines(route, trackChoice, baseMap.isDark);
  // An empty grid is nowhere in particular.
  const knownViewport = markers.length > 0 || route || !baseMap.isGrid ? viewport : null;
  const closeSheet = () => setSheet(null);

  const showFocus = useEffectEvent(() => {
    const marker = findFocusedMarker(markers, focus);
    const focusedRoute = pack.routes.find(({itemId}) => itemId === focus.itemId);
    const bounds = focus.bounds ?? (focusedRoute && getRouteGeometry(focusedRoute).bounds);
    setSelectedId(marker?.id ?? focusedRoute?.itemId ?? null);
    if (focus.type === 'track') {
      setTrackChoice({nodeId: focus.nodeId, durationMs: Infinity});
    } else if (bounds) {
      camera.showPoints(listCorners(bounds));
    } else if (marker?.needsHelp && ownMarker) {
      camera.showPoints([marker.point, ownMarker.point]);
    } else if (marker) {
      camera.showPoint(marker.point);
    } else {
      dispatch(showNotice({key: 'map.memberHasNoPosition'}));
    }
  });

  // A new item can reach the store after the focus on it.
  const isItemMissing =
    focus?.itemId !== undefined && !some([...pack.places, ...pack.routes], {itemId: focus.itemId});

  useEffect(() => {
    if (focus && !isItemMissing) {
      showFocus();
    }
  }, [focus, isItemMissing]);

  const showTrack = useEffectEvent(() =>
    camera.showPoints(listCorners(getEnclosingBounds(trackSegments.flat()))),
  );
  const hasMemberTrack = trackSegments?.length > 0 && trackChoice.nodeId !== null;

  useEffect(() => {
    if (hasMemberTrack) {
      showTrack();
    }
  }, [hasMemberTrack]);

  // A sheet would stay above the next screen, or cover what another screen asks the map to show.
  useEffect(() => setSheet(null), [isFocused, focus]);

  const openMarker = marker => {
    setSelectedId(marker.id);
    setSheet([marker.id]);
  };

  /** Zooms in on a cluster if that separates its markers, and otherwise lists them. */
  const openCluster = clusterMarkers => {
    const points = clusterMarkers.map(marker => marker.point);
    const {widthM, heightM} = measureBounds(getEnclosingBounds(points));
    if (Math.max(widthM, heightM) > MIN_SEPARABLE_DISTANCE_M && viewport.zoom < CLUSTER_ZOOM - 1) {
      camera.showPoints(points, {maxZoom: CLUSTER_ZOOM});
    } else {
      setSheet(clusterMarkers.map(marker => marker.id));
    }
  };

  const addPlaceAt = point =>
    knownViewport
      ? navigation.navigate(Route.NEW_PLACE, {point})
      : dispatch(showNotice({key: 'map.noReference'}));

  const {pins, pinBoxes} = usePins({
    markers,
    viewport,
    baseMap,
    selectedId,
    onPress: group => (group.length === 1 ? openMarker(group[0]) : openCluster(group)),
  });

  const solveMapProblem = () =>
    baseMap.problem === 'broken' ? baseMap.repairMap() : openOfflineMaps(navigation, knownViewport);

  const renderSheet = () => {
    if (sheet === 'menu') {
      return (
        <MapMenuSheet
          pack={pack}
          mapProblem={baseMap.problem}
          trackChoice={trackChoice}
          onTrackChoice={setTrackChoice}
          onOfflineMapsPress={solveMapProblem}
          onClose={closeSheet}
        />
      );
    }
    const shownMarkers = markers.filter(marker => sheet.includes(marker.id));
    const sheetProps = {ownMarker, onClose: closeSheet};
    if (sheet.length > 1) {
      return <ClusterSheet markers={shownMarkers} onSelect={openMarker} {...sheetProps} />;
    }
    const [marker] = shownMarkers;
    // The sender of an SOS has no `callsign` until their admission has arrived.
    if (marker?.callsign && isPerson(marker) && !marker.isOwn) {
      return <MemberSheet packId={pack.id} nodeId={marker.nodeId} onClose={closeSheet} />;
    }
    return marker && <MarkerSheet marker={marker} focus={focus} {...sheetProps} />;
  };

  return (
    <>
      <MapHeader pack={pack} markers={markers} isWaitingForFix={locationStatus === 'waiting'} />
      <View style={styles.map} onLayout={camera.handleLayout}>
        <baseMap.MapView
          viewport={viewport}
          pins={pins}
          lines={lines}
          ownFix={ownMarker?.point ?? null}
          dimOpacity={baseMap.dimOpacity}
          bottomInset={PANEL_OVERLAP}
          onCameraChange={camera.setCamera}
          onLongPress={addPlaceAt}
          onLoadFailure={baseMap.reportLoadFailure}
        />
        <MapOverlay
          camera={camera}
          baseMap={baseMap}
          pinBoxes={pinBoxes}
          onOpenMenu={() => setSheet('menu')}
          onProblemPress={solveMapProblem}
          onRecenter={() => setSelectedId(null)}
        />
      </View>
      <MapPanel
        pack={pack}
        markers={markers}
        selectedId={selectedId}
        route={route}
        tracks={trackChoice && {...trackChoice, segments: trackSegments}}
        mapCenter={knownViewport}
        locationStatus={locationStatus}
        onOpenMarker={openMarker}
        onHideTracks={() => setTrackChoice(null)}
      />
      {sheet && isFocused && renderSheet()}
    </>
  );
};

/** The `focus` parameter is a MapFocus. Another pack starts with a new view and without it. */
const MapScreen = ({navigation, route: {params}}) => {
  const pack = useSelector(selectActivePack);
  const [focusOwner, setFocusOwner] = useState({packId: pack?.id, focus: params?.focus});
  if (focusOwner.focus !== params?.focus) {
    setFocusOwner({packId: pack?.id, focus: params?.focus});
  }
  const focus = focusOwner.packId === pack?.id ? focusOwner.focus : undefined;
  return pack && <PackMap key={pack.id} pack={pack} focus={focus} navigation={navigation} />;
};

const styles = StyleSheet.create({
  map: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_MAP_HEIGHT, overflow: 'hidden'},
});

export default MapScreen;
