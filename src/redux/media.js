import {base64} from '@scure/base';

import {createThunk} from './createThunk';
import {selectMorseWordsPerMinute} from './settings';

// A content holds its codec stream as base64 `data`, while src/media takes and returns bytes.
const createContent = (type, body) => ({type, data: base64.encode(body)});

const createPhotoDraft = ({body, preview}) => ({content: createContent('photo', body), preview});

/** Takes {onProgress({elapsedMs, level}), onLimitReached}. */
export const startRecording = createThunk(({media}, callbacks) => media.startRecording(callbacks));

/** Resolves with a voice content, or with null after an accidental tap. */
export const finishRecording = createThunk(async ({media}) => {
  const body = await media.finishRecording();
  return body && createContent('voice', body);
});

export const cancelRecording = createThunk(({media}) => media.cancelRecording());

/** Resolves with {durationMs, waveform}. */
export const getVoiceSummary = createThunk(({media}, data) =>
  media.getVoiceSummary(base64.decode(data)),
);

/** Resolves with {uri, width, height}. */
export const getPhotoImage = createThunk(({media}, data) =>
  media.getPhotoImage(base64.decode(data)),
);

/** `callbacks` is {onProgress(fraction), onEnd}. */
export const playVoice = createThunk(({media}, data, callbacks) =>
  media.playVoice(base64.decode(data), callbacks),
);

/** Plays `code` as tone and vibration at the speed in the settings. `callbacks` as in playVoice. */
export const playMorse = createThunk(({media, getState}, code, callbacks) =>
  media.playMorse(code, selectMorseWordsPerMinute(getState()), callbacks),
);

export const stopPlayback = createThunk(({media}) => media.stopPlayback());

/** `camera` is the ref value of a CameraView. Resolves with the uri of a temporary file. */
export const capturePhoto = createThunk((_, camera) => camera.capturePhoto());

/** Deletes the file at `uri`, and resolves with {content, preview}. */
export const preparePhoto = createThunk(async ({media}, uri) =>
  createPhotoDraft(await media.preparePhoto(uri)),
);

/** Resolves with {content, preview}, or with null if the user closes the gallery. */
export const pickPhoto = createThunk(async ({media}) => {
  const photo = await media.pickPhoto();
  return photo && createPhotoDraft(photo);
});
