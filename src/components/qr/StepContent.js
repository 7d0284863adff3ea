import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../AppText';
import {useIsTallLayout} from '../useIsTallLayout';
import SegmentBar from './SegmentBar';

const STEP_COUNT = 2;

/** `children` with the progress and instructions of a step: 1 is the card and 2 the welcome. */
const StepContent = ({stepNumber, title, message, onInstructionsLayout, children}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  // Otherwise instructions above a code would push it off the screen.
  const isTall = useIsTallLayout();

  const instructions = title && (
    <View style={styles.instructions} onLayout={onInstructionsLayout}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.6}>
        {message}
      </AppText>
    </View>
  );
  return (
    <>
      <View style={styles.progress}>
        <SegmentBar
          segmentCount={STEP_COUNT}
          filledIndices={range(stepNumber)}
          label={t('joining.step', {number: stepNumber, total: STEP_COUNT})}
        />
      </View>
      {isTall && instructions}
      {children}
      {!isTall && instructions}
    </>
  );
};

const styles = StyleSheet.create({
  progress: {marginTop: -12},
  instructions: {gap: 4, paddingBottom: 4},
});

export default StepContent;
