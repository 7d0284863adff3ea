import {findDevelopmentSources} from '../support/developmentSources';

test.each([
  ['/dev/index.js', '/home/ana/ridgecall'],
  ['/home/ana/ridgecall/test/fakes/virtualClock.js', '/home/ana/ridgecall'],
  ['C:\\ridgecall\\bench\\mesh\\index.js', 'C:\\ridgecall'],
  ['/node_modules/sql.js/dist/sql-wasm-inline.js', '/home/ana/ridgecall'],
  ['/node_modules/react-native-web/dist/index.js', '/home/ana/ridgecall'],
])('reports %s as development code', (source, projectRoot) => {
  expect(findDevelopmentSources([source], projectRoot)).toEqual([source]);
});

test.each([
  ['/test/ridgecall/src/native/clock.js', '/test/ridgecall'],
  ['/node_modules/library/dev/index.js', '/home/ana/ridgecall'],
])('accepts %s', (source, projectRoot) => {
  expect(findDevelopmentSources([source], projectRoot)).toEqual([]);
});
