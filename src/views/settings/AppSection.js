import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import LinkRow from '../../components/LinkRow';
import Section from '../../components/Section';
import {LANGUAGE_NAMES} from '../../locales/i18n';
import {Route} from '../../navigation/routes';
import {selectWaitingCount} from '../../redux/outbox';
import {selectAlertLevel} from '../../redux/permissions';
import {selectAppearance, selectMorseWordsPerMinute} from '../../redux/settings';
import OfflineMapsRow from './OfflineMapsRow';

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
