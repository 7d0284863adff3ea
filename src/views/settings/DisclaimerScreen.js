import {useTranslation} from 'react-i18next';

import NoticePage from './NoticePage';

const DisclaimerScreen = () => {
  const {t} = useTranslation();
  return (
    <NoticePage
      title={t('settings.disclaimer.title')}
      icon="information-outline"
      headline={t('settings.disclaimer.headline')}
      summary={t('settings.disclaimer.summary')}
      tips={[
        {icon: 'phone', text: t('settings.disclaimer.call')},
        {icon: 'image-filter-hdr', text: t('settings.disclaimer.range')},
        {icon: 'satellite-variant', text: t('settings.disclaimer.backup')},
      ]}
    />
  );
};

export default DisclaimerScreen;
