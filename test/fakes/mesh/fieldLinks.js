import {SECOND_MS} from '../../../src/timeUnits';

// At REFERENCE_DISTANCE_M the mean SNR is DECODING_THRESHOLD_DB, where half of the packets are lost.
const REFERENCE_DISTANCE_M = 1000;
const DECODING_THRESHOLD_DB = -13;
const CARRIER_THRESHOLD_DB = -17;
const MAX_SNR_DB = 9;
const PATH_LOSS_DB_PER_DECADE = 35;
const MAX_SHADOWING_DB = 4;
const MAX_ASYMMETRY_DB = 3;
const LOSS_SLOPE_DB = 1.5;
const MIN_LOSS_RATE = 0.05;
const WALKING_SPEED_M_PER_S = 1.2;
const RADIOS_PER_WALKER = 3;

const getDistanceM = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** A walker goes back and forth between `start` and `end`. Without `end` the radio stays. */
const getPointOnPath = ({start, end}, elapsedMs) => {
  if (!end) {
    return start;
  }
  const lengthM = getDistanceM(start, end);
  const lapM = ((WALKING_SPEED_M_PER_S * elapsedMs) / SECOND_MS) % (2 * lengthM);
  const fraction = Math.min(lapM, 2 * lengthM - lapM) / lengthM;
  return {x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y)};
};

const computeLink = (distanceM, offsetDb) => {
  const pathLossDb = PATH_LOSS_DB_PER_DECADE * Math.log10(distanceM / REFERENCE_DISTANCE_M);
  const snrDb = Math.min(MAX_SNR_DB, DECODING_THRESHOLD_DB - pathLossDb + offsetDb);
  if (snrDb <= CARRIER_THRESHOLD_DB) {
    return null;
  }
  const lossRate = 1 / (1 + Math.exp((snrDb - DECODING_THRESHOLD_DB) / LOSS_SLOPE_DB));
  return {snrDb, lossRate: Math.max(MIN_LOSS_RATE, lossRate)};
};

/** Returns offsetsDb[senderId][receiverId]: shadowing per pair, and asymmetry per direction. */
const drawOffsetsDb = (radioIds, random) => {
  const drawDb = maxDb => (2 * random.getFloat() - 1) * maxDb;
  const offsetsDb = Object.fromEntries(radioIds.map(radioId => [radioId, {}]));
  radioIds.forEach((firstId, index) => {
    for (const secondId of radioIds.slice(0, index)) {
      const shadowingDb = drawDb(MAX_SHADOWING_DB);
      offsetsDb[firstId][secondId] = shadowingDb + drawDb(MAX_ASYMMETRY_DB);
      offsetsDb[secondId][firstId] = shadowingDb + drawDb(MAX_ASYMMETRY_DB);
    }
  });
  return offsetsDb;
};

const isConnected = (radioIds, findLink) => {
  const isUsable = link => link !== null && link.snrDb > DECODING_THRESHOLD_DB;
  const reachedIds = new Set([radioIds[0]]);
  for (const firstId of reachedIds) {
    radioIds
      .filter(id => !reachedIds.has(id))
      .filter(id => isUsable(findLink(firstId, id)) && isUsable(findLink(id, firstId)))
      .forEach(id => reachedIds.add(id));
  }
  return reachedIds.size === radioIds.length;
};

/**
 * Returns the argument of `mesh.setLinks` for radios at random points of a rectangle, of which
 * every third walks. The mesh is connected at the start, but the walkers may split it.
 */
export const createFieldLinks = ({clock, random, radioIds, widthM, heightM}) => {
  const startTime = clock.getTime();
  const offsetsDb = drawOffsetsDb(radioIds, random);
  const pathsByRadioId = new Map();
  const drawPoint = () => ({x: random.getFloat() * widthM, y: random.getFloat() * heightM});
  const getPoint = radioId =>
    getPointOnPath(pathsByRadioId.get(radioId), clock.getTime() - startTime);

  const findLink = (senderId, receiverId) =>
    computeLink(
      getDistanceM(getPoint(senderId), getPoint(receiverId)),
      offsetsDb[senderId][receiverId],
    );

  do {
    radioIds.forEach((radioId, index) => {
      const isWalking = (index + 1) % RADIOS_PER_WALKER === 0;
      pathsByRadioId.set(radioId, {start: drawPoint(), end: isWalking ? drawPoint() : null});
    });
  } while (!isConnected(radioIds, findLink));
  return findLink;
};
