import range from 'lodash/range';
import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import terrainTile from './terrainTile.json';

/** Lists the repetitions of the tile coordinate `position` from `min` to `max`. */
const listRepetitions = (position, min, max) => {
  const {size} = terrainTile;
  return range(position + size * Math.ceil((min - position) / size), max, size);
};

/** Joins every repetition of `shapes` that reaches into `box` into one SVG path. */
const joinVisibleShapes = (shapes, [left, top, width, height]) =>
  shapes
    .flatMap(({x, y, radius, path}) => {
      const columns = listRepetitions(x, left - radius, left + width + radius);
      const rows = listRepetitions(y, top - radius, top + height + radius);
      return columns.flatMap(column => rows.map(row => `M${column} ${row}${path}`));
    })
    .join('');

/** Draws a rectangle, given in pixels, of the repeated tile of scripts/generate-terrain-tile.js. */
const TerrainDrawing = ({left, top, width, height, tileSizePx}) => {
  const unitsPerPixel = terrainTile.size / tileSizePx;
  const box = [left, top, width, height].map(pixels => pixels * unitsPerPixel);

  const renderLayer = ({shapes, fill, stroke, strokeWidth, dashLength}, index) => (
    <Path
      key={index}
      d={joinVisibleShapes(shapes, box)}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth * unitsPerPixel}
      strokeDasharray={dashLength && [dashLength * unitsPerPixel]}
    />
  );

  return (
    <Svg width={width} height={height} viewBox={box.join(' ')}>
      {terrainTile.layers.map(renderLayer)}
    </Svg>
  );
};

export default memo(TerrainDrawing);
