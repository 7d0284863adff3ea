import noop from 'lodash/noop';

import AppError from '../../AppError';
import {decodeGpxText} from './decoding';
import {assertGpxSize, createMalformedError, GpxErrorCode} from './errors';
import {createXmlCursor, getLocalName} from './xmlCursor';

// A few milliseconds on Hermes.
const BATCH_CHARACTER_COUNT = 16_384;
const TAIL_CHARACTER_COUNT = 65_536;
const ROOT_END_TAG = /<\/([\w.-]+:)?gpx\s*>/;
const DECIMAL_NUMBER = /^\s*[+-]?(\d+([.,]\d*)?|\.\d+)(e[+-]?\d{1,2})?\s*$/i;

// The elements whose children are read one at a time, by the name of their parent.
const CONTAINER_NAMES = {gpx: ['trk', 'rte'], trk: ['trkseg'], rte: [], trkseg: []};
const POINT_NAMES = {gpx: 'wpt', rte: 'rtept', trk: 'trkpt', trkseg: 'trkpt'};

/** Some programs write the decimal comma of their user's language. */
const parseDecimal = text => (DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null);

const isText = child => typeof child === 'string';

const getText = node => node.children.filter(isText).join('').trim().normalize('NFC') || null;

const findChild = (node, name) =>
  node.children.find(child => !isText(child) && getLocalName(child) === name);

const getChildText = (node, name) => {
  const child = findChild(node, name);
  return child ? getText(child) : null;
};

const convertToPoint = node => ({
  latitude: parseDecimal(node.attributes.lat),
  longitude: parseDecimal(node.attributes.lon),
  altitudeM: parseDecimal(getChildText(node, 'ele')),
});

const convertToWaypoint = node => ({
  name: getChildText(node, 'name'),
  type: getChildText(node, 'type'),
  symbol: getChildText(node, 'sym'),
  ...convertToPoint(node),
});

const isValidAngle = (degrees, maxDegrees) => degrees !== null && Math.abs(degrees) <= maxDegrees;

const assertCompleteRoot = (text, rootTag) => {
  if (rootTag.name !== 'gpx') {
    throw new AppError(GpxErrorCode.WRONG_FORMAT, `root element must be gpx, got ${rootTag.name}`);
  }
  if (!rootTag.isEmpty && !ROOT_END_TAG.test(text.slice(-TAIL_CHARACTER_COUNT))) {
    throw new AppError(GpxErrorCode.TRUNCATED, 'the gpx element has no end tag');
  }
};

/** Resolves with the gpx element as a container: {name, points, containers}. */
const readRoot = async (text, {onProgress, yieldToEventLoop}) => {
  const cursor = createXmlCursor(text);
  let batchEndIndex = BATCH_CHARACTER_COUNT;

  const readPoint = tag => {
    const node = cursor.readElement(tag);
    const point = tag.name === 'wpt' ? convertToWaypoint(node) : convertToPoint(node);
    if (!isValidAngle(point.latitude, 90) || !isValidAngle(point.longitude, 180)) {
      throw createMalformedError(text, tag.index, `${tag.name} has an invalid lat or lon`);
    }
    return point;
  };

  const readContainer = async parentTag => {
    const container = {name: null, points: [], containers: []};
    for (let tag = cursor.readChildTag(parentTag); tag; tag = cursor.readChildTag(parentTag)) {
      if (tag.name === POINT_NAMES[parentTag.name]) {
        container.points.push(readPoint(tag));
      } else if (CONTAINER_NAMES[parentTag.name].includes(tag.name)) {
        container.containers.push(await readContainer(tag));
      } else if (tag.name === 'name') {
        container.name = getText(cursor.readElement(tag));
      } else if (tag.name === 'metadata') {
        container.name = getChildText(cursor.readElement(tag), 'name');
      } else {
        cursor.readElement(tag);
      }
      if (tag.index >= batchEndIndex) {
        batchEndIndex = tag.index + BATCH_CHARACTER_COUNT;
        onProgress(tag.index / text.length);
        await yieldToEventLoop();
      }
    }
    return container;
  };

  const rootTag = cursor.readTag();
  assertCompleteRoot(text, rootTag);
  return readContainer(rootTag);
};

/** An `rte` holds its points directly, and a `trk` in its `trkseg` elements. */
const convertToTrack = container => ({
  name: container.name,
  segments: [container, ...container.containers]
    .map(({points}) => points)
    .filter(points => points.length > 0),
});

/**
 * Resolves with `{tracks: GpxTrack[], waypoints: GpxWaypoint[]}` in the file's order, or rejects
 * with an AppError of GpxErrorCode. `onProgress` gets the fraction that has been read.
 */
export const parseGpx = async (bytes, {onProgress = noop, yieldToEventLoop = noop} = {}) => {
  assertGpxSize(bytes.length);
  const text = await decodeGpxText(bytes, yieldToEventLoop);
  const root = await readRoot(text, {onProgress, yieldToEventLoop});
  const tracks = root.containers.map(convertToTrack).filter(track => track.segments.length > 0);
  if (tracks.length === 1) {
    tracks[0].name ??= root.name;
  }
  return {tracks, waypoints: root.points};
};
