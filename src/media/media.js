import {createDecodeCache} from './decodeCache';
import {createPhotoPreparation} from './photoPreparation';
import {createPlayback} from './playback';
import {createRecording} from './recording';

/** Connects the phone's microphone, speaker and gallery to the codecs. Bodies are Uint8Arrays. */
export const createMedia = ({
  audioRecorder,
  audioPlayer,
  imagePicker,
  imageResizer,
  fileCache,
  vibration,
  clock,
}) => {
  const decodeCache = createDecodeCache({clock});
  const playback = createPlayback({audioPlayer, vibration, decodeCache});
  const recording = createRecording({audioRecorder, clock});
  const photos = createPhotoPreparation({imagePicker, imageResizer, fileCache, decodeCache, clock});

  // Playback stops so that the microphone does not pick up the speaker.
  const startRecording = async callbacks => {
    await Promise.all([playback.stopPlayback(), recording.startRecording(callbacks)]);
  };

  return {...decodeCache, ...playback, ...recording, ...photos, startRecording};
};
