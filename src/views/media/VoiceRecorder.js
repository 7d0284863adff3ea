import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {applyOpacity, createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import {MAX_VOICE_DURATION_MS} from '../../codecs/voice/frames';
import AppText from '../../components/AppText';
import {useDoubleTapGuard} from '../../components/doubleTapGuard';
import Icon from '../../components/Icon';
import {usePermission} from '../../components/usePermission';
import {showNotice} from '../../redux/app';
import {SECOND_MS} from '../../timeUnits';
import HoldButton from './HoldButton';
import {useVoiceRecording} from './useVoiceRecording';
import Waveform, {SILENT_LEVELS} from './Waveform';

const CANCEL_DISTANCE = 80;

/** The countdown and the level of a recording. The waveform is full at the duration limit. */
const RecordingBar = ({recording: {elapsedMs, levels, isCancelArmed}}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const seconds = Math.ceil((MAX_VOICE_DURATION_MS - elapsedMs) / SECOND_MS);

  if (isCancelArmed) {
    return (
      <View style={styles.bar}>
        <Icon name="delete-outline" color={colors.warning} />
        <AppText
          variant="bodyBold"
          color={colors.warning}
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

/** The push-to-talk button, preceded by its status bar while it records. */
const VoiceRecorder = ({onSend, onRecordingChange}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isGranted, runWithPermission, permissionDialog} = usePermission('microphone');
  const {recording, isEncoding, startNote, endNote, discardNote, setCancelArmed} =
    useVoiceRecording({onSend, onRecordingChange});
  const {isSecondTap} = useDoubleTapGuard();
  const touchStartXRef = useRef(0);

  const startIfPermitted = () => {
    if (isGranted) {
      startNote();
    } else {
      // The system dialog ends the gesture, so the user has to press again.
      runWithPermission(() => dispatch(showNotice({key: 'voice.holdHint'})));
    }
  };

  const handleTouchStart = event => {
    touchStartXRef.current = event.nativeEvent.pageX;
    // This button replaces Send as soon as a text has been sent.
    if (!isSecondTap(event)) {
      startIfPermitted();
    }
  };

  const handleTouchMove = event =>
    setCancelArmed(touchStartXRef.current - event.nativeEvent.pageX > CANCEL_DISTANCE);

  const actions = recording
    ? [
        {name: 'activate', label: t('voice.finish'), run: endNote},
        {name: 'cancel', label: t('voice.cancel'), run: discardNote},
      ]
    : [{name: 'activate', label: t('voice.start'), run: startIfPermitted}];

  return (
    <>
      {recording && <RecordingBar recording={recording} />}
      <HoldButton
        label={t('voice.record')}
        actions={actions}
        style={[styles.button, recording && styles.recordingButton]}
        onStart={handleTouchStart}
        onMove={handleTouchMove}
        onRelease={endNote}
        onInterrupt={discardNote}>
        {isEncoding ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name="microphone" color={colors.onPrimary} />
        )}
      </HoldButton>
      {permissionDialog}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.primary,
  },
  recordingButton: {
    backgroundColor: colors.primaryText,
    boxShadow: `0 0 0 6px ${applyOpacity(colors.primary, 0.35)}`,
  },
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

export default VoiceRecorder;
