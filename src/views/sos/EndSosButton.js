import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {endSos} from '../../redux/sos';

const EndSosButton = ({sos}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const action = sos.state === 'confirmed' ? 'end' : 'cancel';
  const label = t(`sos.ending.${action}Label`);
  return (
    <>
      <Button label={label} variant="light" onPress={() => setDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          icon="alarm-light-off"
          title={t(`sos.ending.${action}Title`)}
          message={t('sos.ending.message')}
          confirmLabel={label}
          cancelLabel={t('sos.ending.keep')}
          isPending={isPending}
          onConfirm={() => runCommand(endSos(sos.packId))}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
};

export default EndSosButton;
