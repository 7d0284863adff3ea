import {findNameError, getNameLength} from '../protocol/userText';
import TextField from './TextField';
import {useErrorText} from './useErrorText';

/** A field for a name of limited length. An empty one is an error only once `isSubmitted`. */
const NameField = ({value, maxNameLength, isSubmitted, ...fieldProps}) => {
  const length = getNameLength(value);
  const showsError = isSubmitted || length > maxNameLength;
  const errorText = useErrorText(showsError ? findNameError(value, maxNameLength) : null);
  return (
    <TextField
      value={value}
      counter={`${length}/${maxNameLength}`}
      errorText={errorText}
      autoCorrect={false}
      autoCapitalize="words"
      {...fieldProps}
    />
  );
};

export default NameField;
