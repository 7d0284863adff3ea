import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import RadioButtonIcon from '../../components/RadioButtonIcon';
import {useCommand} from '../../components/useCommand';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {isReachable} from '../../protocol/roster';
import {getLeaveStatus, getMembershipProblem, leavePack} from '../../redux/membership';
import {selectConnectionStatus} from '../../redux/radio';
import {selectOwnSos} from '../../redux/sos';
import {isInContact} from '../../watch/contact';
import {listOtherActiveMembers} from './memberLists';
import MemberSummaryRow from './MemberSummaryRow';

/** Renders nothing while one of `members` is in reach. */
const ReachWarning = ({members}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const now = useNow();
  const isConnected = useSelector(selectConnectionStatus) === 'connected';
  const isInReach = isConnected && members.some(member => isInContact(member, now));
  return isInReach ? null : <AppText color={colors.warning}>{t('leaving.nobodyInReach')}</AppText>;
};

const SuccessorPicker = ({pack, selectedNodeId, onSelect}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  const renderOption = member => {
    const isSelected = member.nodeId === selectedNodeId;
    return (
      <MemberSummaryRow
        key={member.nodeId}
        role="radio"
        aria-checked={isSelected}
        pack={pack}
        member={member}
        badges={null}
        trailing={<RadioButtonIcon isSelected={isSelected} />}
        style={styles.option}
        onPress={() => onSelect(member.nodeId)}
      />
    );
  };

  return (
    <>
      <AppText variant="bodyBold">{t('leaving.successorTitle')}</AppText>
      <ScrollView role="radiogroup" nestedScrollEnabled style={styles.options}>
        {listOtherActiveMembers(pack).filter(isReachable).map(renderOption)}
      </ScrollView>
    </>
  );
};

const LeavePackDialog = ({pack, leaveStatus, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const navigation = useNavigation();
  const [successorNodeId, setSuccessorNodeId] = useState(null);

  const {undeliveredCount} = leaveStatus;
  // Without the keys, this phone cannot sign the operation that names a successor.
  const needsSuccessor = leaveStatus.needsSuccessor && pack.hasKeys;
  const otherMembers = listOtherActiveMembers(pack);
  const canRejoin = !pack.isLegacy && otherMembers.length > 0;
  const isAnnounced = otherMembers.length > 0 && !getMembershipProblem(pack);

  // A refusal means that `leaveStatus` is out of date, so the dialog closes then too.
  const confirmLeaving = () =>
    runCommand(leavePack({packId: pack.id, successorNodeId})).then(onClose);

  const openExport = () => {
    onClose();
    navigation.navigate(Route.EXPORT, {packId: pack.id});
  };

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
      {needsSuccessor && (
        <SuccessorPicker
          pack={pack}
          selectedNodeId={successorNodeId}
          onSelect={setSuccessorNodeId}
        />
      )}
      {isAnnounced && <ReachWarning members={otherMembers} />}
      {undeliveredCount > 0 && (
        <AppText color={colors.warning}>
          {t('leaving.undelivered', {count: undeliveredCount})}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="export-variant"
        label={t('tripExport.title')}
        onPress={openExport}
      />
    </ConfirmDialog>
  );
};

const LeavePackButton = ({pack, variant}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const [leaveStatus, setLeaveStatus] = useState(null);
  const sosLocalId = useSelector(state => selectOwnSos(state)?.localId);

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

const useStyles = createStyleHook(colors => ({
  // Three and a half rows, so that the dialog's buttons stay near and the list looks scrollable.
  options: {maxHeight: 224, borderRadius: radius.button, backgroundColor: colors.background},
  option: {paddingHorizontal: 12},
}));

export default LeavePackButton;
