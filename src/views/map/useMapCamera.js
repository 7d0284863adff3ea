import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {listCorners} from '../../maps/geometry/bounds';
import {fitCamera} from '../../maps/geometry/viewport';
import {selectNewestReadyRegion} from '../../redux/maps';

const POINT_ZOOM = 14;
// An empty grid looks the same everywhere.
const DEFAULT_CAMERA = {latitude: 46, longitude: 10, zoom: POINT_ZOOM};

const createCamera = ({latitude, longitude}, zoom) => ({latitude, longitude, zoom});

/** Returns the map's `viewport` and the functions that move it. It starts fitted to `markers`. */
export const useMapCamera = (markers, ownMarker) => {
  const dimensions = useWindowDimensions();
  const region = useSelector(selectNewestReadyRegion);
  const [size, setSize] = useState({width: dimensions.width, height: dimensions.height / 2});
  // {camera} holds the view still, {followZoom} follows the own fix, and neither fits the pack.
  const [{camera, followZoom}, setTarget] = useState({});
  const isFollowingOwnFix = Boolean(followZoom && ownMarker);

  const getAutomaticCamera = () => {
    if (isFollowingOwnFix) {
      return createCamera(ownMarker, followZoom);
    }
    if (markers.length > 0) {
      return fitCamera(markers, size);
    }
    return region ? fitCamera(listCorners(region), size) : DEFAULT_CAMERA;
  };

  const handleLayout = ({nativeEvent: {layout}}) => {
    // A hidden tab has no size.
    if (layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  };

  const viewport = {...(camera ?? getAutomaticCamera()), ...size};
  const pointZoom = Math.max(viewport.zoom, POINT_ZOOM);
  return {
    viewport,
    isFollowingOwnFix,
    handleLayout,
    setCamera: newCamera => setTarget({camera: newCamera}),
    showPoint: point => setTarget({camera: createCamera(point, pointZoom)}),
    showBounds: bounds => setTarget({camera: fitCamera(listCorners(bounds), size)}),
    followOwnFix: () => setTarget({followZoom: pointZoom}),
    fitPack: () => setTarget({}),
  };
};
