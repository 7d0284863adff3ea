import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import {useCommand} from '../../../components/useCommand';
import {cancelMessage} from '../../../redux/threads';
import Quote from '../Quote';

const CancelMessageDialog = ({message, onClose}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  return (
    <ConfirmDialog
      title={t('chat.cancelDialog.title')}
      message={t('chat.cancelDialog.message')}
      confirmLabel={t('chat.actions.cancel')}
      cancelLabel={t('chat.cancelDialog.keep')}
      isDestructive
      isPending={isPending}
      onConfirm={() => runCommand(cancelMessage(message.localId)).then(onClose)}
      onCancel={onClose}>
      <Quote message={message} />
    </ConfirmDialog>
  );
};

export default CancelMessageDialog;
