import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import StatusLabel from '../StatusLabel';
import MeterSegments from './MeterSegments';

const DeliveryMeter = ({meter}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  if (meter.recipientCount === 0) {
    const text = t('chat.delivery.noRecipients');
    return <StatusLabel icon="account-off-outline" text={text} color={colors.onOutgoingBubble} />;
  }
  return (
    <View role="img" aria-label={t('chat.delivery.summary', meter)} style={styles.meter}>
      <MeterSegments meter={meter} />
      <AppText variant="small" color={colors.onOutgoingBubble} style={styles.count}>
        {`${meter.ackCount}/${meter.recipientCount}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', gap: 6},
  count: {fontWeight: '700', fontVariant: ['tabular-nums']},
});

export default DeliveryMeter;
