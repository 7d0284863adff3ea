import {View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PulseRing from '../../../components/PulseRing';

/** Fills the free space while the phone waits for a radio. */
const RadioActivity = ({icon, title, message}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <PulseRing />
        <View style={styles.ring}>
          <View style={styles.disc}>
            <Icon name={icon} size={40} color={colors.onPrimary} />
          </View>
        </View>
      </View>
      <AppText role="heading" aria-live="polite" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12, gap: 8},
  ring: {
    alignSelf: 'center',
    padding: 24,
    borderRadius: 999,
    backgroundColor: applyOpacity(colors.primary, 0.1),
  },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  title: {marginTop: 12},
}));

export default RadioActivity;
