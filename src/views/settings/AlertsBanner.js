import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import Section from '../../components/Section';
import {Route} from '../../navigation/routes';
import {selectAlertProblems} from '../../redux/permissions';
import {getAlertLevel} from './alertLevel';

/** Names the first system setting that keeps alerts from the user, if there is one. */
const AlertsBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const problems = useSelector(selectAlertProblems);

  if (problems.length === 0) {
    return null;
  }
  return (
    <Section>
      <Banner
        icon="bell-alert-outline"
        title={t(`settings.alerts.${getAlertLevel(problems)}.title`)}
        message={t(`settings.alerts.problems.${problems[0]}.title`)}
        onPress={() => navigation.navigate(Route.ALERTS)}
      />
    </Section>
  );
};

export default AlertsBanner;
