// Writes the SOS notification sound to both native projects.
// Usage: npx tsx scripts/generate-alarm-sound.js
import fs from 'node:fs';
import path from 'node:path';

import {getMorseTimings} from '../src/codecs/morse';
import {createToneWav} from '../src/media/tones';
import {PROJECT_ROOT} from './commands';

const WORDS_PER_MINUTE = 10;
const PAUSE_MS = 800;
const PERIOD_TIMINGS = [...getMorseTimings('...---...', WORDS_PER_MINUTE), PAUSE_MS];
const TONE = {frequencyHz: 2000, volume: 1};

// Android loops the sound. iOS plays it once, and only if it is shorter than 30 s.
const PERIOD_COUNT_BY_FILE = {
  'android/app/src/main/res/raw/sos_alarm.wav': 1,
  'ios/Ridgecall/sos_alarm.wav': 7,
};

for (const [file, periodCount] of Object.entries(PERIOD_COUNT_BY_FILE)) {
  const timings = new Array(periodCount).fill(PERIOD_TIMINGS).flat();
  fs.writeFileSync(path.join(PROJECT_ROOT, file), createToneWav(timings, TONE));
}
