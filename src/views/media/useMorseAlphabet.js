import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns [alphabetId, setAlphabetId]. Until one is set, it follows the app's language. */
export const useMorseAlphabet = () => {
  const {i18n} = useTranslation();
  const [alphabetId, setAlphabetId] = useState(null);
  return [alphabetId ?? i18n.language, setAlphabetId];
};
