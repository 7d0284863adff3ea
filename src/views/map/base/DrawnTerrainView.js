import range from 'lodash/range';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {getWorldSizePx, projectToWorld} from '../../../maps/geometry/mercator';
import DrawnMap, {WorldLayer} from './DrawnMap';
import terrainTile from './terrainTile.json';

// The corner of one repetition of the tile.
const ORIGIN = projectToWorld({latitude: 46.37821, longitude: 13.83664});
const MIN_TILE_SIZE_PX = 512;
// At this zoom the tile has its minimum size. Further out, a larger landscape replaces it.
const MIN_TILE_ZOOM = 11.5;
const ZOOM_LEVELS_PER_LANDSCAPE = 2;

const getTileSizePx = zoom => {
  const levelCount = zoom - MIN_TILE_ZOOM;
  const enlargementCount = Math.max(0, Math.ceil(-levelCount / ZOOM_LEVELS_PER_LANDSCAPE));
  return MIN_TILE_SIZE_PX * 2 ** (levelCount + enlargementCount * ZOOM_LEVELS_PER_LANDSCAPE);
};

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

/** Draws the repeated tile of scripts/generate-terrain-tile.js. */
const TerrainDrawing = memo(({left, top, width, height, zoom}) => {
  const unitsPerPixel = terrainTile.size / getTileSizePx(zoom);
  const worldSizePx = getWorldSizePx(zoom);
  const box = [left - ORIGIN.x * worldSizePx, top - ORIGIN.y * worldSizePx, width, height].map(
    pixels => pixels * unitsPerPixel,
  );

  const renderLayer = ({shapes, fill, stroke, strokeWidth}, index) => (
    <Path
      key={index}
      d={joinVisibleShapes(shapes, box)}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth * unitsPerPixel}
    />
  );

  return (
    <Svg width={width} height={height} viewBox={box.join(' ')}>
      {terrainTile.layers.map(renderLayer)}
    </Svg>
  );
});

const TerrainBackground = ({viewport}) => (
  <View style={styles.background}>
    <WorldLayer viewport={viewport} Drawing={TerrainDrawing} />
  </View>
);

/** A MapView of an imaginary landscape, for sample positions. It must never show real ones. */
const DrawnTerrainView = props => (
  <DrawnMap {...props} Background={TerrainBackground} testID="map-terrain" />
);

const styles = StyleSheet.create({
  background: {flex: 1, backgroundColor: terrainTile.backgroundColor},
});

export default DrawnTerrainView;
