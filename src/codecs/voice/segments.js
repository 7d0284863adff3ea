// Synthesis runs at twice the frame rate. A segment is the pitch and envelope of half a frame.
import {UNVOICED, getPitchHz} from './pitchScale';

export const SEGMENTS_PER_FRAME = 2;

// Densely spaced harmonics with random phases sound like noise.
const NOISE_PITCH_HZ = 62.5;
// A larger change between frames is a jump, not a glide.
const MAX_GLIDE_STEPS = 8;
const PITCH_GLIDE_WEIGHT = 0.25;
// Moving away from the far frame restores onsets that the analysis window has blurred.
const NEAR_FRAME_WEIGHT = 0.22;
const FAR_FRAME_WEIGHT = -0.14;
const SHARPENING = 0.15;

const interpolatePitch = (pitchIndex, nearPitchIndex = UNVOICED) => {
  const change = nearPitchIndex - pitchIndex;
  const isGlide = nearPitchIndex !== UNVOICED && Math.abs(change) <= MAX_GLIDE_STEPS;
  return isGlide ? pitchIndex + PITCH_GLIDE_WEIGHT * change : pitchIndex;
};

const interpolateEnvelope = (envelope, nearEnvelope = envelope, farEnvelope = envelope) =>
  envelope.map(
    (loudness, bandIndex) =>
      loudness +
      NEAR_FRAME_WEIGHT * (nearEnvelope[bandIndex] - loudness) +
      FAR_FRAME_WEIGHT * (farEnvelope[bandIndex] - loudness),
  );

/** Rounding flattens the peaks of an envelope, which sounds muffled; this raises them again. */
const sharpenEnvelope = envelope =>
  envelope.map((loudness, bandIndex) => {
    const below = envelope[bandIndex - 1] ?? loudness;
    const above = envelope[bandIndex + 1] ?? loudness;
    return loudness + SHARPENING * (2 * loudness - below - above);
  });

export const getSegment = ({pitchTrack, envelopes}, segmentIndex) => {
  const frameIndex = Math.floor(segmentIndex / SEGMENTS_PER_FRAME);
  const nearOffset = segmentIndex % SEGMENTS_PER_FRAME === 0 ? -1 : 1;
  const isVoiced = pitchTrack[frameIndex] !== UNVOICED;
  const pitchIndex = interpolatePitch(pitchTrack[frameIndex], pitchTrack[frameIndex + nearOffset]);
  const envelope = interpolateEnvelope(
    envelopes[frameIndex],
    envelopes[frameIndex + nearOffset],
    envelopes[frameIndex - nearOffset],
  );
  return {
    isVoiced,
    pitchHz: isVoiced ? getPitchHz(pitchIndex) : NOISE_PITCH_HZ,
    envelope: sharpenEnvelope(envelope),
  };
};
