import {BinaryWriter} from '@bufbuild/protobuf/wire';
import clamp from 'lodash/clamp';

import {SECOND_MS} from '../timeUnits';
import {assertInRange} from './binary';
import {MAX_RALLY_NAME_LENGTH} from './limits';
import {parseName} from './userText';

const UNITS_PER_DEGREE = 1e6;
const MAX_VARINT = 2 ** 32 - 1;
// The altitude code is `altitudeM` plus this offset, or 0 if the altitude is unknown.
const ALTITUDE_OFFSET_M = 1000;
const MAX_ALTITUDE_CODE = 2 ** 14 - 1;

/**
 * The wire form of a Fix.
 *
 * @typedef {object} Position
 * @property {number} latitude
 * @property {number} longitude
 * @property {?number} altitudeM Above sea level.
 * @property {number} accuracyM
 * @property {number} fixAgeSeconds The age of the fix at the envelope's `sentAt`.
 */

/** @returns {Position} */
export const createPosition = (
  {latitude, longitude, altitudeM = null, accuracyM, fixedAt},
  sentAt,
) => ({
  latitude,
  longitude,
  altitudeM,
  accuracyM: Math.ceil(accuracyM),
  fixAgeSeconds: clamp(Math.round((sentAt - fixedAt) / SECOND_MS), 0, MAX_VARINT),
});

export const writeCoordinates = (writer, {latitude, longitude}) =>
  writer
    .sfixed32(Math.round(assertInRange('latitude', latitude, -90, 90) * UNITS_PER_DEGREE))
    .sfixed32(Math.round(assertInRange('longitude', longitude, -180, 180) * UNITS_PER_DEGREE));

export const readCoordinates = reader => ({
  latitude: assertInRange('latitude', reader.sfixed32() / UNITS_PER_DEGREE, -90, 90),
  longitude: assertInRange('longitude', reader.sfixed32() / UNITS_PER_DEGREE, -180, 180),
});

const writeHorizontalFields = (writer, position) =>
  writeCoordinates(writer, position).uint32(position.accuracyM).uint32(position.fixAgeSeconds);

const readHorizontalFields = reader => ({
  ...readCoordinates(reader),
  accuracyM: reader.uint32(),
  fixAgeSeconds: reader.uint32(),
});

const writeAltitude = (writer, altitudeM = null) =>
  writer.uint32(
    altitudeM === null ? 0 : clamp(Math.round(altitudeM) + ALTITUDE_OFFSET_M, 1, MAX_ALTITUDE_CODE),
  );

/** A body that release 1.0.0 wrote ends before the altitude. */
const readAltitude = reader => {
  const code = reader.isAtEnd() ? 0 : reader.uint32();
  return code === 0
    ? null
    : assertInRange('altitude code', code, 1, MAX_ALTITUDE_CODE) - ALTITUDE_OFFSET_M;
};

export const writePosition = (writer, position) =>
  writeAltitude(writeHorizontalFields(writer, position), position.altitudeM);

export const readPosition = reader => ({
  ...readHorizontalFields(reader),
  altitudeM: readAltitude(reader),
});

export const encodePositionBody = ({position}) => {
  const writer = writeHorizontalFields(new BinaryWriter(), position).string('');
  return writeAltitude(writer, position.altitudeM).finish();
};

export const encodeRallyPointBody = ({name, latitude, longitude}) =>
  writeHorizontalFields(new BinaryWriter(), {latitude, longitude, accuracyM: 0, fixAgeSeconds: 0})
    .string(parseName(name, MAX_RALLY_NAME_LENGTH))
    .finish();

/** The body is a rally point if its name is not empty. */
export const readPositionBody = reader => {
  const position = readHorizontalFields(reader);
  const name = reader.isAtEnd() ? '' : reader.string();
  if (name === '') {
    return {type: 'position', position: {...position, altitudeM: readAltitude(reader)}};
  }
  const {latitude, longitude} = position;
  return {type: 'rallyPoint', name: parseName(name, MAX_RALLY_NAME_LENGTH), latitude, longitude};
};
