import {TextInput} from 'react-native';

import {createStyleHook, useTheme} from '../assets/theme';

const AppTextInput = ({style, ...inputProps}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const useStyles = createStyleHook(colors => ({
  input: {color: colors.text},
}));

export default AppTextInput;
