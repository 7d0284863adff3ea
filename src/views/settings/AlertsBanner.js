import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import Section from '../../components/Section';
import {Route} from '../../navigation/routes';
import {selectPacksWithoutKeys} from '../../redux/membership';
import {selectAlertLevel, selectAlertProblems, selectLocationAccess} from '../../redux/permissions';

/** Names the first cause that keeps alerts from the user, or a position from their SOS. */
const AlertsBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const problems = useSelector(selectAlertProblems);
  const level = useSelector(selectAlertLevel);
  const packWithoutKeys = useSelector(state => selectPacksWithoutKeys(state)[0]);
  const isApproximate = useSelector(selectLocationAccess) === 'approximate';

  if (level === 'on' && !isApproximate) {
    return null;
  }
  const problem = problems[0] ?? 'locationApproximate';
  const message =
    level === 'notReceiving'
      ? t('notifications.notListeningForPack', {pack: packWithoutKeys.name})
      : t(`settings.alerts.problems.${problem}.title`);
  return (
    <Section>
      <Banner
        icon="bell-alert-outline"
        title={t(
          level === 'on' ? 'settings.alerts.noPositionTitle' : `settings.alerts.${level}.title`,
        )}
        message={message}
        onPress={() => navigation.navigate(Route.ALERTS)}
      />
    </Section>
  );
};

export default AlertsBanner;
