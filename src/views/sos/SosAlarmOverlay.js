import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../components/useAnnouncement';
import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {silenceSos} from '../../redux/sos';
import IncomingSosView from './IncomingSosView';

/** Covers the app while `sos` is alarming. */
const SosAlarmOverlay = ({sos}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  useAnnouncement(t('sos.incoming.title', {callsign}));
  useBackButton(() => runCommand(silenceSos(sos.localId)));

  // Confirming removes the overlay, and the screen then shows whether the confirmation arrives.
  const openSosScreen = () =>
    navigation.dispatch(StackActions.push(Route.SOS, {localId: sos.localId}));

  return (
    <View role="alertdialog" style={StyleSheet.absoluteFill}>
      <IncomingSosView sos={sos} onConfirmed={openSosScreen} />
    </View>
  );
};

export default SosAlarmOverlay;
