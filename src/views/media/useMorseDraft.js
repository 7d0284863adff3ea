import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {convertCodeToText, convertTextToCode, isMorseWithinLimit} from '../../codecs/morse';
import {endLetter} from './morseDraft';

const getErrorText = (t, {code, unsupportedCharacters}) => {
  if (unsupportedCharacters.length > 0) {
    return t('morse.unsupported', {characters: unsupportedCharacters.join(' ')});
  }
  return isMorseWithinLimit(code) ? null : t('morse.tooLong');
};

/** One draft that is either keyed or typed. `typedText` is null while it is keyed. */
export const useMorseDraft = alphabetId => {
  const {t} = useTranslation();
  const [keyedCode, setKeyedCode] = useState('');
  const [typedText, setTypedText] = useState(null);
  const isTyped = typedText !== null;

  const conversion = isTyped
    ? convertTextToCode(typedText, alphabetId)
    : {code: keyedCode, unsupportedCharacters: []};
  const {code} = conversion;

  const toggleInputMethod = () => {
    setKeyedCode(endLetter(code));
    setTypedText(isTyped ? null : convertCodeToText(code, alphabetId));
  };

  const clearDraft = () => {
    setKeyedCode('');
    setTypedText(isTyped ? '' : null);
  };

  return {
    code,
    errorText: getErrorText(t, conversion),
    isTyped,
    typedText,
    setKeyedCode,
    setTypedText,
    toggleInputMethod,
    clearDraft,
  };
};
