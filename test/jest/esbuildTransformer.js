const {transformSync} = require('esbuild');

/** Converts a library that needs no Babel plugin to CommonJS. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
    jsx: 'automatic',
    format: 'cjs',
    sourcemap: true,
  });
