// A note is analyzed and synthesized in frames of 20 ms, within which speech changes little.
export const VOICE_SAMPLE_RATE_HZ = 8000;
export const MAX_VOICE_DURATION_MS = 8000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = (VOICE_SAMPLE_RATE_HZ * FRAME_MS) / 1000;
export const MAX_FRAME_COUNT = MAX_VOICE_DURATION_MS / FRAME_MS;
