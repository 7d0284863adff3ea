import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {palette} from '../../assets/palette';
import AppText from '../../components/AppText';
import SegmentBar from './SegmentBar';

const STEP_COUNT = 2;

/** Progress and instructions of the QR exchange. Step 1 is the card and step 2 the welcome. */
const StepHeading = ({stepNumber, title, message}) => {
  const {t} = useTranslation();
  return (
    <>
      <SegmentBar
        segmentCount={STEP_COUNT}
        filledIndices={range(stepNumber)}
        label={t('joining.step', {number: stepNumber, total: STEP_COUNT})}
      />
      {title && (
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color={palette.textSecondary} maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  texts: {gap: 4},
});

export default StepHeading;
