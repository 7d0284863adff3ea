import {useState} from 'react';

import {findNameError, getNameLength} from '../protocol/userText';
import TextField from './TextField';
import {useErrorText} from './useErrorText';

/**
 * A field for a name of limited length. An empty one is an error only once `isSubmitted`.
 * `value` must follow `onChangeText`.
 */
const NameField = ({value, maxNameLength, isSubmitted, ...fieldProps}) => {
  // The input is uncontrolled: a portal delivers `value` one render late, which moves the cursor.
  const [initialValue] = useState(value);
  const length = getNameLength(value);
  const showsError = isSubmitted || length > maxNameLength;
  const errorText = useErrorText(showsError ? findNameError(value, maxNameLength) : null);
  return (
    <TextField
      defaultValue={initialValue}
      counter={`${length}/${maxNameLength}`}
      errorText={errorText}
      autoCorrect={false}
      autoCapitalize="words"
      {...fieldProps}
    />
  );
};

export default NameField;
