import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import StatusMessage from '../../components/StatusMessage';
import {Route} from '../../navigation/routes';
import {isActive} from '../../protocol/roster';
import {canManageMembers, getMembershipProblem} from '../../redux/membership';
import LeavePackButton from './LeavePackButton';
import MemberActions from './MemberActions';
import MemberList from './MemberList';
import PackNotice from './PackNotice';

// With more members, "Add member" is fixed below the list, whose end is off the screen.
const MAX_SHORT_LIST_LENGTH = 7;

const PackMembers = ({pack}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [managedNodeId, setManagedNodeId] = useState(null);

  const canManage = canManageMembers(pack);
  const managedMember = pack.members.find(member => member.nodeId === managedNodeId);
  const isListShort = pack.memberCount <= MAX_SHORT_LIST_LENGTH;

  const addButton = (
    <Button
      icon="account-plus"
      label={t('members.add')}
      onPress={() => navigation.navigate(Route.ADD_MEMBER)}
    />
  );
  const footer = (
    <View style={styles.listFooter}>
      {canManage && pack.memberCount === 1 && (
        <View style={styles.aloneMessage}>
          <StatusMessage
            icon="qrcode-scan"
            title={t('members.aloneTitle')}
            message={t('members.aloneMessage')}
          />
        </View>
      )}
      {canManage && isListShort && addButton}
      {pack.isLegacy && (
        <Button
          icon="plus"
          label={t('packs.create')}
          variant="secondary"
          onPress={() => navigation.navigate(Route.CREATE_PACK)}
        />
      )}
      {!getMembershipProblem(pack) && <LeavePackButton pack={pack} variant="text" />}
    </View>
  );

  return (
    <>
      <MemberList
        pack={pack}
        header={<PackNotice pack={pack} />}
        footer={footer}
        onManage={canManage ? setManagedNodeId : null}
      />
      {canManage && !isListShort && <View style={styles.fixedFooter}>{addButton}</View>}
      {canManage && isActive(managedMember) && (
        <MemberActions pack={pack} member={managedMember} onClose={() => setManagedNodeId(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  listFooter: {paddingTop: 16, paddingBottom: 8, gap: 8},
  fixedFooter: {paddingHorizontal: 16, paddingVertical: 12},
  aloneMessage: {paddingVertical: 56},
});

export default PackMembers;
