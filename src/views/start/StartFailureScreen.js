import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {paperTheme} from '../../assets/theme';
import Button from '../../components/Button';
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
    <PaperProvider theme={paperTheme}>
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
    </PaperProvider>
  );
};

export default StartFailureScreen;
