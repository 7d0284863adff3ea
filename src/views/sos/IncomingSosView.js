import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {useOwnFix} from '../../components/useOwnFix';
import {selectMember, selectPack} from '../../redux/packs';
import ConfirmerRow from './ConfirmerRow';
import CoordinatesRow from './CoordinatesRow';
import DistanceRow from './DistanceRow';
import IncomingSosActions from './IncomingSosActions';
import SosLayout from './SosLayout';
import SosRow from './SosRow';

const getConfirmationIcons = colors => ({
  none: {icon: 'account-clock'},
  queued: {icon: 'clock-outline', iconColor: colors.warning},
  sent: {icon: 'check'},
  delivered: {icon: 'check-all', iconColor: colors.success},
});

/** Another member's SOS that has not ended. */
const IncomingSosView = ({sos, header, onConfirmed}) => {
  const {colors} = useTheme();
  const {packId, senderNodeId} = sos;
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const now = useNow();
  const {callsign} = useMemberLabel(packId, senderNodeId);
  const packName = useSelector(state => selectPack(state, packId)?.name);
  const ownNodeId = useSelector(state => selectPack(state, packId)?.ownNodeId);
  const lastSharedFix = useSelector(state => selectMember(state, packId, senderNodeId)?.fix);
  const senderFix = sos.fix ?? lastSharedFix ?? null;
  const hasPosition = senderFix !== null;
  const ownFix = useOwnFix(hasPosition);

  const confirmationStatus = sos.ownConfirmationStatus ?? 'none';
  const otherConfirmerNodeIds = sos.confirmerNodeIds.filter(nodeId => nodeId !== ownNodeId);
  // Large text leaves room for one row: the distance at first, and then the confirmation's status.
  const hasConfirmed = sos.ownConfirmationStatus !== null;
  const confirmationRow = (
    <SosRow
      {...getConfirmationIcons(colors)[confirmationStatus]}
      title={t(`sos.confirmation.${confirmationStatus}.title`)}
      subtitle={t(`sos.confirmation.${confirmationStatus}.message`, {callsign})}
    />
  );
  return (
    <SosLayout
      header={header}
      tone="alert"
      title={t('sos.incoming.title', {callsign})}
      subtitle={t('sos.incoming.origin', {pack: packName, age: formatAge(now - sos.startedAt)})}
      footer={<IncomingSosActions sos={sos} hasPosition={hasPosition} onConfirmed={onConfirmed} />}>
      {hasConfirmed && confirmationRow}
      {!sos.fix && (
        <SosRow
          icon="map-marker-off"
          iconColor={colors.warning}
          title={t('sos.position.missing')}
          subtitle={t('sos.position.askSender', {callsign})}
        />
      )}
      {hasPosition && (
        <>
          <DistanceRow ownFix={ownFix} targetFix={senderFix} />
          <CoordinatesRow
            fix={senderFix}
            subtitleKey={sos.fix ? 'sos.position.sender' : 'sos.position.lastShared'}
          />
        </>
      )}
      {!hasConfirmed && confirmationRow}
      {otherConfirmerNodeIds.map(nodeId => (
        <ConfirmerRow key={nodeId} packId={packId} nodeId={nodeId} />
      ))}
    </SosLayout>
  );
};

export default IncomingSosView;
