import {useTranslation} from 'react-i18next';

import NameField from '../../components/NameField';
import {MAX_CALLSIGN_LENGTH} from '../../protocol/limits';

const CallsignField = fieldProps => {
  const {t} = useTranslation();
  return (
    <NameField
      label={t('packs.callsign')}
      hint={t('packs.callsignHint')}
      maxNameLength={MAX_CALLSIGN_LENGTH}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
};

export default CallsignField;
