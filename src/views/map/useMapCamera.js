import compact from 'lodash/compact';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {listCorners} from '../../maps/geometry/bounds';
import {getStepDistanceM} from '../../maps/geometry/routeGeometry';
import {fitCamera, fitCameraAroundObstacles} from '../../maps/geometry/viewport';
import {getRouteGeometry} from '../../redux/mapItems';
import {selectNewestReadyRegion} from '../../redux/maps';
import {listButtonBoxes} from './MapOverlay';
import {findOwnMarker, isPerson} from './markers/markers';

const POINT_ZOOM = 14;
const NEARBY_DISTANCE_M = 2000;
// An empty grid looks the same everywhere.
const DEFAULT_CAMERA = {latitude: 46, longitude: 10, zoom: POINT_ZOOM};

const createCamera = ({latitude, longitude}, zoom) => ({latitude, longitude, zoom});

const listNearbyPoints = (points, references) =>
  points.filter(point =>
    references.some(reference => getStepDistanceM(point, reference) < NEARBY_DISTANCE_M),
  );

/**
 * Every SOS and the own position, or else the pack and the places around it. Until someone else
 * shares a position, it is the plan.
 */
const listOverviewPoints = (markers, route) => {
  const hasIncomingSos = markers.some(({kind, isOwn}) => kind === 'sos' && !isOwn);
  const people = markers.filter(
    marker => isPerson(marker) && !(hasIncomingSos && marker.kind === 'member'),
  );
  const personPoints = people.map(marker => marker.point);
  if (hasIncomingSos) {
    return personPoints;
  }
  const places = markers.filter(marker => !isPerson(marker)).map(marker => marker.point);
  const planPoints = route ? listCorners(getRouteGeometry(route).bounds) : places;
  // The order of `markers` changes with who needs a look.
  const referencePoints = compact([findOwnMarker(markers)?.point ?? personPoints[0]]);
  return people.some(marker => marker.kind !== 'own') || planPoints.length === 0
    ? [...personPoints, ...listNearbyPoints(places, referencePoints)]
    : [...planPoints, ...listNearbyPoints(personPoints, planPoints)];
};

/** Returns the map's `viewport` and the functions that move it. It starts with an overview. */
export const useMapCamera = (markers, route) => {
  const dimensions = useWindowDimensions();
  const region = useSelector(selectNewestReadyRegion);
  const ownMarker = findOwnMarker(markers);
  const [size, setSize] = useState({width: dimensions.width, height: dimensions.height / 2});
  // {camera} holds the view still, {points, maxZoom} fits them, {followZoom} follows the own fix,
  // and none of them is the overview.
  const [{camera, points, maxZoom, followZoom}, setTarget] = useState({});

  const getAutomaticCamera = () => {
    if (followZoom && ownMarker) {
      return createCamera(ownMarker.point, followZoom);
    }
    const shownPoints = points ?? listOverviewPoints(markers, route);
    if (shownPoints.length > 0) {
      return fitCameraAroundObstacles(shownPoints, size, {
        pinPoints: markers.map(marker => marker.point),
        obstacles: listButtonBoxes(size),
        maxZoom,
      });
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
    canFollowOwnFix: ownMarker !== null && !followZoom,
    handleLayout,
    setCamera: newCamera => setTarget({camera: newCamera}),
    showPoint: point => setTarget({camera: createCamera(point, pointZoom)}),
    showPoints: (newPoints, options) => setTarget({points: newPoints, ...options}),
    followOwnFix: () => setTarget({followZoom: pointZoom}),
    fitPack: () => setTarget({}),
  };
};
