import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import MorseSignals from '../../components/MorseSignals';
import {usePlayback} from '../../components/usePlayback';
import {playMorse} from '../../redux/media';
import {trimTrailingGap} from './morseDraft';
import MorseText from './MorseText';

const MAX_FONT_SCALE = 1.2;

/** One line that scrolls sideways, and shows its end whenever its content changes size. */
const EndAlignedLine = ({children}) => {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({animated: false})}>
      {children}
    </ScrollView>
  );
};

/** The draft's signals and live decoding, or `errorText`, or `placeholder` while it is empty. */
const MorseDraftPreview = ({code, alphabetId, errorText, placeholder}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  // A gap that the key's timeout appends must not count as a new sound.
  const {isPlaying, progress, togglePlayback} = usePlayback(playMorse, trimTrailingGap(code));

  if (errorText || code === '') {
    return (
      <View style={styles.card}>
        <AppText
          variant="caption"
          color={errorText ? colors.warning : colors.textSecondary}
          aria-live="polite"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.note}>
          {errorText ?? placeholder}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <View style={styles.lines}>
        <EndAlignedLine>
          <MorseSignals code={code} progress={progress} />
        </EndAlignedLine>
        <EndAlignedLine>
          <MorseText
            code={code}
            alphabetId={alphabetId}
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
        </EndAlignedLine>
      </View>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'media.stop' : 'morse.playDraft')}
        color={colors.primaryText}
        onPress={togglePlayback}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    minHeight: 60,
    paddingLeft: 16,
    paddingVertical: 6,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  note: {flex: 1, paddingRight: 16},
  lines: {flex: 1, gap: 2},
  line: {flexGrow: 0},
}));

export default MorseDraftPreview;
