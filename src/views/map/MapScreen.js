import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Route} from '../../navigation/routes';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {showNotice} from '../../redux/app';
import {selectActivePackId} from '../../redux/packs';
import {useBaseMap} from './base/useBaseMap';
import MapHeader from './MapHeader';
import MapPanel from './MapPanel';
import MapSheets from './MapSheets';
import {findOwnMarker} from './markers/markers';
import {useMarkers} from './markers/useMarkers';
import {usePins} from './markers/usePins';
import PackMap from './PackMap';
import {canLocate, useLocationStatus} from './sharing/useLocationStatus';
import {useMapCamera} from './useMapCamera';
import {useMapFocus} from './useMapFocus';

/** The selected marker, or else the most important one that the user could walk to. */
const findPanelMarker = (markers, selectedId) => {
  const destinations = markers.filter(({kind, isOwn}) => !isOwn || !['own', 'sos'].includes(kind));
  return destinations.find(marker => marker.id === selectedId) ?? destinations[0];
};

const MapScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  const focus = route.params?.focus;
  const packId = useSelector(selectActivePackId);
  const isFocused = useIsFocused();
  const locationStatus = useLocationStatus();
  const markers = useMarkers(focus);
  const ownMarker = findOwnMarker(markers);
  const camera = useMapCamera(markers, ownMarker);
  const baseMap = useBaseMap(camera.viewport);
  const [selectedId, setSelectedId] = useMapFocus({packId, focus, markers, camera});
  const [sheet, setSheet] = useState(null);
  const thread = {packId, threadId: PACK_THREAD_ID};
  const hasReferencePosition = markers.length > 0 || baseMap.problem === null;

  // A sheet would stay above the next screen, or cover what another screen asks the map to show.
  useEffect(() => setSheet(null), [isFocused, packId, focus]);

  const openMarker = marker => {
    setSelectedId(marker.id);
    setSheet({type: 'marker', markerId: marker.id});
  };

  const openMarkers = group =>
    group.length === 1
      ? openMarker(group[0])
      : setSheet({type: 'group', markerIds: group.map(marker => marker.id)});

  const showMarker = marker => {
    camera.showPoint(marker);
    setSelectedId(marker.id);
    setSheet(null);
  };

  const nameRallyPoint = point =>
    hasReferencePosition
      ? setSheet({type: 'rallyPoint', point})
      : dispatch(showNotice({key: 'map.noReference'}));

  const pins = usePins({markers, viewport: camera.viewport, selectedId, onPress: openMarkers});

  return (
    <>
      <MapHeader />
      <PackMap
        camera={camera}
        baseMap={baseMap}
        pins={pins}
        ownFix={ownMarker}
        isWaitingForFix={locationStatus === 'waiting'}
        hasReferencePosition={hasReferencePosition}
        onLongPress={nameRallyPoint}
      />
      <MapPanel
        thread={thread}
        marker={findPanelMarker(markers, selectedId)}
        ownMarker={ownMarker}
        locationStatus={locationStatus}
        onOpenMarker={openMarker}
        onOpenActions={() => setSheet({type: 'actions'})}
      />
      <MapSheets
        sheet={sheet}
        thread={thread}
        markers={markers}
        ownMarker={ownMarker}
        center={hasReferencePosition ? camera.viewport : null}
        canShare={canLocate(locationStatus)}
        onSheetChange={setSheet}
        onOpenMarker={openMarker}
        onShowMarker={showMarker}
        onOpenCompass={marker => navigation.navigate(Route.COMPASS, {markerId: marker.id, focus})}
      />
    </>
  );
};

export default MapScreen;
