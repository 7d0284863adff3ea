import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import {useCommand} from '../../components/useCommand';
import {dialEmergencyNumber} from '../../redux/sos';

const EmergencyCallButton = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  return (
    <Button
      label={t('sos.call')}
      icon="phone"
      variant="translucent"
      onPress={() => runCommand(dialEmergencyNumber())}
    />
  );
};

export default EmergencyCallButton;
