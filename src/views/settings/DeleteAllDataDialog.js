import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {deleteAllData} from '../../redux/app';

const DeleteAllDataDialog = ({onClose}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isDestructive
      isPending={isPending}
      onConfirm={() => runCommand(deleteAllData())}
      onCancel={onClose}
    />
  );
};

export default DeleteAllDataDialog;
