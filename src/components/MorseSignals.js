import sum from 'lodash/sum';
import {View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../assets/theme';
import {getMorseTimings} from '../codecs/morse';
import MorseSignal from './MorseSignal';

const DOT_SIZE = 7;
const WORD_GAP = '/';
const UNPLAYED_OPACITY = 0.35;
// Only the proportions of the timings matter here, and they are the same at every speed.
const ANY_WORDS_PER_MINUTE = 12;

const countStartedSignals = (code, progress) => {
  const timings = getMorseTimings(code, ANY_WORDS_PER_MINUTE);
  let remainingMs = progress * sum(timings);
  let timingCount = 0;
  while (timingCount < timings.length && remainingMs > 0) {
    remainingMs -= timings[timingCount];
    timingCount += 1;
  }
  // The timings alternate between a signal and a gap.
  return Math.ceil(timingCount / 2);
};

/** Draws `code`. During playback, `progress` is a fraction, and the signals after it are muted. */
const MorseSignals = ({code, progress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const activeCount = progress === null ? Infinity : countStartedSignals(code, progress);

  const groups = [];
  let signalCount = 0;
  for (const token of code.match(/\S+/g) ?? []) {
    const signals = token === WORD_GAP ? [] : [...token];
    groups.push({signals, firstIndex: signalCount});
    signalCount += signals.length;
  }

  const renderGroup = ({signals, firstIndex}, groupIndex) => (
    <View key={groupIndex} style={signals.length > 0 ? styles.letter : styles.wordGap}>
      {signals.map((signal, index) => (
        <MorseSignal
          key={index}
          signal={signal}
          size={DOT_SIZE}
          color={
            firstIndex + index < activeCount
              ? colors.primaryText
              : applyOpacity(colors.text, UNPLAYED_OPACITY)
          }
        />
      ))}
    </View>
  );

  return (
    <View aria-hidden style={styles.code}>
      {groups.map(renderGroup)}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  code: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14},
  letter: {flexShrink: 1, paddingVertical: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  wordGap: {
    width: 2,
    height: 13,
    backgroundColor: applyOpacity(colors.text, UNPLAYED_OPACITY),
    transform: [{rotate: '20deg'}],
  },
}));

export default MorseSignals;
