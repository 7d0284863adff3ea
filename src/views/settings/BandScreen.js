import {useTranslation} from 'react-i18next';

import {BandCard} from '../radio/BandBanner';
import NoticePage from './NoticePage';

const BandScreen = () => {
  const {t} = useTranslation();
  return (
    <NoticePage
      title={t('settings.band.title')}
      illustration="radios"
      headline={t('settings.band.headline')}
      summary={t('settings.band.summary')}
      tips={[
        {icon: 'earth', text: t('settings.band.abroad')},
        {icon: 'map-marker-alert-outline', text: t('settings.band.coverage')},
        {icon: 'timer-sand', text: t('settings.band.limit')},
        {icon: 'lifebuoy', text: t('settings.band.sos')},
      ]}>
      <BandCard />
    </NoticePage>
  );
};

export default BandScreen;
