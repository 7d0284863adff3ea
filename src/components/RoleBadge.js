import {useTranslation} from 'react-i18next';

import {palette} from '../assets/palette';
import Badge from './Badge';

const BADGE_PROPS = {
  commander: {icon: 'star', color: palette.primaryText},
  member: {color: palette.textSecondary},
};

/** Renders nothing for the role 'none' of a legacy pack. */
const RoleBadge = ({memberRole}) => {
  const {t} = useTranslation();
  if (memberRole === 'none') {
    return null;
  }
  return <Badge label={t(`roles.${memberRole}`)} {...BADGE_PROPS[memberRole]} />;
};

export default RoleBadge;
