import partition from 'lodash/partition';
import {useDeferredValue, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import {useCommand} from '../../../components/useCommand';
import {useFormatters} from '../../../components/useFormatters';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {useLastHeard} from '../../../components/useMemberSubtitle';
import {useNow} from '../../../components/useNow';
import {listDeliveries} from '../../../redux/threads';
import MeterSegments from '../bubble/MeterSegments';
import RepairWaitLabel from '../bubble/RepairWaitLabel';

// Enough to fill the sheet. The other rows of a large pack follow in a deferred render.
const INITIAL_ROW_COUNT = 12;

const RecipientRow = ({packId, nodeId, deliveredAt}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDay, formatTime, isSameDay} = useFormatters();
  const now = useNow();
  const {callsign} = useMemberLabel(packId, nodeId);
  const lastHeard = useLastHeard(packId, nodeId);
  const isDelivered = deliveredAt !== null;

  const formatDeliveryTime = () =>
    t(isSameDay(deliveredAt, now) ? 'chat.delivery.deliveredAt' : 'chat.delivery.deliveredOn', {
      day: formatDay(deliveredAt, now),
      time: formatTime(deliveredAt),
    });

  return (
    <ListRow
      accessible
      leading={<Avatar packId={packId} nodeId={nodeId} />}
      title={callsign}
      subtitle={isDelivered ? formatDeliveryTime() : lastHeard.text}
      subtitleColor={isDelivered ? colors.textSecondary : lastHeard.color}
      trailing={
        isDelivered ? (
          <Icon name="check-circle" color={colors.success} />
        ) : (
          <Icon name="clock-outline" color={colors.textSecondary} />
        )
      }
      style={styles.recipient}
    />
  );
};

const RecipientList = ({title, packId, deliveries}) => {
  const {colors} = useTheme();
  const rowCount = Math.max(INITIAL_ROW_COUNT, useDeferredValue(deliveries.length));
  if (deliveries.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title}>
      <AppText role="heading" variant="captionBold" color={colors.textSecondary}>
        {title}
      </AppText>
      {deliveries.slice(0, rowCount).map(delivery => (
        <RecipientRow key={delivery.nodeId} packId={packId} {...delivery} />
      ))}
    </View>
  );
};

const Note = ({text}) => {
  const {colors} = useTheme();
  return (
    <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
};

const DeliverySheet = ({message, onClose}) => {
  const {localId, packId, meter} = message;
  const styles = useStyles();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const [deliveries, setDeliveries] = useState([]);

  // Every receipt and every departure changes the meter.
  useEffect(() => {
    runCommand(listDeliveries(localId), {onSuccess: setDeliveries});
  }, [localId, meter, runCommand]);

  const [awaited, delivered] = partition(deliveries, {deliveredAt: null});
  const hasRecipients = meter.recipientCount > 0;
  return (
    <Sheet title={t('chat.delivery.title')} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.summary}>
          <AppText variant="title" aria-live="polite">
            {hasRecipients ? t('chat.delivery.summary', meter) : t('chat.delivery.noRecipients')}
          </AppText>
          {hasRecipients && <MeterSegments meter={meter} isWide />}
          <RepairWaitLabel message={message} variant="caption" />
          <Note
            text={t(hasRecipients ? 'chat.delivery.meaning' : 'chat.delivery.noRecipientsNote')}
          />
        </View>
        <RecipientList title={t('chat.delivery.awaited')} packId={packId} deliveries={awaited} />
        {awaited.length > 0 && <Note text={t('chat.delivery.note')} />}
        <RecipientList
          title={t('chat.delivery.delivered')}
          packId={packId}
          deliveries={delivered}
        />
      </View>
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  content: {paddingHorizontal: 16, gap: 16},
  summary: {
    padding: 16,
    gap: 12,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  recipient: {minHeight: 56, paddingHorizontal: 0, paddingVertical: 6},
}));

export default DeliverySheet;
