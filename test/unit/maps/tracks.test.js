import noop from 'lodash/noop';

import {splitAtGaps, thinTrack} from '../../../src/maps/geometry/tracks';
import {MINUTE_MS} from '../../../src/timeUnits';
import {createHike} from '../../fakes/hikes';

test.each([
  ['bridges one lost update', [0, 2, 4, 8, 10], [5]],
  ['splits where several updates are missing', [0, 2, 4, 20, 22], [3, 2]],
  ['joins the slow updates of a large pack', [0, 15, 30, 60], [4]],
  ['never joins positions that are hours apart', [0, 120, 240], [1, 1, 1]],
  ['has no segment without positions', [], []],
])('%s', (title, minutes, expectedLengths) => {
  const points = minutes.map(minute => ({fixedAt: minute * MINUTE_MS}));

  expect(splitAtGaps(points).map(segment => segment.length)).toEqual(expectedLengths);
});

test('leaves a short track as it is', async () => {
  const segments = [createHike({pointCount: 50})];

  expect(await thinTrack(segments, {maxPointCount: 50, yieldToEventLoop: noop})).toEqual(segments);
});

test('thins a long track and keeps the ends of its segments', async () => {
  const segments = [1, 2].map(seed => createHike({pointCount: 1000, stepM: 100, seed}));
  const listEnds = lines => lines.map(points => [points[0], points.at(-1)]);

  const thinSegments = await thinTrack(segments, {maxPointCount: 200, yieldToEventLoop: noop});

  expect(thinSegments.flat().length).toBeLessThanOrEqual(200);
  expect(listEnds(thinSegments)).toEqual(listEnds(segments));
});
