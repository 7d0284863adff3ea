import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {deleteAllData} from '../../redux/app';
import {readKnownRadios} from '../../redux/pairing';
import {selectOwnSos} from '../../redux/sos';
import {BuzzerKeyWarning} from '../radio/BuzzerSection';
import {SavedPinReminder} from '../radio/SavedPinList';

/** Reads the radios from storage, because the store has none after a failed start. */
const StoredPinReminder = () => {
  const {runCommand} = useCommand();
  const [knownRadios, setKnownRadios] = useState({});
  useEffect(() => {
    runCommand(readKnownRadios(), {onSuccess: setKnownRadios});
  }, [runCommand]);
  return <SavedPinReminder radios={Object.values(knownRadios)} />;
};

const DeleteAllDataDialog = ({onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const hasOwnSos = useSelector(state => selectOwnSos(state) !== null);
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isDestructive
      isPending={isPending}
      onConfirm={() => runCommand(deleteAllData())}
      onCancel={onClose}>
      {hasOwnSos && <AppText color={colors.warning}>{t('common.deletingKeepsSos')}</AppText>}
      <BuzzerKeyWarning />
      <StoredPinReminder />
    </ConfirmDialog>
  );
};

export default DeleteAllDataDialog;
