import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import LegacyBadge from '../../components/LegacyBadge';
import StatusMessage from '../../components/StatusMessage';
import {Route} from '../../navigation/routes';
import {isActive} from '../../protocol/roster';
import {canManageMembers, getMembershipProblem} from '../../redux/membership';
import {selectActivePack} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import LeavePackButton from './LeavePackButton';
import MemberActions from './MemberActions';
import MemberList from './MemberList';

// With more members, "Add member" is fixed below the list, whose end is off the screen.
const MAX_SHORT_LIST_LENGTH = 7;

/** Explains a problem with this phone's membership, or else the limits of a legacy pack. */
const PackNotice = ({pack}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const problem = getMembershipProblem(pack);
  if (!problem && !pack.isLegacy) {
    return null;
  }

  const {marker, title, message, backgroundColor} = problem
    ? {
        marker: <Icon name="alert-circle-outline" color={colors.warning} />,
        title: t(`packs.problems.${problem}.title`),
        message: t(`packs.problems.${problem}.message`),
        backgroundColor: colors.warningContainer,
      }
    : {
        marker: <LegacyBadge />,
        title: t('members.legacyTitle'),
        message: t('members.legacyHint'),
        backgroundColor: colors.surface,
      };
  return (
    <View style={[styles.card, {backgroundColor}]}>
      <View style={styles.titleLine}>
        {marker}
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {problem && <LeavePackButton pack={pack} variant="translucent" />}
    </View>
  );
};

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

const PackScreen = () => {
  const pack = useSelector(selectActivePack);
  return (
    <View style={styles.screen}>
      <PackHeader />
      {pack && <PackMembers key={pack.id} pack={pack} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  card: {marginTop: 16, padding: 16, gap: 12, borderRadius: radius.card},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  title: {flexShrink: 1},
  listFooter: {paddingTop: 16, paddingBottom: 8, gap: 8},
  fixedFooter: {paddingHorizontal: 16, paddingVertical: 12},
  aloneMessage: {paddingVertical: 56},
});

export default PackScreen;
