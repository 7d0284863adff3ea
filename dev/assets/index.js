import samplePhoto from './samplePhoto.jpg';
import sampleVoiceUri from './sampleVoice.wav';

// credits.json names the sources and licences.
export const SAMPLE_PHOTO_URI = samplePhoto.uri;
export const SAMPLE_VOICE_URI = sampleVoiceUri;
