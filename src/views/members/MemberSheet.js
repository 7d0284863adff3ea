import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import StatusLine from '../../components/StatusLine';
import Touchable from '../../components/Touchable';
import UnreadBadge from '../../components/UnreadBadge';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useNow} from '../../components/useNow';
import {useOwnFix} from '../../components/useOwnFix';
import {getCourse} from '../../maps/geometry/geodesy';
import {Route, showOnMap} from '../../navigation/routes';
import {isActive} from '../../protocol/roster';
import {canManageMembers, getMembershipProblem} from '../../redux/membership';
import {getThreadUnreadCount, selectMember, selectPack} from '../../redux/packs';
import {selectOpenSosOfSender} from '../../redux/sos';
import {locateMember, observeLocateRequest} from '../../redux/watch';
import {HOUR_MS} from '../../timeUnits';
import {findHelpConcern, listMemberConcerns} from '../../watch/concerns';
import {getLocateState} from '../../watch/requests';
import {IncomingSosBanner} from '../sos/SosBanners';
import ConcernNote, {HelpNote} from '../watch/ConcernNote';
import LocateStatus from '../watch/LocateStatus';
import MemberActions from './MemberActions';
import MemberFacts from './MemberFacts';

// An older request is only in the direct thread.
const MAX_SHOWN_REQUEST_AGE_MS = HOUR_MS;

