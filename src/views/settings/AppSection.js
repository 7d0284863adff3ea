import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import LinkRow from '../../components/LinkRow';
import Section from '../../components/Section';
import {getCountryName} from '../../locales/countryNames';
import {LANGUAGE_NAMES} from '../../locales/i18n';
import {Route} from '../../navigation/routes';
import {selectWaitingCount} from '../../redux/outbox';
import {selectAlertLevel} from '../../redux/permissions';
import {selectAppearance, selectMorseWordsPerMinute} from '../../redux/settings';

const formatRegions = (regions, {t, language}) => {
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
    formatRegions(state.maps.regions, {t, language: i18n.language}),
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

const AppSection = () => {
  const {colors} = useTheme();
  const {t, i18n} = useTranslation();
  const appearance = useSelector(selectAppearance);
  const wordsPerMinute = useSelector(selectMorseWordsPerMinute);
  const waitingCount = useSelector(selectWaitingCount);
  const alertLevel = useSelector(selectAlertLevel);

  return (
    <Section title={t('settings.sections.app')}>
      <LinkRow
        icon="tray-arrow-up"
        label={t('settings.outbox.title')}
        value={
          waitingCount > 0
            ? t('settings.outbox.waiting', {count: waitingCount})
            : t('settings.outbox.empty')
        }
        valueColor={waitingCount > 0 ? colors.warning : colors.textSecondary}
        routeName={Route.OUTBOX}
      />
      <LinkRow
        icon="theme-light-dark"
        label={t('appearance.title')}
        value={t(`appearance.${appearance}.name`)}
        routeName={Route.APPEARANCE}
      />
      <LinkRow
        icon="translate"
        label={t('settings.language.title')}
        value={LANGUAGE_NAMES[i18n.language]}
        routeName={Route.LANGUAGE}
      />
      <LinkRow
        icon="dots-horizontal"
        label={t('settings.morse.title')}
        value={t('settings.morse.speed', {count: wordsPerMinute})}
        routeName={Route.MORSE_SPEED}
      />
      <LinkRow
        icon={alertLevel === 'off' ? 'bell-off-outline' : 'bell-outline'}
        label={t('settings.alerts.title')}
        value={t(`settings.alerts.${alertLevel}.value`)}
        valueColor={alertLevel === 'on' ? colors.textSecondary : colors.warning}
        routeName={Route.ALERTS}
      />
      <LinkRow icon="map-marker-path" label={t('routes.title')} routeName={Route.ROUTES} />
      <OfflineMapsRow />
    </Section>
  );
};

export default AppSection;
