import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import some from 'lodash/some';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import {useServices} from '../../../components/ServicesContext';
import {useCommand} from '../../../components/useCommand';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {useOwnFix} from '../../../components/useOwnFix';
import {isFixCurrent} from '../../../maps/geometry/fixes';
import {getCourse} from '../../../maps/geometry/geodesy';
import {showOnMap} from '../../../navigation/routes';
import {isUrgentSticker} from '../../../protocol/stickers';
import {selectMember} from '../../../redux/packs';
import {selectReadOnlyReason, sendMessage} from '../../../redux/threads';
import {HELP_REQUEST_LIFETIME_MS} from '../../../watch/requests';
import {getStickerIcons} from '../stickerIcons';
import {useContentSummary} from '../useContentSummary';
import ReportedFixButton from './ReportedFixButton';
import {CARD_WIDTH} from './RequestCard';

const NO_BREAK_SPACE = '\u00a0';
const COMING_TO_YOU = {type: 'sticker', sticker: 'comingToYou'};
// With larger text and icons, a help request would be taller than a small phone's timeline.
const MAX_FONT_SCALE_WITH_ICONS = 1.5;

/** The distance, direction and height from this phone to `fix`, and the age of a stale one. */
const SenderCourse = ({fix}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge, formatDistance, formatHeightDifference, formatTowards} = useFormatters();
  const ownFix = useOwnFix();
  const now = useNow();
  if (!isFixCurrent(ownFix, now) || fix.fixedAt === null) {
    return null;
  }
  const {distanceM, bearingDegrees, heightDifferenceM, isTargetOld} = getCourse(ownFix, fix, now);
  const distance = formatDistance(distanceM);
  const facts = [
    bearingDegrees === null ? distance : `${distance} ${formatTowards(bearingDegrees)}`,
    heightDifferenceM !== null &&
      formatHeightDifference(heightDifferenceM).replaceAll(' ', NO_BREAK_SPACE),
  ];
  const textProps = {variant: 'caption', color: colors.warning, maxFontSizeMultiplier: 1.3};
  return (
    <>
      <AppText {...textProps}>{compact(facts).join(' · ')}</AppText>
      {isTargetOld && (
        <AppText {...textProps}>
          {t('chat.positionAge', {age: formatAge(now - fix.fixedAt)})}
        </AppText>
      )}
    </>
  );
};

const StickerTile = ({content}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {icon, color} = getStickerIcons(colors)[content.sticker];
  return isUrgentSticker(content) ? (
    <View style={styles.urgentTile}>
      <Icon name={icon} size={28} color={colors.onWarning} />
    </View>
  ) : (
    <IconTile icon={icon} color={color} size={40} />
  );
};

const Sticker = ({content, hasTile = true, children}) => {
  const styles = useStyles();
  const label = useContentSummary(content);
  return (
    <View style={styles.sticker}>
      {hasTile && <StickerTile content={content} />}
      <View style={styles.texts}>
        <AppText variant={isUrgentSticker(content) ? 'title' : 'heading'}>{label}</AppText>
        {children}
      </View>
    </View>
  );
};

const selectIsAnswered = (state, localId) =>
  some(state.messages.byId, {isOwn: true, content: COMING_TO_YOU, quote: {localId}});

/** Another member's "Need help", with the way to them and the answer. */
const HelpRequest = ({message, onLongPress}) => {
  const {packId, threadId, localId, senderNodeId: nodeId} = message;
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const hasIcons = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICONS;
  const fix = useSelector(state => selectMember(state, packId, nodeId)?.fix);
  const canAnswer = useSelector(
    state => !selectReadOnlyReason(state, message) && !selectIsAnswered(state, localId),
  );

  const sendAnswer = () =>
    runCommand(sendMessage({packId, threadId, content: COMING_TO_YOU, replyToLocalId: localId}));
  const showSender = () => showOnMap(navigation, {type: 'member', nodeId});

  return (
    <View style={styles.card}>
      <Sticker content={message.content} hasTile={hasIcons}>
        {fix && <SenderCourse fix={fix} />}
      </Sticker>
      <View style={styles.actions}>
        {canAnswer && (
          <Button
            variant="warning"
            icon={hasIcons ? 'run-fast' : undefined}
            label={t('stickers.comingToYou')}
            isLoading={isPending}
            style={styles.wideButton}
            onPress={sendAnswer}
            onLongPress={onLongPress}
          />
        )}
        {fix && canAnswer && (
          <IconButton
            icon="map-outline"
            label={t('map.showOnMap')}
            backgroundColor={colors.surface}
            style={styles.mapButton}
            onPress={showSender}
          />
        )}
        {fix && !canAnswer && (
          <Button
            variant="translucent"
            icon="map-outline"
            label={t('map.showOnMap')}
            style={styles.wideButton}
            onPress={showSender}
          />
        )}
      </View>
    </View>
  );
};

/** A sticker with the position at which it was sent. */
const LocatedSticker = ({message: {content, senderNodeId, isOwn}}) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Sticker content={content}>{!isOwn && <SenderCourse fix={content.fix} />}</Sticker>
      <ReportedFixButton nodeId={senderNodeId} fix={content.fix} />
    </View>
  );
};

const StickerContent = ({message, onLongPress}) => {
  const {clock} = useServices();
  const {content, isOwn, storedAt} = message;
  const isRecent = clock.getTime() - storedAt < HELP_REQUEST_LIFETIME_MS;
  if (content.sticker === 'needHelp' && !isOwn && isRecent) {
    return <HelpRequest message={message} onLongPress={onLongPress} />;
  }
  return content.fix ? <LocatedSticker message={message} /> : <Sticker content={content} />;
};

const useStyles = createStyleHook(colors => ({
  sticker: {marginTop: 2, flexDirection: 'row', alignItems: 'center', gap: 10},
  card: {width: CARD_WIDTH, maxWidth: '100%', marginBottom: 4, gap: 10},
  urgentTile: {padding: 10, borderRadius: radius.button, backgroundColor: colors.warning},
  texts: {flexShrink: 1},
  actions: {flexDirection: 'row', gap: 8},
  wideButton: {flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 8},
  mapButton: {borderRadius: radius.button},
}));

export default StickerContent;
