import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useMemberLabel} from '../../components/useMemberLabel';

/** The status of the sosEnd message: 'received', 'queued', 'sent' or, with no attempt, 'unneeded'. */
const selectEndStatus = (state, sos) => {
  if (!sos.isOwn) {
    return 'received';
  }
  const isEndOfSos = ({message}) =>
    message.content.type === 'sosEnd' && message.quote?.localId === sos.localId;
  if (state.outbox.entries.some(isEndOfSos)) {
    return 'queued';
  }
  return sos.attemptCount === 0 ? 'unneeded' : 'sent';
};

/** Describes an SOS that has ended. Returns {title, detail, explanation, isEndQueued}. */
export const useEndedSosStatus = sos => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  const endStatus = useSelector(state => selectEndStatus(state, sos));
  const isCancelled = sos.isOwn && sos.confirmerNodeIds.length === 0;
  return {
    title: t(isCancelled ? 'sos.status.cancelled' : 'sos.status.ended'),
    detail: t(`sos.endStatus.${endStatus}.title`, {callsign}),
    explanation: t(`sos.endStatus.${endStatus}.message`),
    isEndQueued: endStatus === 'queued',
  };
};
