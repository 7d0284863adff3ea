import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {createStyleHook, useTheme} from '../../assets/theme';
import Icon from '../../components/Icon';
import {getEnclosingBounds, listCorners} from '../../maps/geometry/bounds';
import {buildLinePath} from '../../maps/geometry/linePath';
import {getWorldSizePx, projectToWorld} from '../../maps/geometry/mercator';
import {listGridLines} from '../../maps/geometry/scale';
import {fitCamera, projectToScreen} from '../../maps/geometry/viewport';
import {getPlaceStyle} from './placeStyles';

const PADDING = {left: 20, right: 20, top: 18, bottom: 18};
const PLACE_SIZE = 24;
// Further places only count for the extent of the drawing.
const MAX_DRAWN_PLACE_COUNT = 40;

const buildGridPath = viewport => {
  const {columns, rows} = listGridLines(viewport);
  return [
    ...columns.map(x => `M${x} 0V${viewport.height}`),
    ...rows.map(y => `M0 ${y}H${viewport.width}`),
  ].join('');
};

const Drawing = ({viewport, segments, backgroundSegments, bounds, ownFix}) => {
  const {colors} = useTheme();
  const {width, height, zoom} = viewport;
  const center = projectToWorld(viewport);
  const left = center.x * getWorldSizePx(zoom) - width / 2;
  const top = center.y * getWorldSizePx(zoom) - height / 2;
  const buildPath = lines => buildLinePath(lines, {left, top, width, height, zoom});

  const renderDot = (point, fill, stroke) => {
    const {x, y} = projectToScreen(viewport, point);
    return <Circle cx={x} cy={y} r={5.5} fill={fill} stroke={stroke} strokeWidth={2.5} />;
  };

  const renderBounds = () => {
    const [start, end] = listCorners(bounds).map(corner => projectToScreen(viewport, corner));
    return (
      <Rect
        x={start.x}
        y={end.y}
        width={Math.abs(end.x - start.x)}
        height={start.y - end.y}
        rx={6}
        fill={colors.primary}
        fillOpacity={0.1}
        stroke={colors.text}
        strokeWidth={1.5}
        strokeDasharray={[5, 4]}
      />
    );
  };

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={buildGridPath(viewport)} stroke={colors.textSecondary} strokeOpacity={0.14} />
      {bounds && renderBounds()}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={buildPath(backgroundSegments)}
          stroke={colors.textSecondary}
          strokeOpacity={0.6}
          strokeWidth={2}
        />
        <Path d={buildPath(segments)} stroke={colors.primary} strokeWidth={3} />
      </G>
      {segments.length > 0 && renderDot(segments[0][0], colors.white, colors.primary)}
      {ownFix && renderDot(ownFix, colors.ownPosition, colors.white)}
    </Svg>
  );
};

/**
 * A small, fixed map of `segments`, `places`, `ownFix` and the outline of `bounds`.
 * `backgroundSegments` are gray, and count for its extent only if there is nothing else.
 */
const MapSketch = ({
  height,
  segments = [],
  backgroundSegments = [],
  places = [],
  bounds,
  ownFix,
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const points = [
    ...segments.flat(),
    ...places,
    ...(bounds ? listCorners(bounds) : []),
    ownFix,
  ].filter(Boolean);
  const extent = getEnclosingBounds(points.length > 0 ? points : backgroundSegments.flat());
  const size = {width, height};
  const viewport = extent &&
    width > 0 && {
      ...fitCamera(listCorners(extent), size, {padding: PADDING, centerStepPx: 1}),
      ...size,
    };

  const renderPlace = (place, index) => {
    const {x, y} = projectToScreen(viewport, place);
    const {icon, color} = getPlaceStyle(colors, place.kind);
    const style = {left: x - PLACE_SIZE / 2, top: y - PLACE_SIZE / 2, backgroundColor: color};
    return (
      <View key={index} style={[styles.place, style]}>
        <Icon name={icon} size={14} color={colors.surface} />
      </View>
    );
  };

  return (
    <View
      aria-hidden
      style={[styles.sketch, {height}]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {viewport && (
        <>
          <Drawing
            viewport={viewport}
            segments={segments}
            backgroundSegments={backgroundSegments}
            bounds={bounds}
            ownFix={ownFix}
          />
          {places.slice(0, MAX_DRAWN_PLACE_COUNT).map(renderPlace)}
        </>
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  sketch: {overflow: 'hidden', backgroundColor: colors.mapGrid},
  place: {
    position: 'absolute',
    width: PLACE_SIZE,
    height: PLACE_SIZE,
    borderRadius: PLACE_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.mapGrid,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default MapSketch;
