// Writes the SOS sound of both platforms.
// Usage: npx tsx scripts/generate-alarm-sound.js
import fs from 'node:fs';
import path from 'node:path';

import {createAlarmWav} from '../dev/assets/alarmSound';
import {PROJECT_ROOT} from './commands';

// The alarm loops the file. An iOS notification plays it once, and only if it is shorter than 30 s.
const PERIOD_COUNT_BY_FILE = {
  'modules/ridgecall-system/android/src/main/res/raw/sos_alarm.wav': 1,
  'ios/Ridgecall/sos_alarm.wav': 7,
};

for (const [file, periodCount] of Object.entries(PERIOD_COUNT_BY_FILE)) {
  fs.writeFileSync(path.join(PROJECT_ROOT, file), createAlarmWav(periodCount));
}
