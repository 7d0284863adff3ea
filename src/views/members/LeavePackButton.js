import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {getLeaveStatus} from '../../redux/membership';
import {selectOwnSosLocalId} from '../../redux/sos';
import LeavePackDialog from './LeavePackDialog';

const LeavePackButton = ({pack, variant}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const [leaveStatus, setLeaveStatus] = useState(null);
  const sosLocalId = useSelector(state => selectOwnSosLocalId(state, pack.id));

  const openDialog = () => runCommand(getLeaveStatus(pack.id), {onSuccess: setLeaveStatus});
  const closeDialog = () => setLeaveStatus(null);
  const showSos = () => {
    closeDialog();
    navigation.navigate(Route.SOS, {localId: sosLocalId});
  };

  // Without the keys an SOS cannot be ended, so it does not prevent leaving.
  const renderDialog = () =>
    leaveStatus.hasOpenSos && pack.hasKeys ? (
      <ConfirmDialog
        icon="alarm-light-outline"
        title={t('leaving.sosTitle')}
        message={t('errors.SOS_STILL_ACTIVE')}
        confirmLabel={t('leaving.showSos')}
        onConfirm={showSos}
        onCancel={closeDialog}
      />
    ) : (
      <LeavePackDialog pack={pack} leaveStatus={leaveStatus} onClose={closeDialog} />
    );

  return (
    <>
      <Button label={t('leaving.leave')} variant={variant} onPress={openDialog} />
      {leaveStatus && renderDialog()}
    </>
  );
};

export default LeavePackButton;
