// Jest loads every module again for each test file. A module that passes through this transformer
// is loaded once per worker instead, and keeps its compiled WebAssembly and optimized code.
exports.process = () => ({code: 'module.exports = requireInWorker(__filename);'});
