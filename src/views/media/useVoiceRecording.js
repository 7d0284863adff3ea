import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {MAX_VOICE_DURATION_MS} from '../../codecs/voice/frames';
import {useCommand} from '../../components/useCommand';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {showFailure, showNotice} from '../../redux/app';
import {cancelRecording, finishRecording, startRecording} from '../../redux/media';
import {SILENT_LEVELS} from './Waveform';

const BAR_DURATION_MS = MAX_VOICE_DURATION_MS / SILENT_LEVELS.length;

/** Extends `levels` with `level` to one bar for each BAR_DURATION_MS of `elapsedMs`. */
const extendLevels = (levels, {elapsedMs, level}) =>
  Array.from(
    {length: Math.ceil(elapsedMs / BAR_DURATION_MS)},
    (_, index) => levels[index] ?? level,
  );

/**
 * Records a voice note and passes its content to `onSend`. `recording` is null or
 * {elapsedMs, levels, isCancelArmed}. Leaving the screen or the foreground discards it.
 */
export const useVoiceRecording = ({onSend, onRecordingChange}) => {
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  const isVisible = useIsScreenVisible();
  const [recording, setRecording] = useState(null);
  // The recorder's callbacks outlive the render that created them, so they read this ref.
  const recordingRef = useRef(null);

  const storeRecording = newRecording => {
    recordingRef.current = newRecording;
    setRecording(newRecording);
  };

  const updateRecording = changes => {
    if (recordingRef.current) {
      storeRecording({...recordingRef.current, ...changes});
    }
  };

  const closeRecording = (thunk, options) => {
    if (recordingRef.current) {
      storeRecording(null);
      onRecordingChange(false);
      runCommand(thunk, options);
    }
  };

  const sendContent = content =>
    content ? onSend(content) : dispatch(showNotice({key: 'voice.holdHint'}));

  const discardNote = () => closeRecording(cancelRecording());

  const endNote = () =>
    recordingRef.current?.isCancelArmed
      ? discardNote()
      : closeRecording(finishRecording(), {onSuccess: sendContent});

  const handleProgress = progress =>
    updateRecording({
      elapsedMs: progress.elapsedMs,
      levels: extendLevels(recordingRef.current.levels, progress),
    });

  const startNote = () => {
    if (recordingRef.current) {
      return;
    }
    storeRecording({elapsedMs: 0, levels: [], isCancelArmed: false});
    onRecordingChange(true);
    dispatch(startRecording({onProgress: handleProgress, onLimitReached: endNote})).catch(error => {
      discardNote();
      dispatch(showFailure(error));
    });
  };

  const interruptNote = useEffectEvent(() => {
    if (recordingRef.current) {
      discardNote();
      dispatch(showNotice({key: 'voice.interrupted'}));
    }
  });
  useEffect(() => (isVisible ? () => interruptNote() : undefined), [isVisible]);

  return {
    recording,
    isEncoding: isPending,
    startNote,
    endNote,
    discardNote,
    setCancelArmed: isCancelArmed => updateRecording({isCancelArmed}),
  };
};
