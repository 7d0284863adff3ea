import fc from 'fast-check';

const SEED = Number(process.env.PROPERTY_SEED ?? 868);

/** Checks a fast-check property with PROPERTY_SEED or a fixed seed. PROPERTY_RUNS overrides `runCount`. */
export const assertProperty = (property, runCount = 200) =>
  fc.assert(property, {seed: SEED, numRuns: Number(process.env.PROPERTY_RUNS ?? runCount)});

/** Generates the values of `validBytes` with a few bytes overwritten, and sometimes truncated. */
export const createMutatedBytesArbitrary = validBytes =>
  fc
    .tuple(
      validBytes,
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), {minLength: 1, maxLength: 4}),
      fc.option(fc.nat(), {freq: 2}),
    )
    .map(([bytes, edits, truncatedLength]) => {
      const mutatedBytes = Uint8Array.from(bytes);
      for (const [index, value] of edits) {
        mutatedBytes[index % bytes.length] = value;
      }
      return truncatedLength === null
        ? mutatedBytes
        : mutatedBytes.slice(0, truncatedLength % bytes.length);
    });
