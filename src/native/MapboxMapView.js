import {
  BackgroundLayer,
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
} from '@rnmapbox/maps';
import sortBy from 'lodash/sortBy';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {DARK_PALETTE} from '../assets/palette';
import {getMetersPerPixel} from '../maps/geometry/mercator';
import {MAX_ZOOM, MIN_ZOOM} from '../maps/geometry/viewport';
import {STYLE_URL} from './mapboxDownload';
import {convertToPoint, convertToPosition, useCameraSync, useStyleWatch} from './mapboxViewHooks';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

/** The radius doubles with each zoom level, so the circle keeps its size on the ground. */
const getAccuracyStyle = ({latitude, accuracyM}) => {
  const radiusStops = [MIN_ZOOM, MAX_ZOOM].flatMap(zoom => [
    zoom,
    accuracyM / getMetersPerPixel({latitude, zoom}),
  ]);
  return {
    circleRadius: ['interpolate', ['exponential', 2], ['zoom'], ...radiusStops],
    circleColor: DARK_PALETTE.ownPosition,
    circleOpacity: 0.14,
  };
};

const convertToFeatures = ({segments, color, widthPx, casingColor, casingWidthPx}) =>
  segments.map(points => ({
    type: 'Feature',
    properties: {color, widthPx, casingColor, casingWidthPx},
    geometry:
      points.length > 1
        ? {type: 'LineString', coordinates: points.map(convertToPosition)}
        : {type: 'Point', coordinates: convertToPosition(points[0])},
  }));

const getLineStyle = (colorName, widthName) => ({
  lineColor: ['get', colorName],
  lineWidth: ['get', widthName],
  lineCap: 'round',
  lineJoin: 'round',
});

const DOT_STYLE = {
  circleColor: ['get', 'color'],
  circleRadius: ['get', 'widthPx'],
  circleStrokeColor: ['get', 'casingColor'],
  circleStrokeWidth: 1,
};

// A source serializes its whole shape in every render.
const LineSource = memo(({lines}) => (
  <ShapeSource
    id="lines"
    shape={{type: 'FeatureCollection', features: lines.flatMap(convertToFeatures)}}>
    <LineLayer id="lineCasings" style={getLineStyle('casingColor', 'casingWidthPx')} />
    <LineLayer id="lineFills" style={getLineStyle('color', 'widthPx')} />
    <CircleLayer id="lineDots" filter={['==', ['geometry-type'], 'Point']} style={DOT_STYLE} />
  </ShapeSource>
));

const renderPin = ({id, point, anchor, isInFront, element}) => (
  <MarkerView
    key={id}
    coordinate={convertToPosition(point)}
    anchor={anchor}
    allowOverlap
    isSelected={isInFront}>
    {element}
  </MarkerView>
);

/** The MapView of maps/mapProvider.js. Mapbox's own location components are never used. */
const MapboxMapView = ({
  viewport,
  pins,
  lines,
  ownFix,
  dimOpacity,
  bottomInset,
  onCameraChange,
  onLongPress,
  onLoadFailure,
}) => {
  const {cameraRef, defaultSettings, handleCameraChanged} = useCameraSync(viewport, onCameraChange);
  const styleHandlers = useStyleWatch(onLoadFailure);
  const dimStyle = {backgroundColor: DARK_PALETTE.black, backgroundOpacity: dimOpacity};
  const bottom = bottomInset + ORNAMENT_MARGIN;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      // In Android's edge-to-edge window, the pins of a surface view stay invisible.
      surfaceView={false}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{bottom, left: ORNAMENT_MARGIN}}
      attributionEnabled
      attributionPosition={{bottom, left: ORNAMENT_MARGIN + LOGO_WIDTH}}
      onCameraChanged={handleCameraChanged}
      onLongPress={({geometry}) => onLongPress(convertToPoint(geometry.coordinates))}
      {...styleHandlers}>
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <BackgroundLayer id="dimming" style={dimStyle} />
      <LineSource lines={lines} />
      {ownFix && (
        <ShapeSource id="ownFix" shape={{type: 'Point', coordinates: convertToPosition(ownFix)}}>
          <CircleLayer id="ownAccuracy" style={getAccuracyStyle(ownFix)} />
        </ShapeSource>
      )}
      {/* iOS hides a pin whose index among the others changes, until the map moves. */}
      {sortBy(pins, 'id').map(renderPin)}
    </MapView>
  );
};

export default MapboxMapView;
