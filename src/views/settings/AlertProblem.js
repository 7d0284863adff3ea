import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ProblemCard from '../../components/ProblemCard';
import {useCommand} from '../../components/useCommand';
import {openAlertSettings, requestPermission} from '../../redux/permissions';

const AlertProblem = ({problem}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const canRequest = useSelector(state => state.permissions.statuses.notifications === 'denied');

  const openSettings = () => runCommand(openAlertSettings(problem));
  // The iOS settings list an app's notifications only after its first request.
  const requestNotifications = () =>
    runCommand(requestPermission('notifications'), {
      onSuccess: status => status === 'blocked' && openSettings(),
    });

  return (
    <ProblemCard
      title={t(`settings.alerts.problems.${problem}.title`)}
      message={t(`settings.alerts.problems.${problem}.message`)}
      fix={{
        label: t(`settings.alerts.problems.${problem}.fix`),
        onPress:
          problem === 'notificationsDenied' && canRequest ? requestNotifications : openSettings,
      }}
    />
  );
};

export default AlertProblem;
