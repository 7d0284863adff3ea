import {Switch} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import ControlRow from './ControlRow';

const SwitchRow = ({label, value, onChange}) => (
  <label>
    <ControlRow label={label}>
      <Switch
        value={value}
        trackColor={{false: DARK_PALETTE.outline, true: DARK_PALETTE.outgoingBubble}}
        thumbColor={DARK_PALETTE.textSecondary}
        activeThumbColor={DARK_PALETTE.primaryText}
        onValueChange={onChange}
      />
    </ControlRow>
  </label>
);

export default SwitchRow;
