// Writes the SOS notification sound to both native projects.
// Usage: npx tsx scripts/generate-alarm-sound.js
import fs from 'node:fs';
import path from 'node:path';

import {ALARM_PAUSE_MS, ALARM_TONE, SOS_TIMINGS} from '../src/media/alarm';
import {createToneWav} from '../src/media/tones';
import {PROJECT_ROOT} from './commands';

const PERIOD_TIMINGS = [...SOS_TIMINGS, ALARM_PAUSE_MS];

// Android loops the sound. iOS plays it once, and only if it is shorter than 30 s.
const PERIOD_COUNT_BY_FILE = {
  'android/app/src/main/res/raw/sos_alarm.wav': 1,
  'ios/Ridgecall/sos_alarm.wav': 7,
};

for (const [file, periodCount] of Object.entries(PERIOD_COUNT_BY_FILE)) {
  const timings = new Array(periodCount).fill(PERIOD_TIMINGS).flat();
  fs.writeFileSync(path.join(PROJECT_ROOT, file), createToneWav(timings, ALARM_TONE));
}
