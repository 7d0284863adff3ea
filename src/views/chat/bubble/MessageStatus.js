import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {useFormatters} from '../../../components/useFormatters';
import StatusLabel from '../StatusLabel';
import DeliveryMeter from './DeliveryMeter';
import QueuedStatus from './QueuedStatus';

/** The items of a bubble's last line. */
const MessageStatus = ({message}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const color = message.isOwn ? colors.onOutgoingBubble : colors.textSecondary;

  if (message.status === 'queued') {
    return <QueuedStatus message={message} color={color} />;
  }
  if (message.status === 'failed') {
    const cause = t(`chat.status.${message.failureCode}`);
    return <StatusLabel icon="alert-circle" text={cause} color={colors.warning} />;
  }
  const time = formatTime(message.sentAt);
  return (
    <>
      {message.isLate && (
        <StatusLabel icon="history" text={t('chat.status.late')} color={colors.warning} />
      )}
      <AppText variant="small" color={color}>
        {message.content.type === 'morse' ? t('chat.status.morse', {time}) : time}
      </AppText>
      {message.meter && <DeliveryMeter meter={message.meter} />}
    </>
  );
};

export default MessageStatus;
