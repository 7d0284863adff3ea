import {getCourse} from '../maps/geometry/geodesy';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../timeUnits';

const STILL_RADIUS_M = 40;
// A less accurate fix cannot tell a rest from a walk.
const MAX_ACCURACY_M = 100;
// Over a shorter time, the error of a fix looks like speed.
const MIN_INTERVAL_MS = MINUTE_MS;
// After a longer time without a fix, its owner may have left and come back.
const MAX_INTERVAL_MS = HOUR_MS;
const MIN_VEHICLE_SPEED_M_PER_S = 9;
const MAX_DRIVE_PAUSE_MS = 15 * MINUTE_MS;

/**
 * @typedef {object} Movement
 * @property {number} nodeId
 * @property {number} latitude With `longitude`, where the member has been since `stillSince`.
 * @property {number} longitude
 * @property {number} stillSince
 * @property {number} fixedAt The time of the newest fix that it includes.
 * @property {?number} droveAt When the member last moved at the speed of a vehicle.
 * @property {number} drivenM The length of the drive that ended at `droveAt`.
 */

/** Returns the Movement after `fix`, or `movement` itself, which may be undefined, if `fix` adds nothing. */
export const updateMovement = (movement, {nodeId, fix}) => {
  if (!fix || fix.fixedAt === null || fix.accuracyM > MAX_ACCURACY_M) {
    return movement;
  }
  const {latitude, longitude, accuracyM, fixedAt} = fix;
  const arrival = {
    nodeId,
    latitude,
    longitude,
    stillSince: fixedAt,
    fixedAt,
    droveAt: null,
    drivenM: 0,
  };
  if (!movement) {
    return arrival;
  }
  const intervalMs = fixedAt - movement.fixedAt;
  if (Math.abs(intervalMs) < MIN_INTERVAL_MS) {
    return movement;
  }
  // The clock was set back.
  if (intervalMs < 0) {
    return arrival;
  }
  const {distanceM} = getCourse(movement, arrival);
  if (distanceM <= STILL_RADIUS_M + accuracyM && intervalMs <= MAX_INTERVAL_MS) {
    return {...movement, fixedAt};
  }
  const {droveAt, drivenM} = movement;
  if (distanceM / (intervalMs / SECOND_MS) < MIN_VEHICLE_SPEED_M_PER_S) {
    return {...arrival, droveAt, drivenM};
  }
  const isSameDrive = droveAt !== null && movement.fixedAt - droveAt <= MAX_DRIVE_PAUSE_MS;
  return {...arrival, droveAt: fixedAt, drivenM: distanceM + (isSameDrive ? drivenM : 0)};
};
