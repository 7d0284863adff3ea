import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDispatch} from 'react-redux';

import {applyOpacity, createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import {useDoubleTapGuard} from '../../components/doubleTapGuard';
import Icon from '../../components/Icon';
import {usePermission} from '../../components/usePermission';
import {showNotice} from '../../redux/app';
import HoldButton from './HoldButton';
import RecordingBar from './RecordingBar';
import {useVoiceRecording} from './useVoiceRecording';

const CANCEL_DISTANCE = 80;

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
}));

export default VoiceRecorder;
