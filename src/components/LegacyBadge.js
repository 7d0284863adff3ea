import {useTranslation} from 'react-i18next';

import {useTheme} from '../assets/theme';
import Badge from './Badge';

const LegacyBadge = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return <Badge icon="history" label={t('packs.legacy')} color={colors.info} />;
};

export default LegacyBadge;
