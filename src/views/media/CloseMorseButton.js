import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import {useBackButton} from '../../components/useBackButton';

/** Leaves Morse mode, as Android's back button also does. With `hasDraft` it asks first. */
const CloseMorseButton = ({hasDraft, onClose}) => {
  const {t} = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const requestClose = () => (hasDraft ? setDialogOpen(true) : onClose());
  useBackButton(requestClose);
  return (
    <>
      <IconButton icon="close" label={t('morse.close')} onPress={requestClose} />
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          title={t('morse.discardTitle')}
          confirmLabel={t('morse.discard')}
          cancelLabel={t('morse.keep')}
          onConfirm={onClose}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
};

export default CloseMorseButton;
