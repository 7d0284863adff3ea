import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {confirmSos, silenceSos} from '../../redux/sos';
import EmergencyCallButton from './EmergencyCallButton';
import {useOpenPackTab} from './useOpenPackTab';

/** `hasPosition` is also true if only an earlier position of the sender is known. */
const IncomingSosActions = ({sos, hasPosition, onConfirmed}) => {
  const {t} = useTranslation();
  const confirmation = useCommand();
  const silencing = useCommand();
  const openPackTab = useOpenPackTab(sos.packId);
  const hasConfirmed = sos.ownConfirmationStatus !== null;

  const silenceAlarm = () => silencing.runCommand(silenceSos(sos.localId));

  const showOnMap = async () => {
    const focus = {type: 'member', nodeId: sos.senderNodeId};
    await openPackTab(Route.MAP_TAB, {focus});
    // The overlay would cover the map for as long as the alarm sounds.
    if (sos.isAlarming) {
      silenceAlarm();
    }
  };

  return (
    <>
      {hasConfirmed && <EmergencyCallButton />}
      {hasPosition && (
        <Button
          label={t('sos.incoming.showOnMap')}
          icon="map-outline"
          variant={hasConfirmed ? 'light' : 'translucent'}
          onPress={showOnMap}
        />
      )}
      {!hasConfirmed && (
        <Button
          label={t('sos.incoming.confirm')}
          icon="check-bold"
          variant="light"
          isLoading={confirmation.isPending}
          onPress={() => confirmation.runCommand(confirmSos(sos.localId), {onSuccess: onConfirmed})}
        />
      )}
      {sos.isAlarming && (
        <Button
          label={t('sos.incoming.silence')}
          variant="text"
          isLoading={silencing.isPending}
          onPress={silenceAlarm}
        />
      )}
    </>
  );
};

export default IncomingSosActions;
