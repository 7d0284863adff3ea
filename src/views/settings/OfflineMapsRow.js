import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import LinkRow from '../../components/LinkRow';
import {getCountryName} from '../../locales/countryNames';
import {Route} from '../../navigation/routes';

const describeRegions = (regions, {t, language}) => {
  const unfinishedState = ['downloading', 'failed'].find(state =>
    regions.some(region => region.state === state),
  );
  if (unfinishedState) {
    return t(`settings.maps.${unfinishedState}`);
  }
  const readyRegions = regions.filter(region => region.state === 'ready');
  if (readyRegions.length === 0) {
    return t('settings.maps.none');
  }
  // A trip area has no country.
  const [{countryCode}] = readyRegions;
  return readyRegions.length === 1 && countryCode
    ? getCountryName(countryCode, language)
    : t('settings.maps.count', {count: readyRegions.length});
};

const OfflineMapsRow = () => {
  const {t, i18n} = useTranslation();
  const value = useSelector(state =>
    describeRegions(state.maps.regions, {t, language: i18n.language}),
  );
  return (
    <LinkRow
      icon="map-outline"
      label={t('settings.maps.title')}
      value={value}
      routeName={Route.OFFLINE_MAPS}
    />
  );
};

export default OfflineMapsRow;
