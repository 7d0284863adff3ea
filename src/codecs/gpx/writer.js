import escape from 'lodash/escape';
import noop from 'lodash/noop';

import {computeInBatches} from '../batches';

const HEADER = [
  '<?xml version="1.0" encoding="UTF-8"?>',
  '<gpx version="1.1" creator="Ridgecall" xmlns="http://www.topografix.com/GPX/1/1">',
];
const POINT_BATCH_SIZE = 200;
// About a centimetre.
const DEGREE_DECIMAL_COUNT = 7;
// XML 1.0 has no way to write these, not even as entities.
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns nothing for a missing `value`. */
const writeField = (tagName, value = null) =>
  value === null
    ? ''
    : `<${tagName}>${escape(String(value).replace(INVALID_XML_CHARACTERS, '\ufffd'))}</${tagName}>`;

const writePoint = (tagName, {latitude, longitude, altitudeM, fixedAt, name, symbol, type}) => {
  const [lat, lon] = [latitude, longitude].map(degrees => degrees.toFixed(DEGREE_DECIMAL_COUNT));
  const fields = [
    writeField('ele', altitudeM),
    writeField('time', fixedAt ? new Date(fixedAt).toISOString() : null),
    writeField('name', name),
    writeField('sym', symbol),
    writeField('type', type),
  ];
  return `<${tagName} lat="${lat}" lon="${lon}">${fields.join('')}</${tagName}>`;
};

const writeSegment = async (points, yieldToEventLoop) => {
  const lines = await computeInBatches(
    {count: points.length, batchSize: POINT_BATCH_SIZE, yieldToEventLoop},
    index => writePoint('trkpt', points[index]),
  );
  return `<trkseg>\n${lines.join('\n')}\n</trkseg>`;
};

/**
 * Resolves with the text of a GPX 1.1 file, from which `parseGpx` reads the same `tracks` and
 * `waypoints`. A point may also have `fixedAt`, its time in Unix milliseconds.
 */
export const writeGpx = async ({name, tracks, waypoints}, {yieldToEventLoop = noop} = {}) => {
  const lines = [
    ...HEADER,
    `<metadata>${writeField('name', name)}</metadata>`,
    ...waypoints.map(waypoint => writePoint('wpt', waypoint)),
  ];
  for (const track of tracks) {
    lines.push(`<trk>${writeField('name', track.name)}`);
    for (const segment of track.segments) {
      lines.push(await writeSegment(segment, yieldToEventLoop));
    }
    lines.push('</trk>');
  }
  return `${lines.join('\n')}\n</gpx>\n`;
};
