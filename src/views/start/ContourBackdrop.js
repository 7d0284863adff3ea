import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import contourLines from '../../assets/contourLines.json';
import {useTheme} from '../../assets/theme';

const {width, height, majorPath, minorPath} = contourLines;

/** The contour lines of a generated terrain, which fade out toward the bottom of the screen. */
const ContourBackdrop = () => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMin slice">
        <Path d={minorPath} fill="none" stroke={colors.outline} strokeWidth={1.6} />
        <Path d={majorPath} fill="none" stroke={colors.primary} strokeWidth={2.2} opacity={0.42} />
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="contourFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.95} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#contourFade)" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, height: '70%', pointerEvents: 'none'},
});

export default ContourBackdrop;
