import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Touchable from '../../components/Touchable';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {selectOpenSos} from '../../redux/sos';
import EndedSosSummary from './EndedSosSummary';
import OwnSosSummary from './OwnSosSummary';
import SosSummary from './SosSummary';

/** The content of an SOS bubble. While the SOS is in the store, it opens the SOS screen. */
const SosContent = ({message, onLongPress}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // An ack of the own confirmation updates the SOS in the store, but not this message.
  const storedSos = useSelector(state => selectOpenSos(state, message.localId));
  const sos = storedSos ?? message.content.sos;
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);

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
  if (!storedSos) {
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
