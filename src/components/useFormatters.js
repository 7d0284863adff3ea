import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';

import {createFormatters} from '../locales/formatters';

// Creating Intl formats is slow on Hermes, so all components share one set per language.
const getFormatters = memoize((language, i18n) =>
  createFormatters({t: i18n.getFixedT(language), language}),
);

export const useFormatters = () => {
  const {i18n} = useTranslation();
  return getFormatters(i18n.language, i18n);
};
