import {buildLinePath} from '../../../src/maps/geometry/linePath';

// The eastern half of the world. The equator is at y = 256, and 45 degrees are 64 pixels.
const RECTANGLE = {left: 256, top: 0, width: 256, height: 512, zoom: 0};

const buildPath = (...lines) =>
  buildLinePath(
    lines.map(longitudes => longitudes.map(longitude => ({latitude: 0, longitude}))),
    RECTANGLE,
  );

test('draws no edge across a gap, and a dot for a lone point', () => {
  expect(buildPath([0, 45], [90])).toBe('M0 256L0 256L64 256M128 256L128 256');
});

test('leaves out the edges outside the rectangle', () => {
  expect(buildPath([-80, -45, 45])).toBe('M-64 256L64 256');
});

test('continues a line across the antimeridian', () => {
  expect(buildPath([135, -135])).toMatch(/L192 256L320 256$/);
});
