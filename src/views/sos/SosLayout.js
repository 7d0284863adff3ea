import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {applyOpacity, palette} from '../../assets/palette';
import {radius} from '../../assets/theme';
import AppText from '../../components/AppText';
import SosBackdrop from './SosBackdrop';
import SosEmblem from './SosEmblem';

const EMBLEMS = {
  alert: {color: palette.sos, isPulsing: true},
  problem: {color: palette.warning, icon: 'alert'},
  confirmed: {color: palette.success, icon: 'check-bold'},
  ended: {color: palette.textSecondary, icon: 'alarm-light-off'},
};

/**
 * The frame of every full-screen SOS view. `emblem` is a key of EMBLEMS, and `children` are the
 * rows of the card. The background is red until `isEnded`.
 */
const SosLayout = ({header, emblem, isEnded, title, subtitle, children, note, footer}) => {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isEnded && styles.endedScreen]}>
      {!isEnded && <SosBackdrop color={palette.sos} opacity={0.5} />}
      <View style={[styles.safeArea, {paddingTop: top, paddingBottom: bottom}]}>
        {header}
        <ScrollView contentContainerStyle={styles.content}>
          <SosEmblem {...EMBLEMS[emblem]} />
          <View style={styles.titles}>
            <AppText role="heading" aria-live="assertive" variant="display" isCentered>
              {title}
            </AppText>
            {subtitle && (
              <AppText maxFontSizeMultiplier={1.5} isCentered>
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.card}>{children}</View>
          {note && (
            <AppText variant="caption" color={palette.textSecondary} isCentered style={styles.note}>
              {note}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: palette.sosBackground},
  endedScreen: {backgroundColor: palette.background},
  safeArea: {flex: 1},
  content: {flexGrow: 1, paddingHorizontal: 20, paddingVertical: 4, gap: 16},
  titles: {gap: 4},
  card: {
    paddingVertical: 4,
    borderRadius: radius.card,
    backgroundColor: applyOpacity(palette.white, 0.09),
  },
  note: {marginTop: 'auto'},
  footer: {paddingHorizontal: 20, paddingVertical: 12, gap: 10},
});

export default SosLayout;
