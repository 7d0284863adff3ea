import {useTranslation} from 'react-i18next';

import {useLocalRules} from '../../components/useLocalRules';
import NoticePage from './NoticePage';

const DisclaimerScreen = () => {
  const {t} = useTranslation();
  const {emergencyNumber} = useLocalRules();
  return (
    <NoticePage
      title={t('settings.disclaimer.title')}
      illustration="camp"
      headline={t('settings.disclaimer.headline')}
      summary={t('settings.disclaimer.summary')}
      tips={[
        {icon: 'phone', text: t('settings.disclaimer.call', {emergencyNumber})},
        {icon: 'image-filter-hdr', text: t('settings.disclaimer.range')},
        {icon: 'satellite-variant', text: t('settings.disclaimer.backup')},
      ]}
    />
  );
};

export default DisclaimerScreen;
