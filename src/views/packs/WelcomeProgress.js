import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import SegmentBar from '../../components/qr/SegmentBar';

// The camera above must keep most of the screen.
const MAX_FONT_SCALE = 1.3;

const WelcomeProgress = ({partCount, partIndices}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const label = t('joining.partProgress', {scannedCount: partIndices.length, count: partCount});
  return (
    <View style={styles.container}>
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

const styles = StyleSheet.create({
  container: {gap: 12},
});

export default WelcomeProgress;
