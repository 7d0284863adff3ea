import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {applyOpacity, createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import SosBackdrop from './SosBackdrop';
import SosEmblem from './SosEmblem';

const getTones = colors => ({
  alert: {color: colors.sos, glowOpacity: 0.42, backgroundColor: colors.sosBackground},
  problem: {color: colors.warning, glowOpacity: 0.18, icon: 'alert'},
  confirmed: {color: colors.success, glowOpacity: 0.18, icon: 'check-bold'},
  ended: {color: colors.textSecondary, glowOpacity: 0.06, icon: 'alarm-light-off'},
});

/** The frame of every full-screen SOS view. `tone` is a key of `getTones`; `children` are card rows. */
const SosLayout = ({header, tone, title, subtitle, children, note, footer}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {color, glowOpacity, icon, backgroundColor = colors.background} = getTones(colors)[tone];
  return (
    <View style={[styles.fill, {backgroundColor}]}>
      <SosBackdrop color={color} opacity={glowOpacity} />
      <View style={[styles.fill, {paddingTop: top, paddingBottom: bottom}]}>
        {header}
        <ScrollView contentContainerStyle={styles.content}>
          <SosEmblem color={color} icon={icon} isPulsing={tone === 'alert'} />
          <View style={styles.titles}>
            <AppText
              role="heading"
              aria-live="assertive"
              variant="display"
              maxFontSizeMultiplier={1.1}
              isCentered>
              {title}
            </AppText>
            {subtitle && (
              <AppText maxFontSizeMultiplier={1.3} isCentered>
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.card}>{children}</View>
          {note && (
            <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.note}>
              {note}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: 20,
    paddingVertical: 4,
    justifyContent: 'center',
    gap: 16,
  },
  titles: {gap: 4},
  card: {
    paddingVertical: 4,
    borderRadius: radius.card,
    backgroundColor: applyOpacity(colors.text, 0.08),
  },
  note: {marginTop: 'auto'},
  footer: {paddingHorizontal: 20, paddingVertical: 12, gap: 10},
}));

export default SosLayout;
