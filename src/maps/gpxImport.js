/**
 * Turns the tracks and waypoints of a GPX file into routes and places that fit a message.
 *
 * @typedef {object} RouteCandidate
 * @property {string} id
 * @property {string} name
 * @property {Segment[]} segments As the file has them.
 * @property {Segment[]} outline A few of their points, for a small drawing.
 * @property {number} lengthM
 * @property {?EncodedRoute} route Null if it does not fit one message.
 * @property {?number} reducedErrorM Set if `route` has fewer details: its largest error.
 */
import {base64} from '@scure/base';
import deburr from 'lodash/deburr';
import findKey from 'lodash/findKey';
import sumBy from 'lodash/sumBy';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

import AppError from '../AppError';
import {parseGpx} from '../codecs/gpx';
import {DETAIL_LEVELS, encodeRouteWithinLimit} from '../codecs/route';
import {splitIntoChunks} from '../codecs/route/simplification';
import {MAX_MAP_ITEM_NAME_LENGTH, MAX_ROUTE_BYTES, PLACE_KINDS} from '../protocol/mapItemBodies';
import {findNameError, normalizeName} from '../protocol/userText';
import {getLineLengthM} from './geometry/routeGeometry';

const OUTLINE_POINT_COUNT = 300;
// Words in a waypoint's symbol, type or name, without accents. Anything else is a rally point.
const PATTERNS_BY_KIND = {
  hazard: /danger|hazard|warning|skull|gefahr|peligro|pericolo|niebezp|небезпе/,
  hut: /\bhut\b|hutte\b|lodg|shelter|cabin|cabane|bivouac|biwak|bivacco|refug|rifugio|schronisko|\bkoca\b|притулок/,
  water:
    /\bwater\b|\bspring\b|quelle\b|brunnen\b|fontaine|\bfuente\b|fontana|sorgente|zrodlo|джерело/,
};

/** Returns `name` and `suffix` within the length limit, or `defaultName` if `name` is blank. */
const fitName = (name, {defaultName, suffix = ''}) => {
  const maxLength = MAX_MAP_ITEM_NAME_LENGTH - suffix.length;
  const fullName = normalizeName((name ?? '').slice(0, 10 * MAX_MAP_ITEM_NAME_LENGTH));
  if (findNameError(fullName, maxLength)?.code === 'NAME_EMPTY') {
    return defaultName;
  }
  const graphemes = [...splitGraphemes(fullName)].slice(0, maxLength);
  let text = fullName;
  while (findNameError(text, maxLength)) {
    graphemes.pop();
    text = `${graphemes.join('').trimEnd()}…`;
  }
  return text + suffix;
};

const getPlaceKind = ({type, symbol, name}) => {
  const findKind = text =>
    findKey(PATTERNS_BY_KIND, pattern => pattern.test(deburr(text ?? '').toLowerCase()));
  return PLACE_KINDS.includes(type)
    ? type
    : (findKind(symbol) ?? findKind(type) ?? findKind(name) ?? 'rallyPoint');
};

const getOutline = segments => {
  const step = Math.ceil(sumBy(segments, 'length') / OUTLINE_POINT_COUNT);
  return segments.map(points =>
    points.filter((point, index) => index % step === 0 || index === points.length - 1),
  );
};

const encodeCandidate = async ({name, lengthM, segments}, options) => {
  const bytes = await encodeRouteWithinLimit(segments, {...options, maxBytes: MAX_ROUTE_BYTES});
  return bytes && {name, lengthM, data: base64.encode(bytes)};
};

const createCandidate = async ({id, name, segments}, yieldToEventLoop) => {
  let lengthM = 0;
  for (const points of segments.flatMap(splitIntoChunks)) {
    lengthM += getLineLengthM(points);
    await yieldToEventLoop();
  }
  const candidate = {id, name, segments, lengthM: Math.round(lengthM), reducedErrorM: null};
  const route = await encodeCandidate(candidate, {yieldToEventLoop});
  return {...candidate, outline: getOutline(segments), route};
};

/**
 * Resolves with {candidates: RouteCandidate[], places: Place[]}, of which one is not empty.
 * `getDefaultName('route' | 'place', number)` names what the file does not.
 */
export const readImport = async (bytes, {getDefaultName, onProgress, yieldToEventLoop}) => {
  const {tracks, waypoints} = await parseGpx(bytes, {onProgress, yieldToEventLoop});
  const candidates = [];
  for (const track of tracks.filter(({segments}) => segments.some(points => points.length > 1))) {
    const number = candidates.length + 1;
    const name = fitName(track.name, {defaultName: getDefaultName('route', number)});
    candidates.push(await createCandidate({...track, id: `${number}`, name}, yieldToEventLoop));
  }
  const places = [];
  for (const waypoint of waypoints) {
    const {latitude, longitude} = waypoint;
    const name = fitName(waypoint.name, {defaultName: getDefaultName('place', places.length + 1)});
    places.push({kind: getPlaceKind(waypoint), name, latitude, longitude});
    await yieldToEventLoop();
  }
  if (candidates.length + places.length === 0) {
    throw new AppError('GPX_EMPTY', 'the file has no track of two points and no waypoint');
  }
  return {candidates, places};
};

/** Resolves with `candidate` at the finest detail level that fits one message. */
export const reduceDetails = async (candidate, yieldToEventLoop) => {
  for (let detailLevel = 1; detailLevel < DETAIL_LEVELS.length; detailLevel++) {
    const route = await encodeCandidate(candidate, {detailLevel, yieldToEventLoop});
    if (route) {
      return {...candidate, route, reducedErrorM: DETAIL_LEVELS[detailLevel].maxErrorM};
    }
  }
  throw new AppError('ROUTE_TOO_LONG', `${candidate.lengthM} m exceed ${MAX_ROUTE_BYTES} bytes`);
};

/** The two halves share their middle point. */
const halveSegments = segments => {
  let remainingCount = Math.floor(sumBy(segments, 'length') / 2);
  const halves = [[], []];
  for (const points of segments) {
    halves[0].push(points.slice(0, Math.max(0, remainingCount + 1)));
    halves[1].push(points.slice(Math.max(0, remainingCount)));
    remainingCount -= points.length;
  }
  return halves.map(half => half.filter(points => points.length > 0));
};

const listFittingParts = async (candidate, yieldToEventLoop) => {
  const parts = [];
  for (const segments of halveSegments(candidate.segments)) {
    const half = await createCandidate({...candidate, segments}, yieldToEventLoop);
    parts.push(...(half.route ? [half] : await listFittingParts(half, yieldToEventLoop)));
  }
  return parts;
};

/** Resolves with consecutive parts of `candidate` that each fit one message in full detail. */
export const splitIntoParts = async (candidate, yieldToEventLoop) => {
  const parts = await listFittingParts(candidate, yieldToEventLoop);
  return parts.map((part, index) => {
    const name = fitName(candidate.name, {suffix: ` ${index + 1}/${parts.length}`});
    return {...part, id: `${candidate.id}/${index}`, name, route: {...part.route, name}};
  });
};
