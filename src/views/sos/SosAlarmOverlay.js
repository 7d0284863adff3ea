import {StackActions, useNavigation} from '@react-navigation/native';
import union from 'lodash/union';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBoundary from '../../components/ErrorBoundary';
import Header from '../../components/Header';
import ModalHost from '../../components/ModalHost';
import {useServices} from '../../components/ServicesContext';
import StatusMessage from '../../components/StatusMessage';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {
  confirmSos,
  selectAlarmingSos,
  selectAlarms,
  selectOwnSos,
  silenceSos,
} from '../../redux/sos';
import IncomingSosView from './IncomingSosView';
import SosButton from './SosButton';
import SosPage, {SosAction} from './SosPage';
import {useOwnSosStatus} from './sosTexts';

/** An alarm that replaces another ignores presses this long, since they were meant for the other. */
export const ALARM_LOCK_MS = 2000;

const selectAlarmIds = state => selectAlarms(state).map(sos => sos.localId);

/** Returns the `index` of the alarm `localId` among all since the overlay opened, and their `count`. */
const useAlarmSequence = localId => {
  const alarmIds = useSelector(selectAlarmIds, shallowEqual);
  const [seenIds, setSeenIds] = useState(alarmIds);
  const allIds = union(seenIds, alarmIds);
  if (allIds.length > seenIds.length) {
    setSeenIds(allIds);
  }
  return {index: allIds.indexOf(localId), count: allIds.length};
};

const useIsLocked = localId => {
  const {clock} = useServices();
  const [unlockedId, setUnlockedId] = useState(localId);
  useEffect(() => {
    const timerId = clock.setTimeout(() => setUnlockedId(localId), ALARM_LOCK_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, localId]);
  return unlockedId !== localId;
};

/** The overlay covers the screen of an own SOS, so its header reports that one. */
const OwnSosLine = ({sos}) => {
  const {t} = useTranslation();
  const {title} = useOwnSosStatus(sos);
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.3}>
      {`${t('sos.own.title')} · ${title}`}
    </AppText>
  );
};

/** Replaces an alarm whose details fail to render. */
const PlainAlarm = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const sos = useSelector(selectAlarmingSos);
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  return (
    <SosPage
      header={<Header hasBackButton={false} />}
      actions={
        <SosAction
          label={t('sos.incoming.silence')}
          onPress={() => runCommand(silenceSos(sos.localId))}
        />
      }
      mainButton={
        <Button
          variant="light"
          label={t('sos.incoming.confirm')}
          onPress={() => runCommand(confirmSos(sos.localId))}
        />
      }>
      <StatusMessage
        icon="alarm-light"
        color={colors.sosText}
        title={t('sos.incoming.title', {callsign})}
      />
    </SosPage>
  );
};

/** Covers the app while any SOS is alarming. `sos` is the first of them. */
const SosAlarmOverlay = ({sos}) => {
  const {localId} = sos;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  const ownSos = useSelector(selectOwnSos);
  const {index, count} = useAlarmSequence(localId);
  const isLocked = useIsLocked(localId);

  useAnnouncement(t('sos.incoming.title', {callsign}));
  useBackButton(() => !isLocked && runCommand(silenceSos(localId)));

  // Confirming removes the overlay, and the screen then shows whether the confirmation arrives.
  const openSosScreen = () => navigation.dispatch(StackActions.push(Route.SOS, {localId}));

  const header = (
    <Header hasBackButton={false} hasSosButton={false} action={!ownSos && <SosButton isOutlined />}>
      {count > 1 && (
        <AppText variant="heading">
          {t('sos.incoming.sequence', {number: index + 1, total: count})}
        </AppText>
      )}
      {ownSos && <OwnSosLine sos={ownSos} />}
    </Header>
  );
  return (
    <View role="alertdialog" style={StyleSheet.absoluteFill}>
      <ModalHost>
        <ErrorBoundary key={localId} Fallback={PlainAlarm}>
          <IncomingSosView
            sos={sos}
            header={header}
            isLocked={isLocked}
            onConfirmed={openSosScreen}
          />
        </ErrorBoundary>
      </ModalHost>
    </View>
  );
};

export default SosAlarmOverlay;
