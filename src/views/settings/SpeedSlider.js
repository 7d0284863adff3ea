import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import IconButton from '../../components/IconButton';

const MIN_WORDS_PER_MINUTE = 5;
const MAX_WORDS_PER_MINUTE = 30;

/** A slider between two step buttons, which are easier to use in gloves. */
const SpeedSlider = ({wordsPerMinute, onChange}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        icon="minus"
        label={t('settings.morse.slower')}
        backgroundColor={colors.surfaceVariant}
        disabled={wordsPerMinute <= MIN_WORDS_PER_MINUTE}
        onPress={() => onChange(wordsPerMinute - 1)}
      />
      <Slider
        accessibilityLabel={t('settings.morse.title')}
        minimumValue={MIN_WORDS_PER_MINUTE}
        maximumValue={MAX_WORDS_PER_MINUTE}
        step={1}
        value={wordsPerMinute}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={applyOpacity(colors.text, 0.35)}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onValueChange={onChange}
      />
      <IconButton
        isRepeatable
        icon="plus"
        label={t('settings.morse.faster')}
        backgroundColor={colors.surfaceVariant}
        disabled={wordsPerMinute >= MAX_WORDS_PER_MINUTE}
        onPress={() => onChange(wordsPerMinute + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  slider: {flex: 1, height: TOUCH_TARGET_SIZE},
});

export default SpeedSlider;
