import {useTranslation} from 'react-i18next';

import {summarizeContent} from '../../locales/contentSummary';

/** Returns one line for `content`, or null if `content` is null. */
export const useContentSummary = content => {
  const {t, i18n} = useTranslation();
  return content && summarizeContent({t, language: i18n.language}, content);
};
