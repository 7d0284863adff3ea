import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import {formatClockTime} from '../panel/labels';

export const STATUS_BAR_HEIGHT = 44;
export const HOME_BAR_HEIGHT = 24;

const SystemBars = ({time, isBluetoothOn}) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
    <View style={styles.statusBar}>
      <AppText variant="bodyBold" style={styles.time}>
        {formatClockTime(time)}
      </AppText>
      <Icon name="airplane" size={16} />
      {isBluetoothOn && <Icon name="bluetooth" size={16} />}
      <Icon name="battery-80" size={16} />
    </View>
    <View style={styles.homeIndicator} />
  </View>
);

const styles = StyleSheet.create({
  // The blend mode inverts the bars over the daylight theme.
  bars: {justifyContent: 'space-between', pointerEvents: 'none', mixBlendMode: 'difference'},
  statusBar: {
    height: STATUS_BAR_HEIGHT,
    paddingHorizontal: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  time: {flex: 1, fontSize: 15},
  homeIndicator: {
    alignSelf: 'center',
    width: 120,
    height: 4,
    marginBottom: 8,
    borderRadius: 2,
    backgroundColor: DARK_PALETTE.textSecondary,
  },
});

export default SystemBars;
