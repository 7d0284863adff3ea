import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../AppError';

/** Returns the sentence that explains `error` to the user, or null for no error. */
export const useErrorText = error => {
  const {t} = useTranslation();
  return error ? t(`errors.${getErrorCode(error)}`, error.details) : null;
};
