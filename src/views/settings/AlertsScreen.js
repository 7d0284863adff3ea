import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import ProblemCard from '../../components/ProblemCard';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatusMessage from '../../components/StatusMessage';
import TipList from '../../components/TipList';
import {useCommand} from '../../components/useCommand';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {
  ALARM_TEST_DELAY_MS,
  selectAlarmTestStatus,
  startAlarmTest,
  stopAlarmTest,
} from '../../redux/alarmTest';
import {selectPacksWithoutKeys} from '../../redux/membership';
import {
  openAlertSettings,
  openAppSettings,
  requestPermission,
  selectAlertLevel,
  selectAlertSettings,
  selectLocationAccess,
  watchAlertSettings,
} from '../../redux/permissions';
import {watchLocationEnabled} from '../../redux/positions';
import {selectIsRadioConnected} from '../../redux/radio';
import {SECOND_MS} from '../../timeUnits';
import ConnectionProblem from '../radio/ConnectionProblem';

const getIconsByLevel = colors => ({
  on: {icon: 'bell-check-outline', color: colors.success},
  limited: {icon: 'bell-alert-outline', color: colors.warning},
  notReceiving: {icon: 'bell-alert-outline', color: colors.warning},
  off: {icon: 'bell-off-outline', color: colors.warning},
});

// Settings shows the radio beside the alert level, so only this screen merges the two.
const selectOverallLevel = state => {
  const level = selectAlertLevel(state);
  return level === 'on' && !selectIsRadioConnected(state) ? 'notReceiving' : level;
};

/** Like `selectLocationAccess`, or 'switchedOff' while the phone's location switch is off. */
const useLocationAccess = isVisible => {
  const dispatch = useDispatch();
  const access = useSelector(selectLocationAccess);
  const [isEnabled, setEnabled] = useState(true);
  useEffect(
    () => (isVisible ? dispatch(watchLocationEnabled(setEnabled)) : undefined),
    [dispatch, isVisible],
  );
  return isEnabled ? access : 'switchedOff';
};

const SettingProblem = ({problem, onFix}) => {
  const {t} = useTranslation();
  return (
    <ProblemCard
      title={t(`settings.alerts.problems.${problem}.title`)}
      message={t(`settings.alerts.problems.${problem}.message`)}
      fix={{label: t(`settings.alerts.problems.${problem}.fix`), onPress: onFix}}
    />
  );
};

const AlertProblem = ({problem}) => {
  const {runCommand} = useCommand();
  const canRequest = useSelector(state => state.permissions.statuses.notifications === 'denied');

  const openSettings = () => runCommand(openAlertSettings(problem));
  // The iOS settings list an app's notifications only after its first request.
  const requestNotifications = () =>
    runCommand(requestPermission('notifications'), {
      onSuccess: status => status === 'blocked' && openSettings(),
    });

  const needsRequest = problem === 'notificationsDenied' && canRequest;
  return (
    <SettingProblem problem={problem} onFix={needsRequest ? requestNotifications : openSettings} />
  );
};

const LocationProblem = ({locationAccess}) => {
  const {runCommand} = useCommand();

  const openSettings = () => runCommand(openAppSettings());
  const requestLocation = () =>
    runCommand(requestPermission('location'), {
      onSuccess: status => status === 'blocked' && openSettings(),
    });

  if (locationAccess === 'switchedOff') {
    return <AlertProblem problem="locationSwitchedOff" />;
  }
  if (locationAccess === 'off') {
    return <SettingProblem problem="locationOff" onFix={requestLocation} />;
  }
  // On iOS, a request grants precision only until the app is next suspended.
  return (
    locationAccess === 'approximate' && (
      <SettingProblem problem="locationApproximate" onFix={openSettings} />
    )
  );
};

const KeyProblems = () => {
  const {t} = useTranslation();
  const packs = useSelector(selectPacksWithoutKeys, shallowEqual);
  return (
    packs.length > 0 && (
      <ProblemCard
        title={t('notifications.notListeningForPack', {
          pack: packs.map(({name}) => name).join(', '),
        })}
        message={t('errors.PACK_KEYS_MISSING')}
      />
    )
  );
};

