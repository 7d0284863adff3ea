import {useTranslation} from 'react-i18next';

import Section from '../../components/Section';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import DetailRow from './DetailRow';

const MODEL_NAMES = {T1000_E: 'SenseCAP T1000-E', WISMESH_TAG: 'WisMesh Tag'};

const RadioDetails = ({radio, isConnected}) => {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const now = useNow();
  return (
    <Section title={t('radio.details.title')} isPadded>
      <DetailRow
        label={t('radio.details.model')}
        value={MODEL_NAMES[radio.model] ?? t('radio.details.otherModel')}
      />
      <DetailRow label={t('radio.details.firmware')} value={radio.firmwareVersion} />
      {!isConnected && (
        <DetailRow
          label={t('radio.details.lastConnected')}
          value={formatAge(now - radio.lastSeenAt)}
        />
      )}
    </Section>
  );
};

export default RadioDetails;
