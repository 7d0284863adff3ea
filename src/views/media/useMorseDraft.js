import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {
  chooseAlphabetId,
  convertCodeToText,
  convertTextToCode,
  isMorseWithinLimit,
} from '../../codecs/morse';
import {endLetter} from './morseDraft';

const getErrorText = (t, {code, unsupportedCharacters}) => {
  if (unsupportedCharacters.length > 0) {
    return t('morse.unsupported', {characters: unsupportedCharacters.join(' ')});
  }
  return isMorseWithinLimit(code) ? null : t('morse.tooLong');
};

/** @type {import('../../database/drafts').MorseDraft} */
export const EMPTY_MORSE_DRAFT = {keyedCode: '', typedText: null, alphabetId: null};

/** Edits the MorseDraft of `useDraft`. Until the user chooses an alphabet, it follows the text. */
export const useMorseDraft = ({value, setValue, flushDraft}) => {
  const {t, i18n} = useTranslation();
  const {keyedCode, typedText} = value;
  const isTyped = typedText !== null;
  const alphabetId = value.alphabetId ?? chooseAlphabetId(typedText ?? '', i18n.language);

  const conversion = isTyped
    ? convertTextToCode(typedText, alphabetId)
    : {code: keyedCode, unsupportedCharacters: []};
  const {code} = conversion;

  // `draft` is null if Morse mode has been closed since the update was scheduled.
  const updateDraft = changes => setValue(draft => draft && {...draft, ...changes});
  const editKeyedCode = useCallback(
    editCode => setValue(draft => draft && {...draft, keyedCode: editCode(draft.keyedCode)}),
    [setValue],
  );

  const toggleInputMethod = () =>
    updateDraft({
      keyedCode: endLetter(code),
      typedText: isTyped ? null : convertCodeToText(code, alphabetId),
      alphabetId: code === '' ? value.alphabetId : alphabetId,
    });

  const clearDraft = () => {
    updateDraft({keyedCode: '', typedText: isTyped ? '' : null});
    flushDraft();
  };

  return {
    code,
    alphabetId,
    errorText: getErrorText(t, conversion),
    isTyped,
    typedText,
    editKeyedCode,
    setTypedText: text => updateDraft({typedText: text}),
    setAlphabetId: id => updateDraft({alphabetId: id}),
    toggleInputMethod,
    clearDraft,
  };
};
