const path = require('node:path');

const {listCycleZones} = require('./scripts/directory-cycles');

const CODE_DIRECTORIES = ['src', 'dev', 'test', 'bench'].map(name => path.join(__dirname, name));

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', 'sql.js', 'react-dom', 'react-native-web'],
  message: 'Phone code must not import development code.',
};
const NATIVE_ADAPTERS = {
  group: ['**/native/*'],
  message: 'Only index.js imports src/native/. Use the services object.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@rnmapbox/*',
    'expo-*',
    'react-native-audio-api',
    'react-native-ble-plx',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-vision-camera',
  ],
  message: 'Only src/native/ imports device libraries.',
};
const UI_LIBRARIES = {
  group: ['react', 'react-*', '@react-*/*', '@reduxjs/*'],
  message: 'The layers below src/redux/ must not import React, React Native or Redux.',
};
const PALETTES = {
  group: ['**/assets/palette'],
  message: 'Views take their colors from useTheme() or createStyleHook().',
};
const COLOR_LITERALS = [
  'Literal[value=/^(white|black)$|#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i]',
  'TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i]',
].map(selector => ({selector, message: 'Add the color to both tables in src/assets/palette.js.'}));
const SOURCE_RESTRICTIONS = [DEVELOPMENT_CODE, NATIVE_ADAPTERS, DEVICE_LIBRARIES];

const VIEW_LAYERS = ['app', 'views', 'components', 'navigation'];
const STATE_LAYERS = ['redux', 'runtime', 'demo'];
const SERVICE_LAYERS = ['export', 'messaging', 'media', 'maps', 'radio', 'watch'];
const BASE_LAYERS = ['protocol', 'codecs', 'database'];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const HERMES_MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'toBase64'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {object: 'Uint8Array', property: 'fromHex'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'DurationFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));
const HERMES_MISSING_ITERATOR_HELPERS = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|find|some|every|forEach|reduce|flatMap|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
  message: HERMES_MESSAGE,
};
const NON_PHONE_GLOBALS = [
  'Buffer',
  'Iterator',
  'WebAssembly',
  'document',
  'localStorage',
  'navigator',
  'window',
];

const getLayerGlobs = layers => layers.map(layer => `src/${layer}/**`);
const getLayerPaths = layers => layers.map(layer => `./src/${layer}`);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {TextDecoder: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: ['build/', 'dist/', 'android/', 'ios/', '!.*.js'],
  rules: {
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
    'import/named': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...listCycleZones(CODE_DIRECTORIES),
          {
            target: getLayerPaths(BASE_LAYERS),
            from: getLayerPaths([...SERVICE_LAYERS, ...STATE_LAYERS, ...VIEW_LAYERS]),
          },
          {
            target: getLayerPaths(SERVICE_LAYERS),
            from: getLayerPaths([...STATE_LAYERS, ...VIEW_LAYERS]),
          },
          {target: getLayerPaths(STATE_LAYERS), from: getLayerPaths(VIEW_LAYERS)},
          {
            target: getLayerPaths(VIEW_LAYERS),
            from: getLayerPaths(['messaging', 'media', 'database', 'runtime']),
          },
          {
            target: getLayerPaths(VIEW_LAYERS),
            from: './src/codecs',
            except: ['./morse', './voice/frames.js'],
          },
          {target: getLayerPaths(VIEW_LAYERS), from: './src/maps', except: ['./geometry']},
          {target: getLayerPaths(VIEW_LAYERS), from: './src/radio', except: ['./rules']},
        ],
      },
    ],
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['src/**', './App.js', './index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...NON_PHONE_GLOBALS],
        'no-restricted-imports': ['error', {patterns: SOURCE_RESTRICTIONS}],
        'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
        'no-restricted-syntax': ['error', HERMES_MISSING_ITERATOR_HELPERS],
      },
    },
    {
      files: ['src/native/**', './index.js'],
      rules: {'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_CODE]}]},
    },
    {
      files: [...getLayerGlobs(VIEW_LAYERS), './App.js'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [...SOURCE_RESTRICTIONS, PALETTES]}],
        'no-restricted-syntax': ['error', HERMES_MISSING_ITERATOR_HELPERS, ...COLOR_LITERALS],
      },
    },
    {
      files: getLayerGlobs([...SERVICE_LAYERS, ...BASE_LAYERS]),
      rules: {
        'no-restricted-globals': ['error', ...NON_PHONE_GLOBALS, 'setTimeout', 'setInterval'],
        'no-restricted-imports': ['error', {patterns: [...SOURCE_RESTRICTIONS, UI_LIBRARIES]}],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES,
          {object: 'Date', property: 'now', message: 'Use the clock service.'},
          {object: 'Math', property: 'random', message: 'Use the random service.'},
        ],
      },
    },
    {files: ['dev/**', 'test/browser/**'], env: {browser: true}},
    {files: ['./*.js', 'scripts/**', 'bench/**', 'test/**', 'dev/*.config.js'], env: {node: true}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
