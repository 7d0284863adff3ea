import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../AppText';
import {useIsTallLayout} from '../useIsTallLayout';
import SegmentBar from './SegmentBar';

const STEP_COUNT = 2;

/**
 * `children` with the progress and instructions of a step: 1 is the card and 2 the welcome. In a low
 * window only a small title precedes them, because more would push a code off the screen.
 */
const StepContent = ({stepNumber, title, message, onInstructionsLayout, children}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const isTall = useIsTallLayout();

  const messageText = (
    <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.6}>
      {message}
    </AppText>
  );
  if (!isTall) {
    return (
      <>
        {title && (
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={1.4}
            style={styles.compactTitle}>
            {title}
          </AppText>
        )}
        {children}
        {message && <View onLayout={onInstructionsLayout}>{messageText}</View>}
      </>
    );
  }
  return (
    <>
      <View style={styles.progress}>
        <SegmentBar
          segmentCount={STEP_COUNT}
          filledIndices={range(stepNumber)}
          label={t('joining.step', {number: stepNumber, total: STEP_COUNT})}
        />
      </View>
      {title && (
        <View style={styles.instructions} onLayout={onInstructionsLayout}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {messageText}
        </View>
      )}
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  progress: {marginTop: -12},
  instructions: {gap: 4, paddingBottom: 4},
  compactTitle: {marginTop: -12, marginBottom: -8},
});

export default StepContent;
