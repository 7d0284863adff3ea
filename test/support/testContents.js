import {base64} from '@scure/base';

const createData = byteCount =>
  base64.encode(Uint8Array.from({length: byteCount}, (_, index) => index));

// Messaging does not decode media, so only the sizes matter: 10 frames and 5 frames.
export const PHOTO_CONTENT = {type: 'photo', data: createData(1400)};
export const VOICE_CONTENT = {type: 'voice', data: createData(700)};

export const HUT_POSITION = {latitude: 46.37821, longitude: 13.83664};
export const SADDLE_POSITION = {latitude: 46.38012, longitude: 13.8402};
