import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {MAX_VOICE_DURATION_MS} from '../../redux/media';
import {SECOND_MS} from '../../timeUnits';
import {SILENT_LEVELS} from './silentLevels';
import Waveform from './Waveform';

/** The countdown and the level of a recording. The waveform is full at the duration limit. */
const RecordingBar = ({recording: {elapsedMs, levels, isCancelArmed}}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const seconds = Math.ceil((MAX_VOICE_DURATION_MS - elapsedMs) / SECOND_MS);

  if (isCancelArmed) {
    return (
      <View style={styles.bar}>
        <Icon name="delete-outline" color={colors.danger} />
        <AppText
          variant="bodyBold"
          color={colors.danger}
          maxFontSizeMultiplier={1}
          style={styles.fill}>
          {t('voice.releaseToCancel')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <View style={styles.indicator} />
      <AppText role="timer" variant="bodyBold" maxFontSizeMultiplier={1.3} style={styles.countdown}>
        {t('voice.secondsLeft', {seconds})}
      </AppText>
      <View style={styles.fill}>
        <Waveform
          levels={[...levels, ...SILENT_LEVELS.slice(levels.length)]}
          activeCount={levels.length}
          height={20}
        />
        <View style={styles.hint}>
          <Icon name="chevron-left" size={16} color={colors.textSecondary} />
          <AppText
            variant="small"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.hintText}>
            {t('voice.slideToCancel')}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    userSelect: 'none',
    backgroundColor: colors.surfaceVariant,
  },
  fill: {flex: 1},
  indicator: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary},
  countdown: {marginRight: 4, fontVariant: ['tabular-nums']},
  hint: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  hintText: {flexShrink: 1},
}));

export default RecordingBar;
