import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import {writeGpx} from '../../../src/codecs/gpx';
import {readImport, reduceDetails, splitIntoParts} from '../../../src/maps/gpxImport';
import {createHike, createLine} from '../../fakes/hikes';

const POINT = {latitude: 46, longitude: 8};

const importContent = async ({tracks = [], waypoints = []}) =>
  readImport(new TextEncoder().encode(await writeGpx({tracks, waypoints})), {
    getDefaultName: (itemType, number) => `${itemType} ${number}`,
    yieldToEventLoop: noop,
  });

test.each([
  [{type: 'water', name: 'Hut'}, 'water'],
  [{symbol: 'Lodge'}, 'hut'],
  [{name: 'Konkordiahütte SAC'}, 'hut'],
  [{name: 'Koča na Doliču'}, 'hut'],
  [{name: 'Steinschlaggefahr'}, 'hazard'],
  [{name: 'Waterfall'}, 'rallyPoint'],
])('takes the waypoint %j for a place of the kind %s', async (fields, expectedKind) => {
  const {places} = await importContent({waypoints: [{...POINT, ...fields}]});

  expect(places[0].kind).toBe(expectedKind);
});

test.each([
  [null, 'place 1'],
  ['\u200b', 'place 1'],
  ['Two\nlines', 'Two lines'],
  ['a'.repeat(40), `${'a'.repeat(31)}…`],
])('turns the name %j into %j', async (name, expectedName) => {
  const {places} = await importContent({waypoints: [{...POINT, name}]});

  expect(places[0].name).toBe(expectedName);
});

test('keeps the length that the route had before simplification', async () => {
  const zigzag = createLine([0, 0], [8, 6], [16, 0], [24, 6], [32, 0]);

  const {candidates} = await importContent({tracks: [{segments: [zigzag]}]});

  expect(candidates[0].route.lengthM).toBe(40);
});

test('refuses a file that has nothing to import', async () => {
  await expect(importContent({tracks: [{segments: [[POINT]]}]})).rejects.toMatchObject({
    code: 'GPX_EMPTY',
  });
});

describe('a track of 160 km', () => {
  let candidate;

  beforeAll(async () => {
    const segments = [createHike({pointCount: 8000, stepM: 20})];
    [candidate] = (await importContent({tracks: [{name: 'Trail', segments}]})).candidates;
  });

  test('does not fit one message', () => {
    expect(candidate.route).toBeNull();
  });

  test('fits with fewer details', async () => {
    expect(await reduceDetails(candidate, noop)).toMatchObject({
      route: {name: 'Trail'},
      reducedErrorM: 50,
    });
  });

  test('splits into numbered parts that add up to the whole', async () => {
    const routes = (await splitIntoParts(candidate, noop)).map(part => part.route);

    expect(routes.map(route => route.name)).toEqual(['Trail 1/2', 'Trail 2/2']);
    expect(sumBy(routes, 'lengthM')).toBeCloseTo(candidate.lengthM, -1);
  });
});
