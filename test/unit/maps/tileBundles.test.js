import countryBounds from '../../../src/maps/geometry/countryBounds.json';
import {
  countTileBundles,
  estimateSizeBytes,
  exceedsTileBundleLimit,
} from '../../../src/maps/geometry/tileBundles';
import {createTestMaps} from './testMaps';

const SLOVENIA_BOUNDS = {west: 13.37, south: 45.42, east: 16.52, north: 46.88};

test.each([
  ['SI', 6],
  ['CH', 6],
  ['DE', 21],
  ['FR', 30],
  ['NO', 129],
])('counts the tile bundles of %s up to zoom 10', (countryCode, expectedCount) => {
  expect(countTileBundles([{...countryBounds[countryCode], maxZoom: 10}])).toBe(expectedCount);
});

test('counts the tile bundles of an area up to zoom 14', () => {
  expect(countTileBundles([{...SLOVENIA_BOUNDS, maxZoom: 14}])).toBe(474);
});

test('counts a tile bundle that two regions share once', () => {
  const regions = [10, 14].map(maxZoom => ({...SLOVENIA_BOUNDS, maxZoom}));

  expect(countTileBundles(regions)).toBe(474);
});

test('counts only the two sides of the antimeridian', () => {
  expect(countTileBundles([{west: 179, south: -20, east: -179, north: -19, maxZoom: 10}])).toBe(9);
});

test('estimates the size of a small area from whole tile bundles', () => {
  const area = {west: 13.82, south: 46.36, east: 13.83, north: 46.37, maxZoom: 14};

  expect(estimateSizeBytes([area])).toBe(89_550_000);
});

test('finds that the whole world exceeds the limit', () => {
  const world = {west: -180, south: -90, east: 180, north: 90, maxZoom: 14};

  expect(exceedsTileBundleLimit([world])).toBe(true);
});

test('refuses a country that exceeds the limit by itself', async () => {
  const {maps} = await createTestMaps();

  await expect(maps.downloadCountry('CA')).rejects.toMatchObject({code: 'MAP_TOO_LARGE'});
});

test('refuses a region that exceeds the limit with the stored ones, and stores nothing', async () => {
  const {maps, listStoredRegions} = await createTestMaps();
  await maps.downloadArea({name: 'Slovenia in detail', bounds: SLOVENIA_BOUNDS});

  const download = maps.downloadCountry('CN');

  await expect(download).rejects.toMatchObject({code: 'MAP_LIMIT_REACHED'});
  expect(await listStoredRegions()).toHaveLength(1);
});
