/**
 * Reads GPX 1.0 and 1.1, and writes GPX 1.1.
 *
 * @typedef {{latitude: number, longitude: number, altitudeM: number | null}} RoutePoint
 * @typedef {RoutePoint[]} Segment A line without gaps.
 *
 * @typedef {object} GpxTrack A `trk` or an `rte` element that has at least one point.
 * @property {string | null} name
 * @property {Segment[]} segments None is empty.
 *
 * @typedef {RoutePoint & {name: ?string, type: ?string, symbol: ?string}} GpxWaypoint
 */
export {assertGpxSize, GpxErrorCode, MAX_GPX_BYTES} from './errors';
export {parseGpx} from './reader';
export {writeGpx} from './writer';
