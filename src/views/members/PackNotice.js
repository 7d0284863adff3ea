import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import LegacyBadge from '../../components/LegacyBadge';
import {getMembershipProblem} from '../../redux/membership';
import LeavePackButton from './LeavePackButton';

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

const styles = StyleSheet.create({
  card: {marginTop: 16, padding: 16, gap: 12, borderRadius: radius.card},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  title: {flexShrink: 1},
});

export default PackNotice;
