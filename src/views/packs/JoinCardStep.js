import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import QrCard from '../../components/qr/QrCard';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';
import {useServices} from '../../components/ServicesContext';
import StatusMessage from '../../components/StatusMessage';
import {useCamera} from '../../components/useCamera';
import {useErrorText} from '../../components/useErrorText';
import {useFormatters} from '../../components/useFormatters';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {useNow} from '../../components/useNow';
import {SECOND_MS} from '../../timeUnits';

const THUMBNAIL_SIZE = 56;
// While the card is shown, the camera sees such codes by accident.
const IGNORED_ERROR_CODES = ['CODE_FOREIGN', 'CODE_IS_CARD'];

/** Scans while the card is shown, so that the welcome needs no tap. */
const ScannerThumbnail = ({onCodeScanned}) => {
  const {colors} = useTheme();
  const {QrScannerView} = useServices().nativeViews;
  const {status, reportFailure} = useCamera();
  const isVisible = useIsScreenVisible();
  if (status !== 'ready') {
    return null;
  }
  return (
    <View style={styles.thumbnail}>
      <QrScannerView
        style={StyleSheet.absoluteFill}
        isActive={isVisible}
        onCodeScanned={onCodeScanned}
        onError={reportFailure}
      />
      <Icon name="scan-helper" size={32} color={colors.white} />
    </View>
  );
};

const JoinCardStep = ({
  header,
  card,
  scan,
  isPending,
  onCreateCard,
  onChangeCallsign,
  onScanWelcome,
}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const {callsign, expiresAt, qrText} = card;
  const remainingMs = expiresAt - useNow(SECOND_MS);
  const isExpired = remainingMs <= 0;
  const errorText = useErrorText(
    IGNORED_ERROR_CODES.includes(scan.scanError?.code) ? null : scan.scanError,
  );

  const footer = (
    <>
      {errorText && (
        <AppText aria-live="polite" variant="caption" color={colors.warning} isCentered>
          {errorText}
        </AppText>
      )}
      {isExpired && (
        <Button
          icon="refresh"
          label={t('joining.renewCard')}
          isLoading={isPending}
          onPress={() => onCreateCard({callsign})}
        />
      )}
      <View style={styles.scanRow}>
        <ScannerThumbnail onCodeScanned={scan.scanNewPart} />
        <Button
          label={t('joining.scanWelcome')}
          variant={isExpired ? 'secondary' : 'primary'}
          style={styles.scanButton}
          onPress={onScanWelcome}
        />
      </View>
    </>
  );

  const renderExpiredCard = () => (
    <StepContent stepNumber={1}>
      <StatusMessage
        illustration="joining"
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
  scanRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  scanButton: {flex: 1},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  countdown: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  countdownText: {flexShrink: 1, fontVariant: ['tabular-nums']},
  options: {marginVertical: -12, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  option: {minHeight: TOUCH_TARGET_SIZE, flexShrink: 1},
});

export default JoinCardStep;
