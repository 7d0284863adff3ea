import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import Section from '../../components/Section';
import {Route} from '../../navigation/routes';
import {selectAlertLevel, selectAlertProblems, selectLocationAccess} from '../../redux/permissions';

/** Names the first system setting that keeps alerts from the user, or a position from their SOS. */
const AlertsBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const problems = useSelector(selectAlertProblems);
  const level = useSelector(selectAlertLevel);
  const isApproximate = useSelector(selectLocationAccess) === 'approximate';

  if (level === 'on' && !isApproximate) {
    return null;
  }
  const problem = problems[0] ?? 'locationApproximate';
  return (
    <Section>
      <Banner
        icon="bell-alert-outline"
        title={t(
          level === 'on' ? 'settings.alerts.noPositionTitle' : `settings.alerts.${level}.title`,
        )}
        message={t(`settings.alerts.problems.${problem}.title`)}
        onPress={() => navigation.navigate(Route.ALERTS)}
      />
    </Section>
  );
};

export default AlertsBanner;
