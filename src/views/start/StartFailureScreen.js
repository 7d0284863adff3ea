import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import ModalHost from '../../components/ModalHost';
import {useCommand} from '../../components/useCommand';
import {restartApp} from '../../redux/app';
import DeleteAllDataDialog from '../settings/DeleteAllDataDialog';
import FailurePage from './FailurePage';

const StartFailureScreen = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const failureCode = useSelector(state => state.app.failureCode);
  const [isDialogOpen, setDialogOpen] = useState(false);

  const isDeletionFailure = failureCode === 'DELETION_INCOMPLETE';
  return (
    <ModalHost>
      <FailurePage
        icon="database-alert-outline"
        title={t(isDeletionFailure ? 'start.deletionFailureTitle' : 'start.failureTitle')}
        message={t(`errors.${failureCode}`)}>
        <Button label={t('common.tryAgain')} onPress={() => runCommand(restartApp())} />
        <Button
          label={t('settings.deleteAll.action')}
          variant="text"
          onPress={() => setDialogOpen(true)}
        />
      </FailurePage>
      {isDialogOpen && <DeleteAllDataDialog onClose={() => setDialogOpen(false)} />}
    </ModalHost>
  );
};

export default StartFailureScreen;
