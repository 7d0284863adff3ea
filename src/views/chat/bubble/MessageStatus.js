import {useTranslation} from 'react-i18next';

import {palette} from '../../../assets/palette';
import AppText from '../../../components/AppText';
import {useFormatters} from '../../../components/useFormatters';
import StatusLabel from '../StatusLabel';
import DeliveryMeter from './DeliveryMeter';
import QueuedStatus from './QueuedStatus';

/** The items of a bubble's last line. */
const MessageStatus = ({message}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const color = message.isOwn ? palette.onOutgoingBubble : palette.textSecondary;

  if (message.status === 'queued') {
    return <QueuedStatus message={message} color={color} />;
  }
  if (message.status === 'failed') {
    const cause = t(`chat.status.${message.failureCode}`);
    return <StatusLabel icon="alert-circle" text={cause} color={palette.warning} />;
  }
  const time = formatTime(message.sentAt);
  return (
    <>
      {message.isLate && (
        <StatusLabel icon="history" text={t('chat.status.late')} color={palette.warning} />
      )}
      <AppText variant="small" color={color}>
        {message.content.type === 'morse' ? t('chat.status.morse', {time}) : time}
      </AppText>
      {message.meter && <DeliveryMeter meter={message.meter} />}
    </>
  );
};

export default MessageStatus;
