import {palette} from '../assets/palette';
import Icon from './Icon';

const RadioButtonIcon = ({isSelected, size}) => (
  <Icon
    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
    size={size}
    color={isSelected ? palette.primaryText : palette.textSecondary}
  />
);

export default RadioButtonIcon;
