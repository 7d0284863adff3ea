import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {leavePack} from '../../redux/membership';
import {listOtherActiveMembers} from './memberLists';
import SuccessorPicker from './SuccessorPicker';

const LeavePackDialog = ({pack, leaveStatus, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [successorNodeId, setSuccessorNodeId] = useState(null);

  const {unconfirmedCount} = leaveStatus;
  // Without the keys, this phone cannot sign the operation that names a successor.
  const needsSuccessor = leaveStatus.needsSuccessor && pack.hasKeys;
  const canRejoin = !pack.isLegacy && listOtherActiveMembers(pack).length > 0;

  // A refusal means that `leaveStatus` is out of date, so the dialog closes then too.
  const confirmLeaving = () =>
    runCommand(leavePack({packId: pack.id, successorNodeId})).then(onClose);

  return (
    <ConfirmDialog
      icon={needsSuccessor ? null : 'logout'}
      title={t('leaving.title', {pack: pack.name})}
      message={t(canRejoin ? 'leaving.message' : 'leaving.finalMessage')}
      confirmLabel={t('leaving.leave')}
      isDestructive
      isPending={isPending}
      isConfirmDisabled={needsSuccessor && successorNodeId === null}
      onConfirm={confirmLeaving}
      onCancel={onClose}>
      {unconfirmedCount > 0 && (
        <AppText color={colors.warning}>
          {t('leaving.unconfirmed', {count: unconfirmedCount})}
        </AppText>
      )}
      {needsSuccessor && (
        <SuccessorPicker
          pack={pack}
          selectedNodeId={successorNodeId}
          onSelect={setSuccessorNodeId}
        />
      )}
    </ConfirmDialog>
  );
};

export default LeavePackDialog;
