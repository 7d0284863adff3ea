import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';

const VibrationBadge = () => (
  <View testID="vibration-badge" style={styles.badge}>
    <Icon name="vibrate" size={16} color={DARK_PALETTE.primaryText} />
    <AppText variant="small">Vibrating</AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    height: 28,
    paddingHorizontal: 12,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: DARK_PALETTE.black,
    pointerEvents: 'none',
  },
});

export default VibrationBadge;
