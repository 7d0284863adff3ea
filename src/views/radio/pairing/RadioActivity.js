import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../../assets/palette';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PulseRing from '../../../components/PulseRing';

/** Fills the free space while the phone waits for a radio. */
const RadioActivity = ({icon, title, message}) => (
  <View style={styles.container}>
    <View style={styles.ring}>
      <PulseRing />
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon name={icon} size={40} color={palette.onPrimary} />
        </View>
      </View>
    </View>
    <AppText role="heading" aria-live="polite" variant="title" isCentered style={styles.title}>
      {title}
    </AppText>
    <AppText color={palette.textSecondary} isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12, gap: 8},
  ring: {
    alignSelf: 'center',
    padding: 24,
    borderRadius: 999,
    backgroundColor: applyOpacity(palette.primary, 0.1),
  },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primary,
  },
  title: {marginTop: 12},
});

export default RadioActivity;
