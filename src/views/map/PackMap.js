import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getVisibleBounds} from '../../maps/geometry/bounds';
import {Route} from '../../navigation/routes';
import {OVERLAY_PADDING, PANEL_OVERLAP} from './mapTheme';
import MapControls from './overlays/MapControls';
import MapStatus from './overlays/MapStatus';

// A closer view still downloads enough for a day's walk.
const MIN_AREA_SIDE_M = 10_000;
// Two rows of buttons. The map gets lower only once the panel has reached its own minimum.
const MIN_HEIGHT = 128 + PANEL_OVERLAP;

/** The map and what floats above it. `camera` and `baseMap` are the results of their hooks. */
const PackMap = ({
  camera,
  baseMap,
  pins,
  ownFix,
  isWaitingForFix,
  hasReferencePosition,
  onLongPress,
}) => {
  const navigation = useNavigation();
  const {viewport} = camera;
  const {MapView, problem} = baseMap;

  const openOfflineMaps = () => {
    const areaBounds = hasReferencePosition ? getVisibleBounds(viewport, MIN_AREA_SIDE_M) : null;
    navigation.navigate(Route.OFFLINE_MAPS, {areaBounds});
  };

  return (
    <View style={styles.map} onLayout={camera.handleLayout}>
      <MapView
        viewport={viewport}
        pins={pins}
        ownFix={ownFix}
        bottomInset={PANEL_OVERLAP}
        onCameraChange={camera.setCamera}
        onLongPress={onLongPress}
        onLoadFailure={baseMap.reportLoadFailure}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <MapStatus
          camera={viewport}
          isWaitingForFix={isWaitingForFix}
          baseMapProblem={problem}
          onProblemPress={problem === 'broken' ? baseMap.repairMap : openOfflineMaps}
        />
        <MapControls
          camera={camera}
          hasOwnFix={ownFix !== null}
          onOpenOfflineMaps={openOfflineMaps}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_HEIGHT, overflow: 'hidden'},
  overlay: {
    bottom: PANEL_OVERLAP,
    padding: OVERLAY_PADDING,
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'box-none',
  },
});

export default PackMap;
