import {StyleSheet, TextInput} from 'react-native';

import {palette} from '../assets/palette';

const AppTextInput = ({style, ...inputProps}) => (
  <TextInput
    keyboardAppearance="dark"
    placeholderTextColor={palette.textSecondary}
    selectionColor={palette.primary}
    style={[styles.input, style]}
    {...inputProps}
  />
);

const styles = StyleSheet.create({
  input: {color: palette.text},
});

export default AppTextInput;
