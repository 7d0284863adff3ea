import partition from 'lodash/partition';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Sheet from '../../../components/Sheet';
import {useCommand} from '../../../components/useCommand';
import {listDeliveries} from '../../../redux/threads';
import MeterSegments from '../bubble/MeterSegments';
import RecipientList from './RecipientList';

const DeliverySheet = ({message: {localId, packId, meter}, onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const [deliveries, setDeliveries] = useState([]);

  // Every ack and every departure changes the meter.
  useEffect(() => {
    runCommand(listDeliveries(localId), {onSuccess: setDeliveries});
  }, [localId, meter, runCommand]);

  const [unconfirmed, confirmed] = partition(deliveries, {ackedAt: null});
  const hasRecipients = meter.recipientCount > 0;
  return (
    <Sheet title={t('chat.delivery.title')} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.summary}>
          <AppText variant="title" aria-live="polite">
            {hasRecipients ? t('chat.delivery.summary', meter) : t('chat.delivery.noRecipients')}
          </AppText>
          {hasRecipients && <MeterSegments meter={meter} isWide />}
          <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
            {t(hasRecipients ? 'chat.delivery.note' : 'chat.delivery.noRecipientsNote')}
          </AppText>
        </View>
        <RecipientList
          title={t('chat.delivery.unconfirmed')}
          packId={packId}
          deliveries={unconfirmed}
        />
        <RecipientList
          title={t('chat.delivery.confirmed')}
          packId={packId}
          deliveries={confirmed}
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
}));

export default DeliverySheet;
