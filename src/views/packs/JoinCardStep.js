import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import QrCard from '../../components/qr/QrCard';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {SECOND_MS} from '../../timeUnits';

const JoinCardStep = ({header, card, isPending, onCreateCard, onChangeCallsign, onScanWelcome}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const {callsign, expiresAt, qrText} = card;
  const remainingMs = expiresAt - useNow(SECOND_MS);
  const isExpired = remainingMs <= 0;

  const footer = (
    <>
      {isExpired && (
        <Button
          icon="refresh"
          label={t('joining.renewCard')}
          isLoading={isPending}
          onPress={() => onCreateCard({callsign})}
        />
      )}
      <Button
        icon="qrcode-scan"
        label={t('joining.scanWelcome')}
        variant={isExpired ? 'secondary' : 'primary'}
        onPress={onScanWelcome}
      />
    </>
  );

  const renderExpiredCard = () => (
    <StepContent stepNumber={1}>
      <StatusMessage
        icon="timer-off-outline"
        color={colors.warning}
        title={t('joining.expiredTitle')}
        message={t('joining.expiredMessage')}
      />
    </StepContent>
  );

  const renderValidCard = () => (
    <StepContent stepNumber={1} title={t('joining.cardTitle')} message={t('joining.cardMessage')}>
      <QrCard qrTexts={[qrText]} label={t('joining.cardLabel')} caption={callsign} />
      <View style={styles.countdown}>
        <Icon name="timer-outline" size={16} color={colors.textSecondary} />
        <AppText variant="caption" color={colors.textSecondary} style={styles.countdownText}>
          {t('joining.expiresIn', {countdown: formatCountdown(remainingMs)})}
        </AppText>
      </View>
    </StepContent>
  );

  return (
    <Screen header={header} footer={footer}>
      {isExpired ? renderExpiredCard() : renderValidCard()}
      <View style={styles.options}>
        <Button
          label={t('joining.changeCallsign')}
          variant="text"
          style={styles.option}
          onPress={onChangeCallsign}
        />
        <Button
          label={t('joining.makeNewCard')}
          variant="text"
          disabled={isPending}
          style={styles.option}
          onPress={() => onCreateCard({callsign, needsNewKey: true})}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  countdown: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  countdownText: {flexShrink: 1, fontVariant: ['tabular-nums']},
  options: {marginVertical: -12, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  option: {minHeight: TOUCH_TARGET_SIZE, flexShrink: 1},
});

export default JoinCardStep;
