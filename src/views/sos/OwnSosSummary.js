import {useTranslation} from 'react-i18next';

import SosSummary from './SosSummary';
import {useOwnSosStatus} from './useOwnSosStatus';

const OwnSosSummary = ({sos}) => {
  const {t} = useTranslation();
  const {title: statusTitle} = useOwnSosStatus(sos);
  return <SosSummary title={t('sos.own.title')} detail={statusTitle} />;
};

export default OwnSosSummary;
