// Writes the SOS notification sound, "SOS" in Morse code, to both native projects.
const fs = require('node:fs');
const path = require('node:path');

const {PROJECT_ROOT} = require('./commands');

const SAMPLE_RATE_HZ = 8000;
const UNIT_SAMPLE_COUNT = SAMPLE_RATE_HZ / 10;
const FADE_SAMPLE_COUNT = SAMPLE_RATE_HZ / 200;
const TONE_HZ = 1000;
const AMPLITUDE = 30000;

// Each pair is the duration of a tone and of the silence after it, in Morse units.
// prettier-ignore
const PATTERN = [[1, 1], [1, 1], [1, 3], [3, 1], [3, 1], [3, 3], [1, 1], [1, 1], [1, 7]];

// Android loops the sound. iOS plays it once, and only if it is shorter than 30 s.
const REPEAT_COUNT_BY_FILE = {
  'android/app/src/main/res/raw/sos_alarm.wav': 1,
  'ios/Ridgecall/sos_alarm.wav': 8,
};

const synthesizeTone = sampleCount =>
  Array.from({length: sampleCount}, (_, index) => {
    const phase = (2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(FADE_SAMPLE_COUNT, index, sampleCount - index) / FADE_SAMPLE_COUNT;
    // The third harmonic is near the frequency at which hearing is most sensitive.
    return Math.round(AMPLITUDE * gain * (Math.sin(phase) + 0.5 * Math.sin(3 * phase)));
  });

const synthesizePattern = () =>
  PATTERN.flatMap(([toneUnits, silenceUnits]) => [
    ...synthesizeTone(toneUnits * UNIT_SAMPLE_COUNT),
    ...new Array(silenceUnits * UNIT_SAMPLE_COUNT).fill(0),
  ]);

const encodeChunk = (id, ...parts) => {
  const content = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(id), size, content]);
};

const encodeWav = samples => {
  // PCM, 1 channel, sample rate (32 bits), byte rate (32 bits), 2 bytes per frame, 16 bits.
  const format = Uint16Array.of(1, 1, SAMPLE_RATE_HZ, 0, 2 * SAMPLE_RATE_HZ, 0, 2, 16);
  return encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('fmt ', Buffer.from(format.buffer)),
    encodeChunk('data', Buffer.from(Int16Array.from(samples).buffer)),
  );
};

for (const [file, repeatCount] of Object.entries(REPEAT_COUNT_BY_FILE)) {
  const samples = Array.from({length: repeatCount}, synthesizePattern).flat();
  fs.mkdirSync(path.join(PROJECT_ROOT, path.dirname(file)), {recursive: true});
  fs.writeFileSync(path.join(PROJECT_ROOT, file), encodeWav(samples));
}
