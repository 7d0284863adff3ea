// A track is a member's positions, {latitude, longitude, fixedAt}, oldest first.
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {simplifyLine} from '../../codecs/route/simplification';
import {MINUTE_MS} from '../../timeUnits';

// One lost update is no gap. Live sharing slows down as a pack grows, so the usual interval counts.
const GAP = {intervalFactor: 2.5, minMs: 6 * MINUTE_MS, maxMs: 40 * MINUTE_MS};
const INTERVAL_SAMPLE_COUNT = 200;
/** The points of all tracks that the map draws at once. */
export const MAX_DRAWN_POINT_COUNT = 12_800;
const TOLERANCES_M = [10, 40, 80, 160, 320, 640, 1280];

const getMinGapMs = points => {
  const sample = points.slice(-INTERVAL_SAMPLE_COUNT);
  const intervalsMs = sample.slice(1).map((point, index) => point.fixedAt - sample[index].fixedAt);
  const medianMs = sortBy(intervalsMs)[Math.floor((intervalsMs.length - 1) / 2)] ?? 0;
  return Math.min(Math.max(GAP.intervalFactor * medianMs, GAP.minMs), GAP.maxMs);
};

/** Splits a track into segments wherever positions are missing, so that no path is invented. */
export const splitAtGaps = points => {
  const minGapMs = getMinGapMs(points);
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || point.fixedAt - points[index - 1].fixedAt > minGapMs) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
};

/** Resolves with `segments`, simplified until they have about `maxPointCount` points at most. */
export const thinTrack = async (segments, {maxPointCount, yieldToEventLoop}) => {
  const thinSegments = [...segments];
  for (const toleranceM of TOLERANCES_M) {
    if (sumBy(thinSegments, 'length') <= maxPointCount) {
      break;
    }
    for (const [index, points] of thinSegments.entries()) {
      thinSegments[index] = simplifyLine(points, toleranceM);
      await yieldToEventLoop();
    }
  }
  return thinSegments;
};
