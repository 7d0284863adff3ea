import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import Header from '../../components/Header';
import ProblemCard from '../../components/ProblemCard';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import TipList from '../../components/TipList';
import {useCommand} from '../../components/useCommand';
import {openAlertSettings, requestPermission, selectAlertProblems} from '../../redux/permissions';
import ConnectionProblem from '../radio/ConnectionProblem';
import {getAlertLevel} from './alertLevel';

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

const getIconsByLevel = colors => ({
  on: {icon: 'bell-check-outline', color: colors.success},
  limited: {icon: 'bell-alert-outline', color: colors.warning},
  off: {icon: 'bell-off-outline', color: colors.warning},
});

// The app cannot read these system settings, so it can only name them.
const IOS_TIPS = [
  {icon: 'volume-off', textKey: 'settings.alerts.mutedTip'},
  {icon: 'moon-waning-crescent', textKey: 'settings.alerts.focusTip'},
];
const ANDROID_TIPS = [
  {icon: 'minus-circle-outline', textKey: 'settings.alerts.doNotDisturbTip'},
  {icon: 'volume-high', textKey: 'settings.alerts.alarmVolumeTip'},
];
const RADIO_TIP = {icon: 'radio-handheld', textKey: 'settings.alerts.radioTip'};

const AlertsScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const problems = useSelector(selectAlertProblems);
  const level = getAlertLevel(problems);
  const systemTips = Platform.OS === 'ios' ? IOS_TIPS : ANDROID_TIPS;

  return (
    <Screen header={<Header title={t('settings.alerts.title')} />}>
      <View>
        <StatusMessage
          {...getIconsByLevel(colors)[level]}
          title={t(`settings.alerts.${level}.title`)}
          message={t(`settings.alerts.${level}.message`)}
        />
      </View>
      {problems.map(problem => (
        <AlertProblem key={problem} problem={problem} />
      ))}
      <ConnectionProblem />
      <TipList
        title={t('settings.alerts.tipsTitle')}
        tips={[...systemTips, RADIO_TIP].map(({icon, textKey}) => ({icon, text: t(textKey)}))}
      />
    </Screen>
  );
};

export default AlertsScreen;
