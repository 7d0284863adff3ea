const DEVELOPMENT_PATTERNS = [
  /^\/?(dev|test|bench)\//,
  /(^|\/)node_modules\/(sql\.js|react-native-web)\//,
];

/** Returns the entries of a source map's `sources` that a phone bundle must not contain. */
const findDevelopmentSources = (sources, projectRoot) =>
  sources.filter(source => {
    const relativePath = source.replace(projectRoot, '').replaceAll('\\', '/');
    return DEVELOPMENT_PATTERNS.some(pattern => pattern.test(relativePath));
  });

module.exports = {findDevelopmentSources};
