import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../assets/theme';

const TOP_LEFT_PATH = 'M1 18V9a8 8 0 0 1 8-8h9';
const ROTATIONS_DEGREES = [0, 90, 180, 270];

const CornerMarkers = () => {
  const {colors} = useTheme();
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {ROTATIONS_DEGREES.map(degrees => (
          <Path
            key={degrees}
            d={TOP_LEFT_PATH}
            transform={`rotate(${degrees} 50 50)`}
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {width: '72%', maxWidth: 320, aspectRatio: 1, pointerEvents: 'none'},
});

export default CornerMarkers;
