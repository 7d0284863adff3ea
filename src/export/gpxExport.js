import {base64} from '@scure/base';

import {writeGpx} from '../codecs/gpx';
import {decodeRoute} from '../codecs/route';
import {splitAtGaps} from '../maps/geometry/tracks';

// Garmin's names, which most GPX programs know.
const SYMBOLS_BY_KIND = {
  rallyPoint: 'Flag, Blue',
  hut: 'Lodge',
  water: 'Drinking Water',
  hazard: 'Danger Area',
};

/** Resolves with a GPX file of the places, the routes and every member's track of a PackView. */
export const exportGpx = async (pack, {messaging, includesDirect, yieldToEventLoop}) => {
  const waypoints = pack.places
    .filter(place => includesDirect || !place.isDirect)
    .map(place => ({...place, type: place.kind, symbol: SYMBOLS_BY_KIND[place.kind]}));
  const tracks = [];
  for (const {name, data} of pack.routes) {
    tracks.push({name, segments: decodeRoute(base64.decode(data))});
    await yieldToEventLoop();
  }
  for (const {nodeId, callsign} of pack.members) {
    const points = await messaging.listTrackPoints({packId: pack.id, nodeId, includesDirect});
    if (points.length > 0) {
      tracks.push({name: callsign, segments: splitAtGaps(points)});
    }
    await yieldToEventLoop();
  }
  return writeGpx({name: pack.name, tracks, waypoints}, {yieldToEventLoop});
};
