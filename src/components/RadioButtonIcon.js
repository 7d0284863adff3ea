import {useTheme} from '../assets/theme';
import Icon from './Icon';

const RadioButtonIcon = ({isSelected, size}) => {
  const {colors} = useTheme();
  return (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={size}
      color={isSelected ? colors.primaryText : colors.textSecondary}
    />
  );
};

export default RadioButtonIcon;
