// Every phone of a pack verifies the same signatures, and seeded tests repeat the same keys. These
// functions are pure, so each input is computed once per test file.
jest.mock('@noble/curves/ed25519.js', () => {
  const memoize = require('lodash/memoize');
  const {runUnseeded} = require('../fakes/seededRandom');
  const curves = jest.requireActual('@noble/curves/ed25519.js');
  const {ed25519, x25519} = curves;
  // Blinding draws random bytes, so a cache hit would otherwise change every later seeded key.
  const cacheResults = compute =>
    memoize(
      (...inputs) => runUnseeded(() => compute(...inputs)),
      (...inputs) => inputs.join(' '),
    );
  return {
    ...curves,
    ed25519: {...ed25519, sign: cacheResults(ed25519.sign), verify: cacheResults(ed25519.verify)},
    x25519: {...x25519, getSharedSecret: cacheResults(x25519.getSharedSecret)},
  };
});
