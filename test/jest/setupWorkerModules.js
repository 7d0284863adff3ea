// Jest loads every module again for each test file. These stateless libraries are loaded once per
// worker instead, which keeps their compiled WebAssembly, curve tables and optimized code.
const WORKER_MODULES = [
  '@noble/ciphers/chacha.js',
  '@noble/curves/ed25519.js',
  '@noble/hashes/hkdf.js',
  '@noble/hashes/sha2.js',
  'sql.js/dist/sql-wasm-inline.js',
];

for (const moduleName of WORKER_MODULES) {
  jest.doMock(moduleName, () => global.requireInWorker(moduleName));
}
