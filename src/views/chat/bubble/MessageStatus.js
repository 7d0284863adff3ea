import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useServices} from '../../../components/ServicesContext';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {getTimelineTime} from '../grouping';
import StatusLabel, {MAX_LABEL_FONT_SCALE} from '../StatusLabel';
import MeterSegments from './MeterSegments';
import QueuedStatus from './QueuedStatus';

const DeliveryMeter = ({meter}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  if (meter.recipientCount === 0) {
    const text = t('chat.delivery.noRecipients');
    return <StatusLabel icon="account-off-outline" text={text} color={colors.onOutgoingBubble} />;
  }
  return (
    <View role="img" aria-label={t('chat.delivery.summary', meter)} style={styles.meter}>
      {/* A single segment would look like a battery. */}
      {meter.recipientCount === 1 ? (
        <Icon
          name={meter.ackCount === 1 ? 'check-circle' : 'circle-outline'}
          size={14}
          color={colors.secondary}
        />
      ) : (
        <MeterSegments meter={meter} />
      )}
      <AppText
        variant="small"
        color={colors.onOutgoingBubble}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.count}>
        {`${meter.ackCount}/${meter.recipientCount}`}
      </AppText>
    </View>
  );
};

const LateLabel = ({message: {sentAt, isTimeUnknown}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const age = formatAge(useNow() - sentAt);
  const text = t(isTimeUnknown ? 'chat.status.late' : 'chat.status.written', {age});
  return <StatusLabel icon="history" text={text} color={colors.warning} variant="captionBold" />;
};

/** The items of a bubble's last line. */
const MessageStatus = ({message}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatTime, formatTimestamp, isSameDay} = useFormatters();
  const {clock} = useServices();
  const color = message.isOwn ? colors.onOutgoingBubble : colors.textSecondary;

  if (message.status === 'queued') {
    return <QueuedStatus message={message} color={color} />;
  }
  if (message.status === 'failed') {
    const cause = t(`chat.status.${message.failureCode}`);
    return <StatusLabel icon="alert-circle" text={cause} color={colors.warning} />;
  }
  // A late message can stand below the heading of a later day.
  const time = isSameDay(message.sentAt, getTimelineTime(message))
    ? formatTime(message.sentAt)
    : formatTimestamp(message.sentAt, clock.getTime());
  return (
    <>
      {message.isLate && <LateLabel message={message} />}
      <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {message.content.type === 'morse' ? t('chat.status.morse', {time}) : time}
      </AppText>
      {message.meter && <DeliveryMeter meter={message.meter} />}
    </>
  );
};

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', gap: 6},
  count: {fontWeight: '700', fontVariant: ['tabular-nums']},
});

export default MessageStatus;
