import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sum from 'lodash/sum';

import {decodeVoice, encodeVoice, getVoiceDurationMs} from '../../../src/codecs/voice';
import {computeDotProduct} from '../../../src/codecs/voice/vectors';
import {
  createNoise,
  createSignal,
  createSpeech,
  createVowel,
  SAMPLE_RATE_HZ,
  SAMPLES_PER_MS,
} from '../../fakes/signals';

const transcode = async samples => decodeVoice(await encodeVoice(samples));

const getExcerpt = (samples, startMs, endMs) =>
  samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);

const computeRms = samples => Math.sqrt(computeDotProduct(samples, samples) / samples.length);

const computeAutocorrelation = (samples, lag) =>
  computeDotProduct(samples.subarray(lag), samples) / computeDotProduct(samples, samples);

const findPeriodSamples = samples =>
  maxBy(range(20, 134), lag => computeAutocorrelation(samples, lag));

const computePowerAt = (samples, hz) =>
  sum(
    [Math.sin, Math.cos].map(getWave => {
      const wave = Array.from(samples, (_, index) =>
        getWave((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ),
      );
      return computeDotProduct(samples, wave) ** 2;
    }),
  );

describe('size', () => {
  test.each([
    [8000, 700],
    [2000, 175],
    [500, 43],
  ])('encodes %d ms in at most %d bytes', async (durationMs, maxBytes) => {
    const bytes = await encodeVoice(createSpeech(durationMs));

    expect(bytes.length).toBeLessThanOrEqual(maxBytes);
  });

  test('spends few bytes on silence', async () => {
    const bytes = await encodeVoice(createSignal(2000, () => 0));

    expect(bytes.length).toBeLessThan(70);
  });

  test.each([
    [0, 0],
    [1, 20],
    [8001, 1020],
  ])('rounds %d samples up to %d ms', async (sampleCount, durationMs) => {
    const bytes = await encodeVoice(new Int16Array(sampleCount));

    expect(getVoiceDurationMs(bytes)).toBe(durationMs);
    expect(await decodeVoice(bytes)).toHaveLength(durationMs * SAMPLES_PER_MS);
  });

  test('rejects more than 8 s', async () => {
    await expect(encodeVoice(new Int16Array(64001))).rejects.toThrow(/0 to 64000, got 64001/);
  });
});

describe('sound', () => {
  test.each([80, 125, 200, 320])('keeps a pitch of %d Hz within 3%%', async pitchHz => {
    const decoded = await transcode(createVowel(600, pitchHz));

    const decodedPitchHz = SAMPLE_RATE_HZ / findPeriodSamples(getExcerpt(decoded, 250, 330));

    expect(Math.abs(decodedPitchHz / pitchHz - 1)).toBeLessThan(0.03);
  });

  test.each([400, 1000, 2000])('keeps a formant at %d Hz within 10%%', async formantHz => {
    const decoded = getExcerpt(await transcode(createVowel(1000, 100, [formantHz])), 400, 440);

    const loudestHz = maxBy(range(100, 3800, 20), hz => computePowerAt(decoded, hz));

    expect(Math.abs(loudestHz / formantHz - 1)).toBeLessThan(0.1);
  });

  test('keeps a pause between syllables quiet', async () => {
    const decoded = await transcode(createSpeech(1500));

    const pauseRms = computeRms(getExcerpt(decoded, 1030, 1220));
    const syllableRms = computeRms(getExcerpt(decoded, 1280, 1470));

    expect(pauseRms).toBeLessThan(syllableRms / 50);
  });

  test('changes pitch at the same time as the original', async () => {
    const samples = Int16Array.from([...createVowel(400, 100), ...createVowel(400, 160)]);

    const decoded = await transcode(samples);

    expect(findPeriodSamples(getExcerpt(decoded, 350, 385))).toBeCloseTo(80, -1);
    expect(findPeriodSamples(getExcerpt(decoded, 405, 435))).toBeCloseTo(50, -1);
  });

  test('decodes silence as silence', async () => {
    const decoded = await transcode(createSignal(500, () => 0));

    expect(computeRms(decoded)).toBe(0);
  });

  test('decodes noise without adding a pitch', async () => {
    const decoded = await transcode(createNoise(1000, 32767));

    expect(computeAutocorrelation(decoded, findPeriodSamples(decoded))).toBeLessThan(0.2);
  });

  test('keeps the pitch of a clipped recording', async () => {
    const clipped = createVowel(600, 125).map(sample => (sample > 0 ? 32767 : -32768));

    const decoded = await transcode(clipped);

    expect(findPeriodSamples(getExcerpt(decoded, 250, 330))).toBeCloseTo(64, -1);
  });

  test('brings quiet speech to the volume of loud speech', async () => {
    const speech = createSpeech(1000);

    const loudRms = computeRms(await transcode(speech));
    const quietRms = computeRms(await transcode(speech.map(sample => sample / 30)));

    expect(quietRms).toBeGreaterThan(0.7 * loudRms);
  });

  test('does not amplify the faint hiss of an idle microphone to speech volume', async () => {
    const decoded = await transcode(createNoise(1000, 4));

    expect(computeRms(decoded)).toBeLessThan(1000);
  });
});

describe('malformed streams', () => {
  test.each([
    ['an unknown version', [2, 0, 0, 0, 0], /version must be 1, got 2/],
    ['no header', [1], /length must be an integer from 3 to 700, got 1/],
    ['more than 400 frames', [1, 255, 128, 0, 0], /frameCount .* got 511/],
  ])('rejects a stream with %s', async (_, bytes, expectedMessage) => {
    await expect(decodeVoice(Uint8Array.from(bytes))).rejects.toThrow(expectedMessage);
  });

  test('rejects a truncated stream', async () => {
    const bytes = await encodeVoice(createSpeech(1000));

    await expect(decodeVoice(bytes.slice(0, 40))).rejects.toThrow(/ends before frame 50/);
  });
});

describe('quiet speech', () => {
  const getLevelDb = async samples =>
    20 * Math.log10(computeRms(getExcerpt(await transcode(samples), 500, 3000)));

  test.each([
    ['a click', createNoise(2, 30000)],
    [
      'a knock',
      createSignal(40, seconds => 30000 * Math.exp(-130 * seconds) * Math.sin(2400 * seconds)),
    ],
  ])('loses less than 6 dB to %s', async (_, transient) => {
    const speech = createSpeech(3000).map(sample => sample / 10);
    const disturbedSpeech = speech.slice();
    disturbedSpeech.set(transient, 110 * SAMPLES_PER_MS);

    const lossDb = (await getLevelDb(speech)) - (await getLevelDb(disturbedSpeech));

    expect(lossDb).toBeLessThan(6);
  });
});
