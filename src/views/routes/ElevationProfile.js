import {useMemo, useState} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../assets/theme';
import {getRouteGeometry} from '../../redux/mapItems';

// Leaves room for half a marker at the highest and the lowest point.
const VERTICAL_PADDING = 12;
// A flat walk must not look like a mountain.
const MIN_ALTITUDE_RANGE_M = 150;

/** Returns the SVG `line` of the profile, and `projectLocation` for {distanceM, altitudeM}. */
const layOutProfile = ({vertices, hasProfile}, width, height) => {
  const points = hasProfile
    ? vertices.filter(vertex => vertex.altitudeM !== null)
    : [vertices[0], vertices.at(-1)];
  const altitudes = points.map(point => point.altitudeM ?? 0);
  const minM = Math.min(...altitudes);
  const rangeM = Math.max(Math.max(...altitudes) - minM, MIN_ALTITUDE_RANGE_M);
  const lengthM = Math.max(vertices.at(-1).distanceM, 1);
  const plotHeight = height - 2 * VERTICAL_PADDING;
  const projectLocation = ({distanceM, altitudeM}) => ({
    x: (width * distanceM) / lengthM,
    y: height - VERTICAL_PADDING - (plotHeight * ((altitudeM ?? minM) - minM)) / rangeM,
  });
  const corners = points.map(projectLocation);
  const line = `M${corners.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return {line, area: `${line}V${height}H${corners[0].x}Z`, projectLocation};
};

/** The altitude along an EncodedRoute. `children(projectLocation)` renders what stands on it. */
const ElevationProfile = ({route, height, children}) => {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const {line, area, projectLocation} = useMemo(
    () => layOutProfile(getRouteGeometry(route), width, height),
    [route, width, height],
  );
  return (
    <View style={{height}} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg aria-hidden width={width} height={height}>
        <Path d={area} fill={colors.primary} fillOpacity={0.2} />
        <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      {children?.(projectLocation)}
    </View>
  );
};

export default ElevationProfile;
