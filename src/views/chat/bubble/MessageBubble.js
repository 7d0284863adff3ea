import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {BUBBLE_CONTENT_WIDTH} from '../../../components/bubbleContent';
import ErrorBoundary from '../../../components/ErrorBoundary';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {isUrgentSticker} from '../../../protocol/stickers';
import {
  PlaceContent,
  PlaceListContent,
  PositionContent,
  RouteContent,
  TextContent,
} from '../../map/MapContents';
import MorseContent from '../../media/MorseContent';
import PhotoContent from '../../media/PhotoContent';
import VoiceContent from '../../media/VoiceContent';
import SosContent from '../../sos/SosContent';
import Quote from '../Quote';
import {MAX_LABEL_FONT_SCALE} from '../StatusLabel';
import {useContentSummary} from '../useContentSummary';
import LocateContent from './LocateContent';
import MessageStatus from './MessageStatus';
import RepairWaitLabel from './RepairWaitLabel';
import RollCallContent from './RollCallContent';
import StickerContent from './StickerContent';

const UNAVAILABLE_ICONS = {
  unreadable: 'message-alert-outline',
  unsupported: 'cellphone-arrow-down',
};

const SenderName = ({packId, nodeId}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {callsign, color, hasLeft} = useMemberLabel(packId, nodeId);
  return (
    <View style={styles.line}>
      <AppText
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.callsign}>
        {callsign}
      </AppText>
      {hasLeft && (
        <AppText
          variant="small"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {t('chat.formerMember')}
        </AppText>
      )}
    </View>
  );
};

const UnavailableContent = ({message: {content}}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const explanation = useContentSummary(content);
  return (
    <View style={styles.unavailableRow}>
      <Icon name={UNAVAILABLE_ICONS[content.type]} size={20} color={colors.textSecondary} />
      <AppText color={colors.textSecondary} style={styles.explanation}>
        {explanation}
      </AppText>
    </View>
  );
};

const CONTENT_COMPONENTS = {
  text: TextContent,
  sticker: StickerContent,
  voice: VoiceContent,
  photo: PhotoContent,
  morse: MorseContent,
  position: PositionContent,
  rallyPoint: PlaceContent,
  place: PlaceContent,
  placeList: PlaceListContent,
  route: RouteContent,
  rollCall: RollCallContent,
  locate: LocateContent,
  sos: SosContent,
  unreadable: UnavailableContent,
  unsupported: UnavailableContent,
};

/**
 * The whole bubble is the touch target. It contains buttons, so it is not `accessible` itself;
 * screen readers get its tap and long press on the status line.
 */
const Bubble = ({
  message,
  showsSender,
  startsGroup,
  isHighlighted,
  onOpenActions,
  onOpenDelivery,
  onOpenQuote,
}) => {
  const styles = useStyles();
  const {localId, packId, quote} = message;
  const {t} = useTranslation();
  const Content = CONTENT_COMPONENTS[message.content.type];
  const isSent = message.status === 'sent';
  const sideStyles = message.isOwn
    ? [styles.outgoing, !startsGroup && styles.outgoingContinuation]
    : [styles.incoming, !startsGroup && styles.incomingContinuation];

  const openActions = () => onOpenActions(localId);
  const openDetails = isSent ? () => onOpenDelivery(localId) : openActions;

  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      style={[
        styles.bubble,
        sideStyles,
        isUrgentSticker(message.content) && styles.urgent,
        isHighlighted && styles.highlighted,
      ]}
      onPress={message.isOwn ? openDetails : undefined}
      onLongPress={openActions}>
      {showsSender && <SenderName packId={packId} nodeId={message.senderNodeId} />}
      {quote && (
        <Touchable
          role={quote.content ? 'button' : 'none'}
          accessibilityHint={quote.content ? t('chat.quote.hint') : undefined}
          style={styles.quote}
          onPress={quote.content ? () => onOpenQuote(quote.localId) : undefined}
          onLongPress={openActions}>
          <Quote message={{...quote, packId}} />
        </Touchable>
      )}
      {/* The list recycles bubbles. The key keeps a content's state with its own message. */}
      <Content key={localId} message={message} onLongPress={openActions} />
      <Touchable
        accessibilityHint={t(isSent ? 'chat.delivery.title' : 'chat.actions.open')}
        accessibilityActions={[{name: 'longpress', label: t('chat.actions.open')}]}
        style={styles.statusLine}
        onAccessibilityAction={openActions}
        onPress={openDetails}
        onLongPress={openActions}>
        <MessageStatus message={message} />
      </Touchable>
      {isSent && <RepairWaitLabel message={message} style={styles.repairWait} />}
    </Touchable>
  );
};

const FailedBubble = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={[styles.bubble, styles.incoming]}>
      <AppText color={colors.textSecondary} style={styles.explanation}>
        {t('diagnostics.messageFailed')}
      </AppText>
    </View>
  );
};

const MessageBubble = props => (
  <ErrorBoundary Fallback={FailedBubble} resetKey={props.message}>
    <Bubble {...props} />
  </ErrorBoundary>
);

const useStyles = createStyleHook(colors => ({
  bubble: {
    flexShrink: 1,
    minWidth: 72,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: radius.card,
    gap: 2,
  },
  incoming: {borderBottomLeftRadius: radius.bubbleCorner, backgroundColor: colors.incomingBubble},
  outgoing: {borderBottomRightRadius: radius.bubbleCorner, backgroundColor: colors.outgoingBubble},
  incomingContinuation: {borderTopLeftRadius: radius.bubbleCorner},
  outgoingContinuation: {borderTopRightRadius: radius.bubbleCorner},
  urgent: {backgroundColor: colors.warningContainer},
  highlighted: {boxShadow: `inset 0 0 0 2px ${colors.primaryText}`},
  quote: {marginTop: 4, marginBottom: 2},
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  repairWait: {maxWidth: BUBBLE_CONTENT_WIDTH},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8},
  callsign: {flexShrink: 1},
  unavailableRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  explanation: {flexShrink: 1, fontStyle: 'italic'},
}));

export default MessageBubble;
