import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ScannerStep from '../../components/qr/ScannerStep';
import SegmentBar from '../../components/qr/SegmentBar';
import {useScanCommand} from '../../components/qr/useScanCommand';
import {scanWelcome} from '../../redux/membership';

// The camera above must keep most of the screen.
const MAX_FONT_SCALE = 1.3;

const WelcomeProgress = ({partCount, partIndices}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const label = t('joining.partProgress', {scannedCount: partIndices.length, count: partCount});
  return (
    <View style={styles.progressContainer}>
      <SegmentBar segmentCount={partCount} filledIndices={partIndices} label={label} />
      <View aria-live="polite">
        <AppText variant="bodyBold" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('joining.keepScanning')}
        </AppText>
      </View>
    </View>
  );
};

/** Collects the parts of a welcome. `progress` is null until one for this phone has been scanned. */
export const useWelcomeScan = ({onPartScanned, onJoined}) => {
  const [partTexts, setPartTexts] = useState([]);
  const [progress, setProgress] = useState(null);

  const {scanCode, scanError} = useScanCommand({
    createCommand: qrText => scanWelcome([...partTexts, qrText]),
    onSuccess: ({packId, partCount, partIndices}, qrText) => {
      // A part of another welcome starts a new collection, which drops the earlier texts.
      setPartTexts([...partTexts, qrText].slice(-partIndices.length));
      setProgress({partCount, partIndices});
      if (packId) {
        onJoined();
      } else {
        onPartScanned();
      }
    },
  });

  const scanNewPart = qrText => {
    if (!partTexts.includes(qrText)) {
      scanCode(qrText);
    }
  };

  return {progress, scanError, scanNewPart};
};

/** `scan` is the result of `useWelcomeScan`. */
const WelcomeScanStep = ({header, scan: {progress, scanError, scanNewPart}}) => {
  const {t} = useTranslation();
  return (
    <ScannerStep
      header={header}
      step={{stepNumber: 2, title: t('joining.scanWelcome'), message: t('joining.scanMessage')}}
      scanError={scanError}
      progress={progress && <WelcomeProgress {...progress} />}
      onCodeScanned={scanNewPart}
    />
  );
};

const styles = StyleSheet.create({
  progressContainer: {gap: 12},
});

export default WelcomeScanStep;
