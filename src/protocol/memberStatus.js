import {BinaryWriter} from '@bufbuild/protobuf/wire';
import coerceVersion from 'semver/functions/coerce';

import {assertInRange, decodeOrNull} from './binary';

/**
 * What a phone reports about itself.
 *
 * @typedef {object} MemberStatus
 * @property {?number} phoneBatteryPct
 * @property {?number} radioBatteryPct
 * @property {number} readinessFlags A bit set.
 * @property {?number} sharingChoice The index of the owner's choice on sharing their position.
 * @property {string} appVersion Such as '2.0.0'.
 */

/** Later versions append fields up to this length. Phones pass on the fields that they cannot read. */
export const MAX_MEMBER_STATUS_BYTES = 32;

const writeNullable = (writer, value) => writer.uint32(value === null ? 0 : value + 1);

const readNullable = reader => {
  const value = reader.uint32();
  return value === 0 ? null : value - 1;
};

const roundPercentage = (name, value) =>
  value === null ? null : Math.round(assertInRange(name, value, 0, 100));

export const encodeMemberStatus = status => {
  const version = coerceVersion(status.appVersion);
  if (!version) {
    throw new RangeError(`appVersion must be a version such as 2.0.0, got ${status.appVersion}`);
  }
  const writer = new BinaryWriter();
  writeNullable(writer, roundPercentage('phoneBatteryPct', status.phoneBatteryPct));
  writeNullable(writer, roundPercentage('radioBatteryPct', status.radioBatteryPct));
  writer.uint32(status.readinessFlags);
  writeNullable(writer, status.sharingChoice);
  return writer.uint32(version.major).uint32(version.minor).uint32(version.patch).finish();
};

/** Returns the MemberStatus, or null if `bytes` is malformed. */
export const decodeMemberStatus = bytes =>
  decodeOrNull(bytes, reader => {
    const status = {
      phoneBatteryPct: roundPercentage('phoneBatteryPct', readNullable(reader)),
      radioBatteryPct: roundPercentage('radioBatteryPct', readNullable(reader)),
      readinessFlags: reader.uint32(),
      sharingChoice: readNullable(reader),
      appVersion: [reader.uint32(), reader.uint32(), reader.uint32()].join('.'),
    };
    reader.readRemainingBytes();
    return status;
  });
