import {weakMapMemoize} from '@reduxjs/toolkit';
import {base64} from '@scure/base';
import minBy from 'lodash/minBy';

import {decodeRoute} from '../codecs/route';
import {getEnclosingBounds} from '../maps/geometry/bounds';
import {locateOnRoute, measureRoute} from '../maps/geometry/routeGeometry';
import {createThunk} from './createThunk';
import {selectPack} from './packs';

/**
 * Decodes an EncodedRoute once.
 *
 * @returns {{segments: Segment[], vertices: RouteVertex[], bounds, climbM, descentM, hasProfile}}
 */
export const getRouteGeometry = weakMapMemoize(route => {
  const segments = decodeRoute(base64.decode(route.data));
  const vertices = measureRoute(segments, route.lengthM);
  const {climbM, descentM, distanceM} = vertices.at(-1);
  const hasProfile =
    distanceM > 0 && vertices.filter(vertex => vertex.altitudeM !== null).length > 1;
  const bounds = getEnclosingBounds(segments.flat());
  return {segments, vertices, bounds, climbM, descentM, hasProfile};
});

/** Returns the RouteLocation of `fix`, once for the same three objects. */
export const getRouteLocation = weakMapMemoize((route, fix, earlierPoint) =>
  locateOnRoute(getRouteGeometry(route).vertices, fix, earlierPoint),
);

/** Returns the distance from `fix` to the nearest route of the pack, or null if it has none. */
export const selectOffRouteM = (state, packId, fix) => {
  const routes = selectPack(state, packId)?.routes ?? [];
  return minBy(routes.map(route => getRouteLocation(route, fix).offRouteM)) ?? null;
};

/** Returns the PlaceView or RouteView, or null once it is removed. */
export const selectMapItem = (state, packId, itemId) => {
  const {places = [], routes = []} = selectPack(state, packId) ?? {};
  return [...places, ...routes].find(item => item.itemId === itemId) ?? null;
};

/** Takes {packId, place, replyToLocalId}. */
export const addPlace = createThunk(({messaging}, request) => messaging.addPlace(request));

/** Takes {packId, itemId, name}. */
export const renameMapItem = createThunk(({messaging}, request) =>
  messaging.renameMapItem(request),
);

/** Takes {packId, itemId}. */
export const removeMapItem = createThunk(({messaging}, request) =>
  messaging.removeMapItem(request),
);
