import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import {openAppSettings} from '../../redux/permissions';
import AppText from '../AppText';
import Button from '../Button';
import Screen from '../Screen';
import {useServices} from '../ServicesContext';
import StatusMessage from '../StatusMessage';
import {useCamera} from '../useCamera';
import {useCommand} from '../useCommand';
import {useIsScreenVisible} from '../useIsScreenVisible';
import CornerMarkers from './CornerMarkers';
import ScanErrorBanner from './ScanErrorBanner';
import StepContent from './StepContent';

/**
 * A screen that scans QR codes, and shows `scanError` or `progress` below the running camera.
 * `step` is {stepNumber, title, message}.
 */
const ScannerStep = ({header, step, scanError, progress, onCodeScanned}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {QrScannerView} = useServices().nativeViews;
  const {runCommand} = useCommand();
  const {status, reportFailure, restartCamera} = useCamera();
  const isVisible = useIsScreenVisible();

  if (status === 'denied') {
    const openSettings = () => runCommand(openAppSettings());
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.openSettings')} onPress={openSettings} />}>
        <StatusMessage
          icon="camera-off"
          title={t('permissions.camera.title')}
          message={t('permissions.camera.reason')}
        />
      </Screen>
    );
  }

  if (status === 'failed') {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.tryAgain')} onPress={restartCamera} />}>
        <StatusMessage
          icon="camera-off"
          color={colors.warning}
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
        />
      </Screen>
    );
  }

  const hint = (
    <AppText variant="caption" color={colors.textSecondary} isCentered maxFontSizeMultiplier={1.4}>
      {t('scanner.hint')}
    </AppText>
  );
  const footer = (
    <View style={styles.feedback}>
      {scanError ? <ScanErrorBanner error={scanError} /> : (progress ?? hint)}
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepContent {...step}>
        <View style={styles.viewfinder}>
          {status === 'ready' && (
            <QrScannerView
              style={StyleSheet.absoluteFill}
              isActive={isVisible}
              onCodeScanned={onCodeScanned}
              onError={reportFailure}
            />
          )}
          <View style={styles.topSpace} />
          <CornerMarkers />
          <View style={styles.bottomSpace} />
        </View>
      </StepContent>
    </Screen>
  );
};

const useStyles = createStyleHook(colors => ({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  topSpace: {flex: 1, minHeight: 24, pointerEvents: 'none'},
  // Free for any controls of the scanner view.
  bottomSpace: {flex: 1, minHeight: 120, pointerEvents: 'none'},
  feedback: {minHeight: 64, justifyContent: 'center'},
}));

export default ScannerStep;
