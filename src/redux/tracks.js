import {splitAtGaps, thinTrack} from '../maps/geometry/tracks';
import {createYieldToEventLoop} from '../media/timeSlicing';
import {createThunk} from './createThunk';

/**
 * Resolves with the segments to draw for each of `nodeIds`, as [{nodeId, segments}]. A `durationMs`
 * of Infinity selects the whole track.
 */
export const loadTracks = createThunk(async ({messaging, clock}, request) => {
  const {packId, nodeIds, durationMs, maxPointCount} = request;
  const since = Math.max(0, clock.getTime() - durationMs);
  const yieldToEventLoop = createYieldToEventLoop(clock);
  const tracks = [];
  for (const nodeId of nodeIds) {
    const points = await messaging.listTrackPoints({packId, nodeId, since});
    await yieldToEventLoop();
    const segments = await thinTrack(splitAtGaps(points), {maxPointCount, yieldToEventLoop});
    tracks.push({nodeId, segments});
  }
  return tracks;
});

/** Resolves with {nodeId, latitude, longitude} of where each member came from. */
export const listEarlierPoints = createThunk(({messaging}, packId) =>
  messaging.listEarlierPoints(packId),
);
