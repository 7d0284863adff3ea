import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';
import {useCommand} from '../../components/useCommand';
import {useErrorText} from '../../components/useErrorText';
import {showNotice} from '../../redux/app';
import {changeRadioPin} from '../../redux/pairing';

const ChangePinDialog = ({onChanged, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  const [pinText, setPinText] = useState('');
  const [error, setError] = useState(null);
  const errorText = useErrorText(error);

  const handleChangeText = text => {
    setPinText(text);
    setError(null);
  };

  const handleSuccess = () => {
    dispatch(showNotice({key: 'radio.pin.sent'}));
    onChanged?.();
    onClose();
  };

  const savePin = () => {
    runCommand(changeRadioPin(pinText), {onSuccess: handleSuccess, onError: setError});
  };

  return (
    <ConfirmDialog
      title={t('radio.pin.action')}
      message={t('radio.pin.message')}
      confirmLabel={t('radio.pin.confirm')}
      isPending={isPending}
      onConfirm={savePin}
      onCancel={onClose}>
      {/* Uncontrolled: a portal delivers a new `value` one render late, which moves the cursor. */}
      <TextField
        label={t('radio.pin.label')}
        hint={t('radio.pin.hint')}
        errorText={errorText}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onChangeText={handleChangeText}
      />
    </ConfirmDialog>
  );
};

export default ChangePinDialog;
