import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {MAX_TEXT_BYTES} from '../../../protocol/limits';

const MIN_SHOWN_BYTES = 120;
const TEXT_PROPS = {variant: 'caption', maxFontSizeMultiplier: 1.3};

const ByteCounter = ({byteCount}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  if (byteCount < MIN_SHOWN_BYTES) {
    return null;
  }
  const isOverLimit = byteCount > MAX_TEXT_BYTES;
  const color = isOverLimit ? colors.danger : colors.textSecondary;
  const label = t('chat.composer.byteCount', {byteCount, maxByteCount: MAX_TEXT_BYTES});
  return (
    <View style={styles.line}>
      <AppText {...TEXT_PROPS} color={color} aria-live="polite" style={styles.explanation}>
        {isOverLimit && t('chat.composer.tooLong')}
      </AppText>
      <AppText {...TEXT_PROPS} color={color} aria-label={label} style={styles.count}>
        {`${byteCount}/${MAX_TEXT_BYTES}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {paddingHorizontal: 4, flexDirection: 'row', alignItems: 'flex-end', gap: 12},
  explanation: {flex: 1},
  count: {fontWeight: '700', fontVariant: ['tabular-nums']},
});

export default ByteCounter;
