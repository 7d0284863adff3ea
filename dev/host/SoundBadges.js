import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';

const BEEP_BADGE_MS = 1500;

const SoundBadge = ({icon, label}) => (
  <View style={styles.badge}>
    <Icon name={icon} size={16} color={DARK_PALETTE.primaryText} />
    <AppText variant="small">{label}</AppText>
  </View>
);

const BeepBadge = ({beepCount}) => {
  const [shownBeepCount, setShownBeepCount] = useState(beepCount);
  useEffect(() => {
    const timerId = setTimeout(() => setShownBeepCount(beepCount), BEEP_BADGE_MS);
    return () => clearTimeout(timerId);
  }, [beepCount]);
  return beepCount > shownBeepCount && <SoundBadge icon="volume-high" label="A radio beeps" />;
};

/** Shows the phone's vibration and its radio's buzzer, which the browser does not reproduce. */
const SoundBadges = ({phone}) => (
  <View testID="sound-badges" style={styles.badges}>
    {phone.system.isVibrating && <SoundBadge icon="vibrate" label="Vibrating" />}
    <BeepBadge beepCount={phone.getBeepCount()} />
    {phone.getRadio().getState().isBuzzing && (
      <SoundBadge icon="radio-handheld" label="Radio sounding" />
    )}
  </View>
);

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 4,
    pointerEvents: 'none',
  },
  badge: {
    height: 28,
    paddingHorizontal: 12,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: DARK_PALETTE.black,
  },
});

export default SoundBadges;
