import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import {useCommand} from '../../components/useCommand';
import {restartApp} from '../../redux/app';
import FailurePage from './FailurePage';

const CrashScreen = ({onRestarted}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  return (
    <FailurePage
      icon="alert-circle-outline"
      title={t('start.crashTitle')}
      message={t('start.crashMessage')}>
      <Button
        label={t('start.restart')}
        icon="restart"
        isLoading={isPending}
        onPress={() => runCommand(restartApp(), {onSuccess: onRestarted})}
      />
    </FailurePage>
  );
};

export default CrashScreen;
