import {Switch} from 'react-native';

import {palette} from '../../src/assets/palette';
import ControlRow from './ControlRow';

const SwitchRow = ({label, value, onChange}) => (
  <label>
    <ControlRow label={label}>
      <Switch
        value={value}
        trackColor={{false: palette.outline, true: palette.outgoingBubble}}
        thumbColor={palette.textSecondary}
        activeThumbColor={palette.primaryText}
        onValueChange={onChange}
      />
    </ControlRow>
  </label>
);

export default SwitchRow;
