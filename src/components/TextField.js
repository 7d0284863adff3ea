import {useState} from 'react';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';

/** A labelled input. `errorText` replaces `hint`, and `counter` stands beside the label. */
const TextField = ({label, hint, errorText, counter, ...inputProps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const noteColor = errorText ? colors.warning : colors.textSecondary;
  const note = errorText ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="captionBold" color={colors.textSecondary} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color={noteColor}>
          {counter}
        </AppText>
      </View>
      <AppTextInput
        aria-label={label}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, isFocused && styles.focused, errorText && styles.invalid]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...inputProps}
      />
      {note && (
        <AppText variant="caption" color={noteColor} aria-live="polite" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  field: {gap: 8},
  labelLine: {flexDirection: 'row', paddingHorizontal: 4, gap: 8},
  label: {flex: 1},
  input: {
    minHeight: 56,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
    fontSize: 18,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.warning},
  note: {paddingHorizontal: 4},
}));

export default TextField;
