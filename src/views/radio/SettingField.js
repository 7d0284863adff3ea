import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import TextField from '../../components/TextField';
import {useErrorText} from '../../components/useErrorText';
import {parseLabel} from '../../radio/rules/label';
import {parsePin} from '../../radio/rules/pin';

const SETTINGS = {
  label: {parseText: parseLabel, inputProps: {autoCapitalize: 'characters'}},
  pin: {parseText: parsePin, inputProps: {inputMode: 'numeric'}},
};

/**
 * The state of a SettingField for `settingName`, 'label' or 'pin'. `submitValue(onValid)` passes the
 * parsed value to `onValid`, or focuses the field and shows why its text is invalid.
 */
export const useSettingField = (settingName, initialText) => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const inputRef = useRef(null);

  const changeText = newText => {
    setText(newText);
    setError(null);
  };

  const submitValue = onValid => {
    const result = attempt(SETTINGS[settingName].parseText, text);
    if (isError(result)) {
      setError(result);
      inputRef.current.focus();
    } else {
      onValid(result);
    }
  };

  return {settingName, initialText, error, inputRef, changeText, submitValue};
};

export const SettingField = ({
  field: {settingName, initialText, error, inputRef, changeText},
  ...inputProps
}) => {
  const {t} = useTranslation();
  const errorText = useErrorText(error);
  // Uncontrolled: a dialog's portal delivers a new `value` one render late, which moves the cursor.
  return (
    <TextField
      ref={inputRef}
      label={t(`radio.${settingName}.title`)}
      hint={t(`radio.${settingName}.hint`)}
      errorText={errorText}
      defaultValue={initialText}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={changeText}
      {...SETTINGS[settingName].inputProps}
      {...inputProps}
    />
  );
};
