import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {DAY_MS, MINUTE_MS} from '../timeUnits';
import {assertInRange} from './binary';
import {readPosition, writePosition} from './positionBody';

export const MAX_TRIP_DURATION_MS = 14 * DAY_MS;
export const MAX_TRIP_REVISION = 2 ** 32 - 1;

const assertDuration = durationMs =>
  assertInRange('durationMs', durationMs, 0, MAX_TRIP_DURATION_MS);

/** A trip lasts `durationMs` from the time of its message. A duration of 0 ends the trip. */
export const encodeTripBody = ({revision, durationMs = 0}) =>
  new BinaryWriter()
    .uint32(revision)
    .uint32(Math.ceil(assertDuration(durationMs) / MINUTE_MS))
    .finish();

export const readTripBody = reader => {
  const revision = reader.uint32();
  const durationMs = assertDuration(reader.uint32() * MINUTE_MS);
  return {type: durationMs === 0 ? 'tripEnd' : 'trip', revision, durationMs};
};

/** A roll call and a locate request have no fields, and an envelope needs one byte of body. */
export const REQUEST_CODEC = {encodeBody: () => Uint8Array.of(0), readBody: () => ({})};

export const encodePositionReportBody = ({position}) =>
  writePosition(new BinaryWriter(), position).finish();

export const readPositionReportBody = reader => ({position: readPosition(reader)});
