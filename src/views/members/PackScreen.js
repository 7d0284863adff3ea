import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import LegacyBadge from '../../components/LegacyBadge';
import StatusMessage from '../../components/StatusMessage';
import TextButton from '../../components/TextButton';
import {useOwnFix} from '../../components/useOwnFix';
import {Route} from '../../navigation/routes';
import {canManageMembers, getMembershipProblem} from '../../redux/membership';
import {selectActivePack} from '../../redux/packs';
import {listOtherMembers} from '../../watch/contact';
import PackHeader from '../home/PackHeader';
import PackSummary from '../watch/PackSummary';
import LeavePackButton from './LeavePackButton';
import MemberList from './MemberList';
import MemberSheet from './MemberSheet';

// The screen's bars, the trip card, the own row and two buttons.
const HEIGHT_AROUND_ALONE_MESSAGE = 590;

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
  const {height} = useWindowDimensions();
  const navigation = useNavigation();
  const [shownNodeId, setShownNodeId] = useState(null);
  const ownFix = useOwnFix(listOtherMembers(pack).some(member => member.fix));

  const canManage = canManageMembers(pack);
  const isAlone = pack.memberCount === 1;
  const addButtonProps = {
    icon: 'account-plus',
    label: t('members.add'),
    onPress: () => navigation.navigate(Route.ADD_MEMBER),
  };

  const header = (
    <>
      {!getMembershipProblem(pack) && <PackSummary pack={pack} ownFix={ownFix} />}
      <PackNotice pack={pack} />
    </>
  );
  const footer = (
    <View style={styles.listFooter}>
      {canManage && isAlone && (
        <View style={{minHeight: height - HEIGHT_AROUND_ALONE_MESSAGE}}>
          <StatusMessage
            illustration="singleTent"
            title={t('members.aloneTitle')}
            message={t('members.aloneMessage')}
          />
        </View>
      )}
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
        ownFix={ownFix}
        header={header}
        footer={footer}
        action={canManage && !isAlone && <TextButton {...addButtonProps} />}
        onOpen={setShownNodeId}
      />
      {canManage && isAlone && <Button {...addButtonProps} style={styles.addButton} />}
      {shownNodeId !== null && (
        <MemberSheet packId={pack.id} nodeId={shownNodeId} onClose={() => setShownNodeId(null)} />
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
  card: {marginTop: 12, padding: 16, gap: 12, borderRadius: radius.card},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  title: {flexShrink: 1},
  listFooter: {paddingTop: 16, paddingBottom: 8, gap: 8},
  addButton: {margin: 16, marginTop: 8},
});

export default PackScreen;
