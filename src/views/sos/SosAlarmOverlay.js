import {StackActions, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {silenceSos} from '../../redux/sos';
import IncomingSosView from './IncomingSosView';

/** Covers the app while `sos` is alarming. */
const SosAlarmOverlay = ({sos}) => {
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  useBackButton(() => runCommand(silenceSos(sos.localId)));

  // Confirming removes the overlay, and the screen then shows whether the confirmation arrives.
  const openSosScreen = () =>
    navigation.dispatch(StackActions.push(Route.SOS, {localId: sos.localId}));

  return (
    <View role="alertdialog" aria-modal style={StyleSheet.absoluteFill}>
      <IncomingSosView sos={sos} isVisible onConfirmed={openSosScreen} />
    </View>
  );
};

export default SosAlarmOverlay;
