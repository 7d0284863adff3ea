import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import {openAppSettings} from '../../redux/permissions';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Screen from '../Screen';
import {useServices} from '../ServicesContext';
import StatusMessage from '../StatusMessage';
import {useAnnouncement} from '../useAnnouncement';
import {useCamera} from '../useCamera';
import {useCommand} from '../useCommand';
import {useErrorText} from '../useErrorText';
import {useFormatters} from '../useFormatters';
import {useIsScreenVisible} from '../useIsScreenVisible';
import {useScreenAwake} from '../useScreenAwake';
import StepContent from './StepContent';

const TOP_LEFT_PATH = 'M1 18V9a8 8 0 0 1 8-8h9';
const ROTATIONS_DEGREES = [0, 90, 180, 270];

const CornerMarkers = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {ROTATIONS_DEGREES.map(degrees => (
          <Path
            key={degrees}
            d={TOP_LEFT_PATH}
            transform={`rotate(${degrees} 50 50)`}
            fill="none"
            stroke={colors.white}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
};

const ScanErrorBanner = ({error}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const errorText = useErrorText(error);
  useAnnouncement(errorText);

  // A wrong clock on either phone makes a new card look expired, which the two times reveal.
  const formatExpiry = ({expiresAt, now}) =>
    t('admission.expiredTimes', {
      expiryTime: formatTimestamp(expiresAt, now),
      ownTime: formatTimestamp(now, now),
    });

  const formatAdvice = {
    CARD_EXPIRED: formatExpiry,
    CALLSIGN_TAKEN: () => t('admission.callsignAdvice'),
  }[error.code];

  return (
    <View style={styles.bannerContainer}>
      <Banner
        icon="alert-circle-outline"
        title={errorText}
        message={formatAdvice?.(error.details)}
      />
    </View>
  );
};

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
  useScreenAwake();

  const cameraProblems = {
    denied: {
      title: t('permissions.camera.title'),
      message: t('permissions.camera.reason'),
      action: {label: t('common.openSettings'), onPress: () => runCommand(openAppSettings())},
    },
    failed: {
      title: t('scanner.failedTitle'),
      message: t('scanner.failedMessage'),
      action: {label: t('common.tryAgain'), onPress: restartCamera},
    },
  };
  if (status in cameraProblems) {
    const {title: problemTitle, message: problemMessage, action} = cameraProblems[status];
    return (
      <Screen header={header} footer={<Button {...action} />}>
        <StatusMessage
          illustration="joining"
          icon="camera-off"
          color={colors.warning}
          title={problemTitle}
          message={problemMessage}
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
  frame: {width: '72%', maxWidth: 320, aspectRatio: 1, pointerEvents: 'none'},
  bannerContainer: {
    paddingVertical: 4,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.warningContainer,
  },
}));

export default ScannerStep;
