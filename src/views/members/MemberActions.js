import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import Sheet from '../../components/Sheet';
import {useCommand} from '../../components/useCommand';
import {isCommander, isOnlyReachableCommander} from '../../protocol/roster';
import {changeMember} from '../../redux/membership';
import MemberSummaryRow from './MemberSummaryRow';

const CHANGES = {
  promote: {type: 'promote', icon: 'star-outline'},
  demote: {type: 'demote', icon: 'star-off-outline'},
  demoteSelf: {type: 'demote', icon: 'star-off-outline'},
  markLeft: {type: 'markLeft', icon: 'account-remove-outline', isDestructive: true},
};

const listChangeNames = (pack, member) => {
  if (member.nodeId === pack.ownNodeId) {
    return ['demoteSelf'];
  }
  return [isCommander(member) ? 'demote' : 'promote', 'markLeft'];
};

/** A commander's sheet of actions on `member`, or the confirmation dialog of the chosen one. */
const MemberActions = ({pack, member, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [changeName, setChangeName] = useState(null);
  const {nodeId, callsign} = member;

  if (changeName) {
    const {type, icon, isDestructive} = CHANGES[changeName];
    const applyChange = () =>
      runCommand(changeMember({packId: pack.id, nodeId, type}), {onSuccess: onClose});
    return (
      <ConfirmDialog
        icon={icon}
        title={t(`members.changes.${changeName}.title`, {callsign})}
        message={t(`members.changes.${changeName}.message`, {callsign})}
        confirmLabel={t(`members.changes.${changeName}.confirm`)}
        isDestructive={isDestructive}
        isPending={isPending}
        onConfirm={applyChange}
        onCancel={onClose}
      />
    );
  }

  const isOnlyCommander =
    nodeId === pack.ownNodeId && isOnlyReachableCommander(pack.members, member);
  return (
    <Sheet onClose={onClose}>
      <MemberSummaryRow pack={pack} member={member} />
      {listChangeNames(pack, member).map(name => (
        <ActionRow
          key={name}
          icon={CHANGES[name].icon}
          label={t(`members.changes.${name}.action`)}
          disabled={isOnlyCommander}
          onPress={() => setChangeName(name)}
        />
      ))}
      {isOnlyCommander && (
        <AppText variant="caption" color={colors.textSecondary} style={styles.reason}>
          {t('errors.LAST_COMMANDER')}
        </AppText>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reason: {paddingLeft: 52, paddingRight: 16},
});

export default MemberActions;
