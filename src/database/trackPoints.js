import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../timeUnits';

const MIN_INTERVAL_MS = 20 * SECOND_MS;
// One fix can arrive through several phones, each time with a slightly different age.
const REPEAT_WINDOW_MS = 5 * MINUTE_MS;
// In degrees of latitude and longitude together: about 3 m and 100 m.
const SAME_POINT_DEGREES = 0.00003;
const MOVEMENT_DEGREES = 0.0012;
const MOVEMENT_WINDOW_MS = 6 * HOUR_MS;

/**
 * Adds `fix` to the member's track, unless its time is unknown or it repeats a stored point.
 * `fix.isDirect` marks one from a direct message.
 */
export const insertTrackPoint = (transaction, {packId, nodeId}, fix) => {
  const {fixedAt, latitude, longitude, altitudeM = null, isDirect = false} = fix;
  if (fixedAt === null) {
    return;
  }
  transaction.execute(
    `INSERT INTO trackPoints SELECT ?1, ?2, ?3, ?4, ?5, ?6, ?7 WHERE NOT EXISTS (
       SELECT 1 FROM trackPoints WHERE packId = ?1 AND nodeId = ?2
         AND fixedAt BETWEEN ?3 - ${REPEAT_WINDOW_MS} AND ?3 + ${REPEAT_WINDOW_MS}
         AND (ABS(fixedAt - ?3) < ${MIN_INTERVAL_MS}
           OR ABS(latitude - ?4) + ABS(longitude - ?5) < ${SAME_POINT_DEGREES}))`,
    [packId, nodeId, fixedAt, latitude, longitude, altitudeM, Number(isDirect)],
  );
};

/** Returns the member's {latitude, longitude, altitudeM, fixedAt} from `since` on, oldest first. */
export const listTrackPoints = (transaction, {packId, nodeId, since = 0, includesDirect = true}) =>
  transaction.execute(
    `SELECT latitude, longitude, altitudeM, fixedAt FROM trackPoints
     WHERE packId = ? AND nodeId = ? AND fixedAt >= ? AND (? OR NOT isDirect) ORDER BY fixedAt`,
    [packId, nodeId, since, Number(includesDirect)],
  );

/** Returns {nodeId, latitude, longitude} of where each member came from to their position. */
export const listEarlierPoints = (transaction, packId) =>
  transaction.execute(
    `SELECT earlier.nodeId, earlier.latitude, earlier.longitude
     FROM positions CROSS JOIN trackPoints AS earlier USING (packId, nodeId)
     WHERE positions.packId = ? AND earlier.fixedAt = (
       SELECT fixedAt FROM trackPoints WHERE packId = positions.packId AND nodeId = positions.nodeId
         AND fixedAt BETWEEN positions.fixedAt - ${MOVEMENT_WINDOW_MS} AND positions.fixedAt
         AND ABS(latitude - positions.latitude) + ABS(longitude - positions.longitude)
           > ${MOVEMENT_DEGREES}
       ORDER BY fixedAt DESC LIMIT 1)`,
    [packId],
  );
