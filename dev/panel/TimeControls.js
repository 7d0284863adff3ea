import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../src/components/AppText';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {formatClockTime} from './labels';
import Chip from './Chip';
import ChipGroup from './ChipGroup';
import ControlRow from './ControlRow';

const STEPS = {
  '30 s': 30 * SECOND_MS,
  '2 min': 2 * MINUTE_MS,
  '10 min': 10 * MINUTE_MS,
  '1 h': HOUR_MS,
};

const TimeControls = ({preview: {clock, reportChange}}) => {
  const [isAdvancing, setAdvancing] = useState(false);
  const isPaused = clock.isPaused();

  const togglePause = () => {
    clock.setPaused(!isPaused);
    reportChange();
  };

  const advanceTime = durationMs => {
    setAdvancing(true);
    clock.advanceTime(durationMs).finally(() => setAdvancing(false));
  };

  return (
    <View style={styles.bar}>
      <ControlRow label="Simulated time">
        <AppText role="timer" variant="bodyBold" style={styles.time}>
          {formatClockTime(clock.getTime(), 'medium')}
        </AppText>
      </ControlRow>
      <ChipGroup>
        <Chip
          icon={isPaused ? 'play' : 'pause'}
          aria-label={isPaused ? 'Resume time' : 'Pause time'}
          isSelected={isPaused}
          onPress={togglePause}
        />
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <Chip
            key={label}
            label={`+${label}`}
            disabled={isAdvancing}
            onPress={() => advanceTime(durationMs)}
          />
        ))}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {padding: 16, paddingTop: 8, gap: 4},
  time: {fontVariant: ['tabular-nums']},
});

export default TimeControls;
