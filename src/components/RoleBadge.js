import {useTranslation} from 'react-i18next';

import {useTheme} from '../assets/theme';
import Badge from './Badge';

const getBadgeProps = colors => ({
  commander: {icon: 'star', color: colors.primaryText},
  member: {color: colors.textSecondary},
});

/** Renders nothing for the role 'none' of a legacy pack. */
const RoleBadge = ({memberRole}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  if (memberRole === 'none') {
    return null;
  }
  return <Badge label={t(`roles.${memberRole}`)} {...getBadgeProps(colors)[memberRole]} />;
};

export default RoleBadge;
