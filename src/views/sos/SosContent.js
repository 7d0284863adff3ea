import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Touchable from '../../components/Touchable';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import EndedSosSummary from './EndedSosSummary';
import OwnSosSummary from './OwnSosSummary';
import SosSummary from './SosSummary';
import {selectOpenSos} from './useSos';

/** The content of an SOS bubble. While the SOS is in the store, it opens the SOS screen. */
const SosContent = ({message, onLongPress}) => {
  const {sos} = message.content;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  const canOpen = useSelector(state => selectOpenSos(state, sos.localId) !== null);

  if (sos.state === 'cancelled') {
    return <EndedSosSummary sos={sos} />;
  }
  const summary = sos.isOwn ? (
    <OwnSosSummary sos={sos} />
  ) : (
    <SosSummary
      title={t('sos.incoming.title', {callsign})}
      detail={t(`sos.confirmation.${sos.ownConfirmationStatus ?? 'none'}.title`)}
    />
  );
  if (!canOpen) {
    return summary;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate(Route.SOS, {localId: sos.localId})}
      onLongPress={onLongPress}>
      {summary}
    </Touchable>
  );
};

export default SosContent;
