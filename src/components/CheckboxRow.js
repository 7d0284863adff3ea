import {useTheme} from '../assets/theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that ends with a checkbox. */
const CheckboxRow = ({isChecked, ...rowProps}) => {
  const {colors} = useTheme();
  const checkbox = (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? colors.primaryText : colors.textSecondary}
    />
  );
  return (
    <ListRow
      isRepeatable
      role="checkbox"
      aria-checked={isChecked}
      trailing={checkbox}
      {...rowProps}
    />
  );
};

export default CheckboxRow;