const SettingRow = ({name, icon, value, isProblem, onPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <ActionRow
      icon={icon}
      label={t(`settings.alerts.rows.${name}`)}
      value={value}
      valueColor={isProblem ? colors.warning : colors.success}
      trailingIcon="open-in-new"
      onPress={onPress}
    />
  );
};

const PhoneSettings = ({locationAccess}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const {problems, alarmVolumePct} = useSelector(selectAlertSettings);
  const areNotificationsOff = problems.includes('notificationsDenied');
  const isAlarmBlocked = problems.includes('doNotDisturb');
  const getValueText = value => t(`settings.alerts.values.${value}`);

  return (
    <Section title={t('settings.alerts.phoneTitle')}>
      <SettingRow
        name="notifications"
        icon="message-badge-outline"
        value={getValueText(areNotificationsOff ? 'off' : 'allowed')}
        isProblem={areNotificationsOff}
        onPress={() => runCommand(openAlertSettings('notificationsDenied'))}
      />
      {alarmVolumePct !== null && (
        <>
          <SettingRow
            name="alarmVolume"
            icon={alarmVolumePct === 0 ? 'volume-off' : 'volume-high'}
            value={t('units.percent', {value: alarmVolumePct})}
            isProblem={alarmVolumePct === 0 || problems.includes('alarmQuiet')}
            onPress={() => runCommand(openAlertSettings('alarmMuted'))}
          />
          <SettingRow
            name="doNotDisturb"
            icon="minus-circle-outline"
            value={getValueText(isAlarmBlocked ? 'blocksAlarm' : 'allowsAlarm')}
            isProblem={isAlarmBlocked}
            onPress={() => runCommand(openAlertSettings('doNotDisturb'))}
          />
        </>
      )}
      <SettingRow
        name="location"
        icon="crosshairs-gps"
        value={getValueText(locationAccess)}
        isProblem={locationAccess !== 'precise'}
        onPress={() => runCommand(openAppSettings())}
      />
    </Section>
  );
};

const Tips = () => {
  const {t} = useTranslation();
  const {alarmVolumePct, hasCriticalAlerts} = useSelector(selectAlertSettings);
  const radioTip = {icon: 'radio-handheld', text: t('settings.alerts.radioTip')};
  // iOS reports no volume, so the screen can only say which one applies.
  const volumeTip = {
    icon: 'volume-high',
    text: t(hasCriticalAlerts ? 'settings.alerts.criticalTip' : 'settings.alerts.mutedTip'),
  };
  const tips = alarmVolumePct === null ? [volumeTip, radioTip] : [radioTip];
  return <TipList title={t('settings.alerts.tipsTitle')} tips={tips} />;
};

const AlarmTest = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runCommand} = useCommand();
  const status = useSelector(selectAlarmTestStatus);
  const hasProblems = useSelector(
    state => selectAlertLevel(state) !== 'on' || selectLocationAccess(state) !== 'precise',
  );

  if (status === 'idle') {
    return (
      <Button
        label={t('settings.alerts.test.start')}
        icon="bell-ring-outline"
        variant={hasProblems ? 'secondary' : 'primary'}
        onPress={() => runCommand(startAlarmTest())}
      />
    );
  }
  return (
    <>
      <AppText color={colors.warning} isCentered aria-live="polite" maxFontSizeMultiplier={1.3}>
        {t(`settings.alerts.test.${status}`, {seconds: ALARM_TEST_DELAY_MS / SECOND_MS})}
      </AppText>
      <Button
        label={t('settings.alerts.test.stop')}
        icon="stop"
        variant="light"
        onPress={() => dispatch(stopAlarmTest())}
      />
    </>
  );
};

const AlertsScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const {problems} = useSelector(selectAlertSettings);
  const level = useSelector(selectOverallLevel);
  const locationAccess = useLocationAccess(isVisible);

  useEffect(() => (isVisible ? dispatch(watchAlertSettings()) : undefined), [dispatch, isVisible]);

  return (
    <Screen header={<Header title={t('settings.alerts.title')} />} footer={<AlarmTest />}>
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
      <KeyProblems />
      <LocationProblem locationAccess={locationAccess} />
      <ConnectionProblem />
      <PhoneSettings locationAccess={locationAccess} />
      <Tips />
    </Screen>
  );
};

export default AlertsScreen;
