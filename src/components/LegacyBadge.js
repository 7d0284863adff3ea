import {useTranslation} from 'react-i18next';

import {palette} from '../assets/palette';
import Badge from './Badge';

const LegacyBadge = () => {
  const {t} = useTranslation();
  return <Badge icon="history" label={t('packs.legacy')} color={palette.info} />;
};

export default LegacyBadge;
