import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import RoleBadge from '../../components/RoleBadge';
import Touchable from '../../components/Touchable';
import UnreadBadge from '../../components/UnreadBadge';
import {useFormatters} from '../../components/useFormatters';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useMemberSubtitle} from '../../components/useMemberSubtitle';
import {useNow} from '../../components/useNow';
import {formatNames} from '../../locales/watchTexts';
import {getCourse} from '../../maps/geometry/geodesy';
import {getThreadUnreadCount} from '../../redux/packs';
import {findCompanion} from '../../watch/formation';
import {useMemberWarning} from './useMemberWarning';

/** The distance to a member, and the direction with north at the top, as on the map. */
const MemberCourse = ({ownFix, memberFix, isInline}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatAge, formatDirection, formatDistance} = useFormatters();
  const now = useNow();
  const {distanceM, bearingDegrees, isApproximate, isOriginOld, isTargetOld} = getCourse(
    ownFix,
    memberFix,
    now,
  );

  // A course is as old as the older of its two fixes.
  const isStale = isOriginOld || isTargetOld;
  const ageMs = now - Math.min(ownFix.fixedAt, memberFix.fixedAt);
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <View style={styles.course}>
        <AppText
          variant={isApproximate ? 'body' : 'bodyBold'}
          color={isApproximate ? colors.textSecondary : colors.text}
          maxFontSizeMultiplier={1.6}>
          {formatDistance(distanceM)}
        </AppText>
        {bearingDegrees !== null && (
          <View
            accessible
            role="img"
            aria-label={formatDirection(bearingDegrees)}
            style={{transform: [{rotate: `${Math.round(bearingDegrees)}deg`}]}}>
            <Icon
              name={isStale ? 'navigation-outline' : 'navigation'}
              size={18}
              color={colors.textSecondary}
            />
          </View>
        )}
      </View>
      {isStale && (
        <AppText variant="small" color={colors.warning}>
          {memberFix.fixedAt === null ? t('members.unknownPositionAge') : formatAge(ageMs)}
        </AppText>
      )}
    </View>
  );
};

/** Returns the {text, color} of the first that applies: an SOS, a concern, a companion, the last contact. */
const useRowSubtitle = (pack, member, ownFix) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const isOwn = member.nodeId === pack.ownNodeId;
  const lastHeard = useMemberSubtitle(member, isOwn);
  const warning = useMemberWarning(pack, member);
  if (warning) {
    return warning;
  }
  const companionNodeId = isOwn ? null : findCompanion({pack, member, ownFix, now});
  if (companionNodeId === null) {
    return lastHeard;
  }
  const company =
    companionNodeId === pack.ownNodeId
      ? t('members.withYou')
      : t('members.withMember', {callsign: formatNames(t, pack, [companionNodeId])});
  const age = formatters.formatAge(now - member.fix.fixedAt);
  return {text: `${company} · ${age}`, color: colors.textSecondary};
};

/** An active member. The rows of the virtualized list together look like one card. */
const MemberRow = ({pack, member, ownFix, isFirst, isLast, onOpen}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const subtitle = useRowSubtitle(pack, member, ownFix);
  const {nodeId, callsign, role, fix} = member;
  const unreadCount = getThreadUnreadCount(pack, nodeId);
  const course = nodeId !== pack.ownNodeId && ownFix && fix && (
    <MemberCourse ownFix={ownFix} memberFix={fix} isInline={isNarrow} />
  );

  return (
    <View testID="member-row" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        accessibilityHint={t('map.marker.openHint')}
        style={styles.summary}
        onPress={() => onOpen(nodeId)}>
        <View>
          <Avatar packId={pack.id} nodeId={nodeId} />
          {isNarrow && <UnreadBadge count={unreadCount} style={styles.avatarBadge} />}
        </View>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="bodyBold" style={styles.callsign}>
              {callsign}
            </AppText>
            <RoleBadge memberRole={role} />
          </View>
          <AppText variant="caption" color={subtitle.color}>
            {subtitle.text}
          </AppText>
          {isNarrow && course}
        </View>
        {!isNarrow && <UnreadBadge count={unreadCount} />}
        {!isNarrow && course}
      </Touchable>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  summary: {
    minHeight: 62,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  avatarBadge: {position: 'absolute', top: -6, right: -6},
  texts: {flex: 1, paddingLeft: 4},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  callsign: {maxWidth: '100%'},
  stacked: {alignItems: 'flex-end'},
  inline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  course: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));

export default MemberRow;
