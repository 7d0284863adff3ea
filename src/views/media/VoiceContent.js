import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {bubbleContentStyles} from '../../components/bubbleContent';
import IconTile from '../../components/IconTile';
import {useFormatters} from '../../components/useFormatters';
import {usePlayback} from '../../components/usePlayback';
import {getVoiceSummary, playVoice} from '../../redux/media';
import ArrivalProgress from './ArrivalProgress';
import PlayButton from './PlayButton';
import UnreadableMedia from './UnreadableMedia';
import {useDecodedMedia} from './useDecodedMedia';
import Waveform, {SILENT_LEVELS} from './Waveform';

/** A complete voice note. Its duration counts down while it plays. */
const VoicePlayer = ({message: {content, isOwn}, onLongPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const {result: summary, isUnreadable} = useDecodedMedia(getVoiceSummary, content.data);
  const playback = usePlayback(playVoice, content.data);

  if (isUnreadable) {
    return <UnreadableMedia icon="microphone-off" text={t('voice.unreadable')} />;
  }
  const levels = summary?.waveform ?? SILENT_LEVELS;
  const playedFraction = playback.progress ?? 0;
  return (
    <View style={styles.playerRow}>
      <PlayButton label={t('voice.play')} playback={playback} onLongPress={onLongPress} />
      <Waveform
        levels={levels}
        activeCount={Math.ceil(playedFraction * levels.length)}
        height={30}
        style={styles.waveform}
      />
      <AppText
        variant="caption"
        color={isOwn ? colors.onOutgoingBubble : colors.textSecondary}
        maxFontSizeMultiplier={1.3}
        style={styles.duration}>
        {summary && formatCountdown((1 - playedFraction) * summary.durationMs)}
      </AppText>
    </View>
  );
};

const VoiceContent = ({message, onLongPress}) => (
  <View style={bubbleContentStyles.fullWidth}>
    {message.status === 'pending' ? (
      <View style={styles.pendingRow}>
        <IconTile icon="microphone" size={40} />
        <ArrivalProgress message={message} style={styles.progress} />
      </View>
    ) : (
      <VoicePlayer message={message} onLongPress={onLongPress} />
    )}
  </View>
);

const styles = StyleSheet.create({
  pendingRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  progress: {flex: 1},
  playerRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  waveform: {flex: 1},
  duration: {minWidth: 28, textAlign: 'right', fontVariant: ['tabular-nums']},
});

export default VoiceContent;
