import {BinaryWriter} from '@bufbuild/protobuf/wire';
import clamp from 'lodash/clamp';

import {SECOND_MS} from '../timeUnits';
import {assertInRange} from './binary';
import {MAX_RALLY_NAME_LENGTH} from './limits';
import {parseName, readName} from './userText';

const UNITS_PER_DEGREE = 1e6;
const MAX_VARINT = 2 ** 32 - 1;

/** Converts a location fix to its wire form, whose age is relative to the envelope's `sentAt`. */
export const createPosition = ({latitude, longitude, accuracyM, fixedAt}, sentAt) => ({
  latitude,
  longitude,
  accuracyM: Math.ceil(accuracyM),
  fixAgeSeconds: clamp(Math.round((sentAt - fixedAt) / SECOND_MS), 0, MAX_VARINT),
});

export const writePosition = (writer, {latitude, longitude, accuracyM, fixAgeSeconds}) =>
  writer
    .sfixed32(Math.round(assertInRange('latitude', latitude, -90, 90) * UNITS_PER_DEGREE))
    .sfixed32(Math.round(assertInRange('longitude', longitude, -180, 180) * UNITS_PER_DEGREE))
    .uint32(accuracyM)
    .uint32(fixAgeSeconds);

export const readPosition = reader => ({
  latitude: assertInRange('latitude', reader.sfixed32() / UNITS_PER_DEGREE, -90, 90),
  longitude: assertInRange('longitude', reader.sfixed32() / UNITS_PER_DEGREE, -180, 180),
  accuracyM: reader.uint32(),
  fixAgeSeconds: reader.uint32(),
});

export const encodePositionBody = ({position}) =>
  writePosition(new BinaryWriter(), position).finish();

export const encodeRallyPointBody = ({name, latitude, longitude}) =>
  writePosition(new BinaryWriter(), {latitude, longitude, accuracyM: 0, fixAgeSeconds: 0})
    .string(parseName(name, MAX_RALLY_NAME_LENGTH))
    .finish();

/** A position that is followed by a name is a rally point. */
export const readPositionBody = reader => {
  const position = readPosition(reader);
  if (reader.isAtEnd()) {
    return {type: 'position', position};
  }
  const {latitude, longitude} = position;
  return {type: 'rallyPoint', name: readName(reader, MAX_RALLY_NAME_LENGTH), latitude, longitude};
};
