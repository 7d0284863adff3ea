import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {useCommand} from '../../../components/useCommand';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {usePermission} from '../../../components/usePermission';
import {selectReadOnlyReason} from '../../../redux/threads';
import {answerMessage, reportPosition} from '../../../redux/watch';
import {getLocateState} from '../../../watch/requests';
import LocateStatus from '../../watch/LocateStatus';
import ReportedFixButton from './ReportedFixButton';
import RequestCard, {RequestButtons, RequestInset} from './RequestCard';

/** Says what this phone has answered, and lets its owner answer until a current fix has been sent. */
const ReceivedRequest = ({message}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const {runWithPermission, permissionDialog} = usePermission('location');
  const {localId, packId, senderNodeId, content} = message;
  const {callsign} = useMemberLabel(packId, senderNodeId);
  const isReadOnly = useSelector(state => selectReadOnlyReason(state, message) !== null);
  const state = getLocateState(message);
  const outcome = state === 'noFix' && content.fix ? 'lastKnown' : state;

  const sendButton = {
    label: t('locate.send'),
    isLoading: isPending,
    onPress: () => runWithPermission(() => runCommand(reportPosition(localId))),
  };
  const declineButton = {
    label: t('common.notNow'),
    variant: 'translucent',
    disabled: isPending,
    onPress: () => runCommand(answerMessage({localId, answer: 'declined'})),
  };

  return (
    <>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`locate.outcomes.${outcome}`, {callsign})}
      </AppText>
      {state !== 'answered' && !isReadOnly && (
        <RequestButtons
          buttons={state === 'waiting' ? [sendButton, declineButton] : [sendButton]}
        />
      )}
      {permissionDialog}
    </>
  );
};

const LocateContent = ({message}) => {
  const {t} = useTranslation();
  return (
    <RequestCard
      icon="map-marker-question"
      title={t(message.isOwn ? 'content.locate' : 'locate.question')}>
      {message.isOwn ? (
        <>
          <RequestInset>
            <LocateStatus request={message} />
          </RequestInset>
          {message.content.fix && (
            <ReportedFixButton nodeId={message.threadId} fix={message.content.fix} />
          )}
        </>
      ) : (
        <ReceivedRequest message={message} />
      )}
    </RequestCard>
  );
};

export default LocateContent;