const MemberHeading = ({packId, member, isOwn, course}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatBearing, formatDistance} = useFormatters();
  const {nodeId, callsign, role, status} = member;
  const roleText = role !== 'none' && t(`roles.${role}`);
  const captions = [
    isOwn && t('common.you'),
    isActive(member) ? roleText : t(`members.formerStatus.${status}`),
  ];
  const captionProps = {
    variant: 'caption',
    color: colors.textSecondary,
    maxFontSizeMultiplier: 1.3,
  };
  return (
    <View style={styles.heading}>
      <Avatar packId={packId} nodeId={nodeId} size={52} />
      <View style={styles.names}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {callsign}
        </AppText>
        <AppText {...captionProps}>{captions.filter(Boolean).join(' · ')}</AppText>
      </View>
      {course && (
        <View style={styles.course}>
          <AppText
            variant="display"
            color={course.isApproximate ? colors.textSecondary : colors.text}
            maxFontSizeMultiplier={1}>
            {formatDistance(course.distanceM)}
          </AppText>
          {course.bearingDegrees !== null && (
            <AppText {...captionProps} maxFontSizeMultiplier={1} style={styles.bearing}>
              {formatBearing(course.bearingDegrees)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const ActionTile = ({icon, label, unreadCount = 0, ...touchableProps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, isNarrow && styles.halfTile]}
      {...touchableProps}>
      <Icon name={icon} color={colors.primaryText} />
      <AppText variant="captionBold" isCentered maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      <UnreadBadge count={unreadCount} style={styles.tileBadge} />
    </Touchable>
  );
};

/** Returns the MessageView of a recent own locate request to the member, or null. */
const useLocateRequest = (packId, nodeId, now) => {
  const dispatch = useDispatch();
  const [request, setRequest] = useState(null);
  useEffect(
    () => dispatch(observeLocateRequest({packId, nodeId}, setRequest)),
    [dispatch, packId, nodeId],
  );
  return request && now - request.storedAt < MAX_SHOWN_REQUEST_AGE_MS ? request : null;
};

const MemberDetails = ({pack, member, onManage, onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const now = useNow();
  const {id: packId} = pack;
  const {nodeId} = member;
  const isOwn = nodeId === pack.ownNodeId;
  const ownFix = useOwnFix(isOwn || member.fix !== null);
  const locateRequest = useLocateRequest(packId, nodeId, now);
  const sos = useSelector(state => selectOpenSosOfSender(state, {packId, senderNodeId: nodeId}));

  const fix = isOwn ? ownFix : member.fix;
  const course = !isOwn && fix && ownFix && getCourse(ownFix, fix, now);
  const helpConcern = findHelpConcern(pack, nodeId);
  const concerns = listMemberConcerns(pack, nodeId);
  const areBothMembers = isActive(member) && getMembershipProblem(pack) === null;
  const isAsking = locateRequest && getLocateState(locateRequest, now) === 'asking';
  const isOnMap = fix && isActive(member);

  // The target may be the screen below this sheet, which then does not lose focus.
  const openScreen = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };
  const openRescueDetails = () =>
    sos
      ? openScreen(Route.SOS, {localId: sos.localId})
      : openScreen(Route.RESCUE_DETAILS, {packId, nodeId});
  const showTrack = () => {
    onClose();
    showOnMap(navigation, {type: 'track', nodeId});
  };
  const renderLink = (icon, label, onPress) => (
    <ActionRow icon={icon} label={label} trailingIcon="chevron-right" onPress={onPress} />
  );

  return (
    <Sheet onClose={onClose}>
      <View style={styles.content}>
        <MemberHeading packId={packId} member={member} isOwn={isOwn} course={course} />
        {!isOwn && fix && !ownFix && <StatusLine text={t('map.marker.noOwnFix')} />}
        {course?.isOriginOld && (
          <StatusLine text={t('map.marker.oldOwnFix', {age: formatAge(now - ownFix.fixedAt)})} />
        )}
        {sos && !isOwn && (
          <View style={styles.sosBanner}>
            <IncomingSosBanner sos={sos} onPress={openRescueDetails} />
          </View>
        )}
        {helpConcern && <HelpNote pack={pack} concern={helpConcern} />}
        {concerns.length > 0 && <ConcernNote pack={pack} concerns={concerns} />}
        {!isOwn && (
          <View style={styles.tiles}>
            <ActionTile
              icon="message-text"
              label={t('members.actions.message')}
              unreadCount={getThreadUnreadCount(pack, nodeId)}
              onPress={() => openScreen(Route.DIRECT_THREAD, {nodeId})}
            />
            <ActionTile
              icon="map-marker-question"
              label={t('members.actions.locate')}
              disabled={!areBothMembers || isAsking}
              onPress={() => runCommand(locateMember({packId, nodeId}))}
            />
            <ActionTile
              icon="compass"
              label={t('map.compass.title')}
              disabled={!isOnMap}
              onPress={() => openScreen(Route.COMPASS, {focus: {type: 'member', nodeId}})}
            />
            <ActionTile
              icon="map"
              label={t('members.actions.track')}
              disabled={!isOnMap}
              onPress={showTrack}
            />
          </View>
        )}
        {locateRequest && (
          <View style={[styles.card, styles.locateCard]}>
            <LocateStatus request={locateRequest}>
              <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
                {formatAge(now - locateRequest.sentAt)}
              </AppText>
            </LocateStatus>
          </View>
        )}
        <MemberFacts packId={packId} member={member} fix={fix} isOwn={isOwn} />
        <View style={styles.card}>
          {renderLink('card-account-phone-outline', t('rescue.title'), openRescueDetails)}
          {isOwn &&
            areBothMembers &&
            renderLink('map-marker-outline', t('positionSharing.label'), () =>
              openScreen(Route.SHARING_CHOICE, {returnsBack: true}),
            )}
          {canManageMembers(pack) &&
            member.canShowWelcome &&
            renderLink('qrcode', t('members.showWelcome'), () =>
              openScreen(Route.WELCOME, {nodeId}),
            )}
          {canManageMembers(pack) &&
            isActive(member) &&
            renderLink('account-cog-outline', t('members.manage'), onManage)}
        </View>
      </View>
    </Sheet>
  );
};

/** The one sheet about a member, for the Pack tab, the map and the chat. */
const MemberSheet = ({packId, nodeId, onClose}) => {
  const pack = useSelector(state => selectPack(state, packId));
  const member = useSelector(state => selectMember(state, packId, nodeId));
  const [isManaging, setManaging] = useState(false);
  const isObsolete = !member || (isManaging && !(canManageMembers(pack) && isActive(member)));

  // Closing, instead of only hiding, keeps the sheet from reopening after a later promotion.
  useEffect(() => {
    if (isObsolete) {
      onClose();
    }
  }, [isObsolete, onClose]);

  if (isObsolete) {
    return null;
  }
  return isManaging ? (
    <MemberActions pack={pack} member={member} onClose={onClose} />
  ) : (
    <MemberDetails
      pack={pack}
      member={member}
      onManage={() => setManaging(true)}
      onClose={onClose}
    />
  );
};

/** A Touchable that opens the sheet of the member `nodeId`. */
export const MemberButton = ({packId, nodeId, ...touchableProps}) => {
  // A list may give this button to another member while the sheet is open.
  const [shownNodeId, setShownNodeId] = useState(null);
  return (
    <>
      <Touchable onPress={() => setShownNodeId(nodeId)} {...touchableProps} />
      {shownNodeId !== null && (
        <MemberSheet packId={packId} nodeId={shownNodeId} onClose={() => setShownNodeId(null)} />
      )}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  content: {paddingHorizontal: 16, gap: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  names: {flex: 1},
  course: {maxWidth: '40%', alignItems: 'flex-end'},
  bearing: {textAlign: 'right'},
  sosBanner: {borderRadius: radius.button, overflow: 'hidden'},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 68,
    paddingVertical: 8,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.surfaceVariant,
  },
  halfTile: {flexBasis: '40%'},
  tileBadge: {position: 'absolute', top: 6, right: 6},
  card: {borderRadius: radius.card, backgroundColor: colors.surfaceVariant},
  locateCard: {padding: 12, borderRadius: radius.button},
}));

export default MemberSheet;
