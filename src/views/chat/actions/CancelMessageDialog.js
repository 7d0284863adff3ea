import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import {useCommand} from '../../../components/useCommand';
import {cancelMessage} from '../../../redux/threads';
import Quote from '../Quote';

/** Closes by itself when the radio starts to send `message`. */
const CancelMessageDialog = ({message, onClose}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();

  useEffect(() => {
    if (!message.canCancel) {
      onClose();
    }
  }, [message.canCancel, onClose]);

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
