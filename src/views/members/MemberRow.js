import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import RoleBadge from '../../components/RoleBadge';
import Touchable from '../../components/Touchable';
import UnreadBadge from '../../components/UnreadBadge';
import {useFormatters} from '../../components/useFormatters';
import {useMemberSubtitle} from '../../components/useMemberSubtitle';
import {useNow} from '../../components/useNow';
import {getCourse} from '../../maps/geometry/geodesy';

// In a narrower window, or with larger text, the course moves below the callsign.
const MIN_WIDE_LAYOUT_WIDTH = 350;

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

/** An active member. The rows of the virtualized list together look like one card. */
const MemberRow = ({
  packId,
  member,
  isOwn,
  unreadCount,
  ownFix,
  isFirst,
  isLast,
  onOpen,
  onManage,
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {nodeId, callsign, role, fix} = member;
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const subtitle = useMemberSubtitle(member, isOwn);

  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const course = !isOwn && ownFix && fix && (
    <MemberCourse ownFix={ownFix} memberFix={fix} isInline={!isWide} />
  );
  const summaryStyle = [styles.summary, !onManage && styles.summaryAtEdge];
  const summary = (
    <>
      <View>
        <Avatar packId={packId} nodeId={nodeId} />
        {!isWide && <UnreadBadge count={unreadCount} style={styles.avatarBadge} />}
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
        {!isWide && course}
      </View>
      {isWide && <UnreadBadge count={unreadCount} />}
      {isWide && course}
    </>
  );

  return (
    <View testID="member-row" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isOwn ? (
        <View style={summaryStyle}>{summary}</View>
      ) : (
        <Touchable
          accessibilityHint={t('members.openThreadHint')}
          style={summaryStyle}
          onPress={() => onOpen(nodeId)}>
          {summary}
        </Touchable>
      )}
      {onManage && (
        <IconButton
          icon="dots-vertical"
          label={t('members.manage', {callsign})}
          color={colors.textSecondary}
          onPress={() => onManage(nodeId)}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  summary: {
    flex: 1,
    minHeight: 64,
    paddingLeft: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  summaryAtEdge: {paddingRight: 16},
  avatarBadge: {position: 'absolute', top: -6, right: -6},
  texts: {flex: 1, paddingLeft: 4},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  callsign: {maxWidth: '100%'},
  stacked: {alignItems: 'flex-end'},
  inline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  course: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));

export default memo(MemberRow);
