import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import ActionRow from '../../components/ActionRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {showNotice} from '../../redux/app';
import {changeRadioLabel, changeRadioPin} from '../../redux/pairing';
import {SettingField, useSettingField} from './SettingField';

const THUNKS_BY_SETTING_NAME = {label: changeRadioLabel, pin: changeRadioPin};

/** A started change cannot be cancelled, so a notice reports its result even after `onClose`. */
const ChangeSettingDialog = ({settingName, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  const field = useSettingField(settingName, '');

  const handleSuccess = () => {
    dispatch(showNotice({key: `radio.${settingName}.changed`}));
    onClose();
  };

  const saveValue = value =>
    runCommand(THUNKS_BY_SETTING_NAME[settingName](String(value)), {onSuccess: handleSuccess});

  return (
    <ConfirmDialog
      title={t(`radio.${settingName}.action`)}
      message={isPending ? t('radio.changeIsRunning') : t(`radio.${settingName}.message`)}
      confirmLabel={t(`radio.${settingName}.confirm`)}
      cancelLabel={t(isPending ? 'common.close' : 'common.cancel')}
      isPending={isPending}
      onConfirm={() => field.submitValue(saveValue)}
      onCancel={onClose}>
      <SettingField field={field} editable={!isPending} autoFocus />
    </ConfirmDialog>
  );
};

/** An ActionRow that changes the paired radio's `settingName`, 'label' or 'pin'. */
const ChangeSettingRow = ({settingName, ...rowProps}) => {
  const {t} = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <>
      <ActionRow
        label={t(`radio.${settingName}.action`)}
        onPress={() => setDialogOpen(true)}
        {...rowProps}
      />
      {isDialogOpen && (
        <ChangeSettingDialog settingName={settingName} onClose={() => setDialogOpen(false)} />
      )}
    </>
  );
};

export default ChangeSettingRow;
