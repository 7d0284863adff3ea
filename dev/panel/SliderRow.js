import {StyleSheet} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import ControlRow from './ControlRow';

const INPUT_STYLE = {width: 150, height: 32, margin: 0, accentColor: DARK_PALETTE.primaryText};

const SliderRow = ({label, value, maxValue = 100, unit = '%', onChange}) => (
  <ControlRow label={label}>
    <input
      type="range"
      aria-label={label}
      max={maxValue}
      value={value}
      style={INPUT_STYLE}
      onChange={event => onChange(event.target.valueAsNumber)}
    />
    <AppText variant="captionBold" style={styles.value}>
      {value}
      {unit}
    </AppText>
  </ControlRow>
);

const styles = StyleSheet.create({
  value: {width: 36, textAlign: 'right'},
});

export default SliderRow;
