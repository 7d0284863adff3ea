import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {applyOpacity} from '../../assets/theme';
import PulseRing from '../../components/PulseRing';
import SosDisc from './SosDisc';

const MIN_SIZE = 64;
const MAX_SIZE = 232;

/** A disc inside two rings. It takes only the height that the rest of the screen leaves free. */
const SosEmblem = ({color, icon, isPulsing}) => {
  const [size, setSize] = useState(0);
  const getRingStyle = (scale, opacity) => [
    styles.ring,
    {width: size * scale, height: size * scale, backgroundColor: applyOpacity(color, opacity)},
  ];
  return (
    <View style={styles.frame} onLayout={event => setSize(event.nativeEvent.layout.height)}>
      {size >= MIN_SIZE && (
        <View style={getRingStyle(1, 0.16)}>
          {isPulsing && <PulseRing />}
          <View style={getRingStyle(0.81, 0.22)}>
            <SosDisc size={size * 0.62} color={color} icon={icon} />
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    maxHeight: MAX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {position: 'absolute', borderRadius: 999, alignItems: 'center', justifyContent: 'center'},
});

export default SosEmblem;
