import {StyleSheet, Text, View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

import {applyOpacity, useTheme} from '../assets/theme';
import {useMemberLabel} from './useMemberLabel';

/** With `fillColor` it is opaque, for use on the map. */
const Avatar = ({packId, nodeId, size = 40, fillColor}) => {
  const {colors} = useTheme();
  const {callsign, color, isKnown} = useMemberLabel(packId, nodeId);
  const [initial] = splitGraphemes(isKnown ? callsign.toUpperCase() : '?');
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: fillColor ?? applyOpacity(color, 0.16),
  };
  return (
    <View style={[styles.circle, circleStyle]} aria-hidden>
      <Text
        allowFontScaling={false}
        style={[
          styles.initial,
          {color: fillColor ? colors.surface : color, fontSize: size * 0.42},
        ]}>
        {initial}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {borderRadius: 999, alignItems: 'center', justifyContent: 'center'},
  initial: {fontWeight: '700'},
});

export default Avatar;
