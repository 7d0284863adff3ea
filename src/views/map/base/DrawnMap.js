import inRange from 'lodash/inRange';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {G, Path} from 'react-native-svg';

import {applyOpacity, createStyleHook} from '../../../assets/theme';
import {buildLinePath} from '../../../maps/geometry/linePath';
import {getMetersPerPixel, getWorldSizePx, projectToWorld} from '../../../maps/geometry/mercator';
import {projectToScreen} from '../../../maps/geometry/viewport';
import {useMapGestures} from './useMapGestures';

// A pin whose point is this far outside the map cannot reach into it.
const MAX_PIN_EXTENT_PX = 240;
// Drawing is slow and moving a drawing is fast, so it is redrawn only at these steps.
const REDRAW_STEP_PX = 256;
const REDRAW_ZOOM_STEP = 0.25;

/**
 * Fills the map with the memoized component `Drawing`, which gets a `zoom` and the rectangle
 * {left, top, width, height} in pixels from the world's north-west corner.
 */
export const WorldLayer = ({viewport, Drawing, ...drawingProps}) => {
  const styles = useStyles();
  const zoom = Math.floor(viewport.zoom / REDRAW_ZOOM_STEP) * REDRAW_ZOOM_STEP;
  const center = projectToWorld(viewport);
  const [x, y] = [center.x, center.y].map(fraction => fraction * getWorldSizePx(zoom));
  const [drawnX, drawnY] = [x, y].map(value => Math.round(value / REDRAW_STEP_PX) * REDRAW_STEP_PX);
  const width = Math.ceil(viewport.width) + REDRAW_STEP_PX;
  const height = Math.ceil(viewport.height) + REDRAW_STEP_PX;
  const rectangle = {left: drawnX - width / 2, top: drawnY - height / 2, width, height, zoom};
  const scale = 2 ** (viewport.zoom - zoom);
  const transform = [{scale}, {translateX: drawnX - x}, {translateY: drawnY - y}];
  return (
    <View style={[styles.layer, {width, height, transform}]}>
      <Drawing {...rectangle} {...drawingProps} />
    </View>
  );
};

const LineDrawing = memo(({lines, ...rectangle}) => {
  const renderLine = ({id, segments, color, casingColor, widthPx, casingWidthPx}) => {
    const path = buildLinePath(segments, rectangle);
    return (
      <G key={id} testID={`line-${id}`} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={casingColor} strokeWidth={casingWidthPx} />
        <Path d={path} stroke={color} strokeWidth={widthPx} />
      </G>
    );
  };
  return (
    <Svg width={rectangle.width} height={rectangle.height}>
      {lines.map(renderLine)}
    </Svg>
  );
});

const AccuracyCircle = ({viewport, fix}) => {
  const styles = useStyles();
  const {x, y} = projectToScreen(viewport, fix);
  const radius = fix.accuracyM / getMetersPerPixel(viewport);
  const size = 2 * radius;
  const shape = {
    left: x - radius,
    top: y - radius,
    width: size,
    height: size,
    borderRadius: radius,
  };
  return <View style={[styles.accuracyCircle, shape]} />;
};

/** A MapView (see maps/mapProvider.js) without Mapbox. `Background` draws a `viewport`. */
const DrawnMap = ({Background, pins, lines, ownFix, dimOpacity, testID, ...gestureProps}) => {
  const styles = useStyles();
  const {gesture, viewport} = useMapGestures(gestureProps);

  const renderPin = ({id, point, anchor, isInFront, element}) => {
    const {x, y} = projectToScreen(viewport, point);
    const isVisible =
      inRange(x, -MAX_PIN_EXTENT_PX, viewport.width + MAX_PIN_EXTENT_PX) &&
      inRange(y, -MAX_PIN_EXTENT_PX, viewport.height + MAX_PIN_EXTENT_PX);
    const transform = [
      {translateX: x},
      {translateY: y},
      {translateX: `${-100 * anchor.x}%`},
      {translateY: `${-100 * anchor.y}%`},
    ];
    return (
      isVisible && (
        <View key={id} style={[styles.pin, isInFront && styles.frontPin, {transform}]}>
          {element}
        </View>
      )
    );
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID={testID} collapsable={false} style={styles.map}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
          <Background viewport={viewport} />
          <View testID="map-dimming" style={[styles.dimming, {opacity: dimOpacity}]} />
          {ownFix && <AccuracyCircle viewport={viewport} fix={ownFix} />}
          {lines.length > 0 && (
            <WorldLayer viewport={viewport} Drawing={LineDrawing} lines={lines} />
          )}
        </View>
        {pins.map(renderPin)}
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyleHook(colors => ({
  map: {flex: 1, overflow: 'hidden'},
  background: {pointerEvents: 'none'},
  layer: {position: 'absolute', left: -REDRAW_STEP_PX / 2, top: -REDRAW_STEP_PX / 2},
  dimming: {position: 'absolute', inset: 0, backgroundColor: colors.black},
  accuracyCircle: {position: 'absolute', backgroundColor: applyOpacity(colors.ownPosition, 0.14)},
  pin: {position: 'absolute', left: 0, top: 0, pointerEvents: 'box-none'},
  frontPin: {zIndex: 1},
}));

export default DrawnMap;
