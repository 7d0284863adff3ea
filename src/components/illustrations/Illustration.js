import range from 'lodash/range';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {useTheme} from '../../assets/theme';
import Icon from '../Icon';
import {JoiningScene, RadiosScene} from './deviceScenes';
import {
  CampScene,
  ChatScene,
  DirectChatScene,
  OutboxScene,
  RepeaterScene,
  RouteScene,
  SingleTentScene,
} from './landscapeScenes';
import {MapScene, SearchScene} from './objectScenes';
import {OUTLINE_WIDTH} from './parts';

const SCENES = {
  radios: RadiosScene,
  joining: JoiningScene,
  repeater: RepeaterScene,
  camp: CampScene,
  singleTent: SingleTentScene,
  chat: ChatScene,
  directChat: DirectChatScene,
  outbox: OutboxScene,
  map: MapScene,
  route: RouteScene,
  search: SearchScene,
};

const WIDTH = 300;
const HEIGHT = 200;
const MIN_DISPLAY_HEIGHT = 80;
const MAX_DISPLAY_HEIGHT = 220;
const BADGE_SIZE = 56;
// Without a drawing, the badge's upper half may lie in the padding above it.
const MIN_BADGE_SPACE_HEIGHT = BADGE_SIZE / 2;
const CONTOUR_COUNT = 8;
const MAJOR_CONTOUR_INTERVAL = 3;

/** Returns the closed contour line `index`, counted from the outside: an ellipse with waves. */
const createContourPath = index => {
  const points = range(0, 360, 3).map(degrees => {
    const angle = (degrees * Math.PI) / 180;
    const waves =
      0.055 * Math.sin(3 * angle - 0.4 + 0.3 * index) +
      0.04 * Math.sin(5 * angle + 2.6 - 0.25 * index) +
      0.014 * Math.sin(9 * angle + 0.5 * index);
    const radius = (0.92 - 0.085 * index) * (1 + waves);
    const x = (WIDTH / 2) * (1 + radius * Math.cos(angle));
    const y = (HEIGHT / 2) * (1 + radius * Math.sin(angle));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join(' ')}z`;
};

const Contours = () => {
  const {colors} = useTheme();
  return range(CONTOUR_COUNT).map(index => {
    const isMajor = index % MAJOR_CONTOUR_INTERVAL === 1;
    return (
      <Path
        key={index}
        d={createContourPath(index)}
        fill={colors.illustrationAccent}
        fillOpacity={0.018}
        stroke={isMajor ? colors.primary : colors.outline}
        strokeOpacity={isMajor ? 0.42 : 1}
        strokeWidth={isMajor ? 1.1 : 0.8}
      />
    );
  });
};

const Drawing = memo(({name}) => {
  const {colors} = useTheme();
  const Scene = SCENES[name];
  return (
    <Svg
      testID={`illustration-${name}`}
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      style={StyleSheet.absoluteFill}>
      <Contours />
      <G
        fill="none"
        stroke={colors.illustrationLine}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Scene />
      </G>
    </Svg>
  );
});

const StatusBadge = ({icon, color}) => {
  const {colors} = useTheme();
  const tint = {backgroundColor: color ?? colors.primaryText, borderColor: colors.background};
  return (
    <View style={[styles.badge, tint]}>
      <Icon name={icon} size={26} color={colors.background} />
    </View>
  );
};

/**
 * The scene `name`, a key of SCENES. It takes only the height that its siblings leave free, so it
 * shrinks and then disappears on a small screen, with large text or above the keyboard.
 * `icon` adds a badge in `color`.
 */
const Illustration = ({name, icon, color, isCentered}) => {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      style={[styles.space, isCentered && styles.centered]}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      {height >= MIN_DISPLAY_HEIGHT && <Drawing name={name} />}
      {height >= MIN_BADGE_SPACE_HEIGHT && icon && <StatusBadge icon={icon} color={color} />}
    </View>
  );
};

const styles = StyleSheet.create({
  space: {flexGrow: 1, alignSelf: 'stretch', maxHeight: MAX_DISPLAY_HEIGHT},
  centered: {marginVertical: 'auto'},
  badge: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default Illustration;
