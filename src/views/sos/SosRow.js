import {useTheme} from '../../assets/theme';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';

/** A row of the card in SosLayout. */
const SosRow = ({icon, iconColor, trailingIcon, ...rowProps}) => {
  const {colors} = useTheme();
  return (
    <ListRow
      leading={<Icon name={icon} color={iconColor} />}
      trailing={trailingIcon && <Icon name={trailingIcon} size={20} color={colors.textSecondary} />}
      {...rowProps}
    />
  );
};

export default SosRow;
