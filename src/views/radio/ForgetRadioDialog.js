import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {forgetRadio} from '../../redux/pairing';

const ForgetRadioDialog = ({radioName, onClose}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  return (
    <ConfirmDialog
      icon="link-variant-off"
      title={t('radio.forget.title', {name: radioName})}
      message={t('radio.forget.message')}
      confirmLabel={t('radio.forget.confirm')}
      isDestructive
      isPending={isPending}
      onConfirm={() => runCommand(forgetRadio(), {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
};

export default ForgetRadioDialog;
