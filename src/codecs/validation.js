export const assertIntegerInRange = (name, value, min, max) => {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer from ${min} to ${max}, got ${value}`);
  }
};

/** Every stream starts with one byte of format version. */
export const assertFormatVersion = (bytes, expectedVersion) => {
  if (bytes[0] !== expectedVersion) {
    throw new RangeError(`format version must be ${expectedVersion}, got ${bytes[0]}`);
  }
};
