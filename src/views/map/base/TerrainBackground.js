import {StyleSheet, View} from 'react-native';

import {projectToScreen} from '../../../maps/geometry/viewport';
import TerrainDrawing from './TerrainDrawing';
import terrainTile from './terrainTile.json';

// The corner of a tile, through which the trail passes.
const ORIGIN = {latitude: 46.37821, longitude: 13.83664};
const MIN_TILE_SIZE_PX = 512;
// At this zoom the tile has its minimum size. Further out, a larger landscape replaces it.
const MIN_TILE_ZOOM = 11.5;
const ZOOM_LEVELS_PER_LANDSCAPE = 2;
// Drawing is slow and moving a drawing is fast, so it is redrawn only at these steps.
const REDRAW_STEP_PX = 256;
const REDRAW_ZOOM_STEP = 0.5;

const getTileSizePx = zoom => {
  const levelCount = zoom - MIN_TILE_ZOOM;
  const enlargementCount = Math.max(0, Math.ceil(-levelCount / ZOOM_LEVELS_PER_LANDSCAPE));
  return MIN_TILE_SIZE_PX * 2 ** (levelCount + enlargementCount * ZOOM_LEVELS_PER_LANDSCAPE);
};

const TerrainBackground = ({viewport}) => {
  const zoom = Math.floor(viewport.zoom / REDRAW_ZOOM_STEP) * REDRAW_ZOOM_STEP;
  const scale = 2 ** (viewport.zoom - zoom);
  // The viewport's center, in pixels from ORIGIN.
  const center = projectToScreen({...ORIGIN, zoom, width: 0, height: 0}, viewport);
  const drawnX = Math.round(center.x / REDRAW_STEP_PX) * REDRAW_STEP_PX;
  const drawnY = Math.round(center.y / REDRAW_STEP_PX) * REDRAW_STEP_PX;
  const width = Math.ceil(viewport.width) + REDRAW_STEP_PX;
  const height = Math.ceil(viewport.height) + REDRAW_STEP_PX;
  const transform = [{scale}, {translateX: drawnX - center.x}, {translateY: drawnY - center.y}];

  return (
    <View style={styles.background}>
      <View style={[styles.drawing, {width, height, transform}]}>
        <TerrainDrawing
          left={drawnX - width / 2}
          top={drawnY - height / 2}
          width={width}
          height={height}
          tileSizePx={getTileSizePx(zoom)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  background: {flex: 1, backgroundColor: terrainTile.backgroundColor},
  drawing: {position: 'absolute', left: -REDRAW_STEP_PX / 2, top: -REDRAW_STEP_PX / 2},
});

export default TerrainBackground;
