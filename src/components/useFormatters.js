import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';

import {getFormatters} from '../locales/formatters';
import {MINUTE_MS} from '../timeUnits';
import {useServices} from './ServicesContext';
import {useNow} from './useNow';

const FormattersContext = createContext(null);

/** Reads the phone's time settings again every minute and on each return to the foreground. */
export const FormattersProvider = ({children}) => {
  const {i18n} = useTranslation();
  const {appInfo} = useServices();
  useNow(MINUTE_MS);
  return <FormattersContext value={getFormatters({i18n, appInfo})}>{children}</FormattersContext>;
};

export const useFormatters = () => useContext(FormattersContext);
