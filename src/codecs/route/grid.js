// A grid point is {row, column, level}: latitude, longitude and altitude as non-negative integers.
// `level` is null without an altitude.
import clamp from 'lodash/clamp';
import round from 'lodash/round';

// The longest degree of latitude, at the poles.
const METERS_PER_DEGREE = 111_700;
const MAX_COLUMN_SCALE = 255;
const MIN_ALTITUDE_M = -1000;
const MAX_ALTITUDE_M = 15_000;
const DEGREE_DECIMAL_COUNT = 6;

/** The cosine of the latitude nearest to the equator, from 1 to MAX_COLUMN_SCALE. */
export const getColumnScale = points => {
  const latitude = points.reduce((min, point) => Math.min(min, Math.abs(point.latitude)), 90);
  return Math.ceil(MAX_COLUMN_SCALE * Math.cos((latitude * Math.PI) / 180));
};

/** Returns a grid of the globe whose cells are at most `cellM` wide where `columnScale` applies. */
export const createGrid = ({cellM, altitudeStepM}, columnScale) => {
  const rowsPerDegree = Math.ceil(METERS_PER_DEGREE / cellM);
  const columnsPerDegree = Math.ceil((rowsPerDegree * columnScale) / MAX_COLUMN_SCALE);
  const columnCount = 360 * columnsPerDegree;
  const getLevel = altitudeM =>
    Math.round((clamp(altitudeM, MIN_ALTITUDE_M, MAX_ALTITUDE_M) - MIN_ALTITUDE_M) / altitudeStepM);

  return {
    maxRow: 180 * rowsPerDegree,
    maxLevel: getLevel(MAX_ALTITUDE_M),
    columnCount,
    quantizePoint: ({latitude, longitude, altitudeM}) => ({
      row: Math.round((latitude + 90) * rowsPerDegree),
      column: Math.round((longitude + 180) * columnsPerDegree) % columnCount,
      level: Number.isFinite(altitudeM) ? getLevel(altitudeM) : null,
    }),
    restorePoint: ({row, column, level}) => ({
      latitude: round(row / rowsPerDegree - 90, DEGREE_DECIMAL_COUNT),
      longitude: round(column / columnsPerDegree - 180, DEGREE_DECIMAL_COUNT),
      altitudeM: level === null ? null : MIN_ALTITUDE_M + level * altitudeStepM,
    }),
  };
};
