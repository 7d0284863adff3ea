import {getMorseTimings} from '../../src/codecs/morse';
import {createToneWav} from '../../src/media/tones';

const WORDS_PER_MINUTE = 10;
const PAUSE_MS = 800;
const PERIOD_TIMINGS = [...getMorseTimings('...---...', WORDS_PER_MINUTE), PAUSE_MS];
// Phone speakers are loud, and ears sensitive, near this frequency.
const TONE = {frequencyHz: 2000, volume: 1};

/** Returns a WAV file that sounds SOS in Morse code `periodCount` times. */
export const createAlarmWav = periodCount =>
  createToneWav(new Array(periodCount).fill(PERIOD_TIMINGS).flat(), TONE);
