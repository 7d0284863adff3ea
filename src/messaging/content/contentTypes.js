import identity from 'lodash/identity';
import noop from 'lodash/noop';

import {deleteMapItemRows, insertMapItemEdit, insertPlace} from '../../database/mapItems';
import {isOwnMessage} from '../../database/messages';
import {listRecipients} from '../../database/receipts';
import {MEDIA_REPAIR_WINDOW_MS, MESSAGE_REPAIR_WINDOW_MS} from '../../protocol/limits';
import {decodeContent, getTypeOfKind, isKnownKind} from '../../protocol/messageContent';
import {getStream, Stream} from '../../protocol/messageId';
import {isUrgentSticker} from '../../protocol/stickers';
import {getRepairClass, getStartedClass, TrafficClass} from '../transmission/trafficClasses';
import {applyHelpSticker} from './helpRequests';
import {applyPlaceList, applyRallyPoint, applyRoute, buildRallyPointContent} from './mapItems';
import {
  applyLocateRequest,
  applyPositionReport,
  handleStickerSent,
  readPositionReport,
} from './positionReports';
import {applyPosition, buildPositionContent} from './positions';
import {
  applyRoleMessage,
  buildRoleContent,
  moveRoleMessage,
  readRoleDetails,
  rebindRoleBody,
} from './roles';
import {applySos} from './sos/sosAttempts';
import {applyConfirmationMessage} from './sos/sosConfirmations';
import {applyEndMessage} from './sos/sosEndings';
import {buildSosContent, readSosDetails} from './sos/sosView';
import {applyTrip} from './trips';

/**
 * The rules for own and received messages of one content `type`. Types that share a MessageKind
 * have the same first five properties, which are also read for messages that are not opened.
 *
 * @typedef {object} ContentType
 * @property {number} stream The Stream whose log holds the message.
 * @property {object} trafficClass The TrafficClass of its first transmission.
 * @property {boolean} isMedia Is shown while its fragments arrive.
 * @property {boolean} canBeDirect
 * @property {number} repairWindowMs How long it is repaired, if its `stream` is MESSAGE.
 * @property {(content: object) => boolean} isUrgent Is repaired before the others of its log.
 * @property {(content: object) => boolean} isShown Has an entry in the timeline.
 * @property {boolean} isSystemLine The entry is a line of text instead of a bubble.
 * @property {boolean} countsAsUnread Applies to a received message that is shown.
 * @property {boolean} isAnnounced A received message that is shown fires 'messageReceived'.
 * @property {boolean} isCancellable The user can cancel it until it is sealed.
 * @property {boolean} isSentAfterLeaving A departure delivers it if no other phone has it.
 * @property {(transaction, message, content, {isRepair}) => void} applyContent Stores the effect
 *   of the message. Runs once: when it is queued, or opened. Messages are opened in any order.
 * @property {(transaction, message, content) => void} handleSent Runs when its last frame is written.
 * @property {(transaction, message, content) => void} revertContent Runs when it is cancelled.
 * @property {(transaction, message, msgId) => void} moveContent Runs when it is reissued as `msgId`.
 * @property {(message, msgId, secretKey) => Uint8Array} rebindBody Returns the body of that reissue.
 * @property {(transaction, message) => *} readDetails Reads the `details` for `buildView`.
 * @property {(content, message, details) => object} buildView Returns MessageView's `content`.
 */

/** @type {ContentType} */
const BUBBLE = {
  stream: Stream.MESSAGE,
  trafficClass: TrafficClass.TEXT,
  isMedia: false,
  canBeDirect: true,
  repairWindowMs: MESSAGE_REPAIR_WINDOW_MS,
  isUrgent: () => false,
  isShown: () => true,
  isSystemLine: false,
  countsAsUnread: true,
  isAnnounced: true,
  isCancellable: true,
  isSentAfterLeaving: true,
  applyContent: noop,
  handleSent: noop,
  revertContent: noop,
  moveContent: noop,
  rebindBody: message => message.body,
  readDetails: noop,
  buildView: identity,
};

/** @type {ContentType} */
const SYSTEM_LINE = {
  ...BUBBLE,
  canBeDirect: false,
  isSystemLine: true,
  countsAsUnread: false,
  isAnnounced: false,
};

const MEDIA = {...BUBBLE, isMedia: true, repairWindowMs: MEDIA_REPAIR_WINDOW_MS};
const UNDECODED = {...BUBBLE, isShown: ({isSilent}) => !isSilent};
const SOS_TRAFFIC = {
  trafficClass: TrafficClass.SOS,
  repairWindowMs: Infinity,
  isUrgent: () => true,
};

/** The stream has no alphabet, so only an own message has an `alphabetId`. */
const buildMorseContent = (content, {morseAlphabetId}) =>
  morseAlphabetId ? {...content, alphabetId: morseAlphabetId} : content;

/** @type {ContentType} */
const MAP_ITEM = {
  ...BUBBLE,
  stream: Stream.STATE,
  canBeDirect: false,
  revertContent: deleteMapItemRows,
};

const addDetails = (content, message, details) => ({...content, ...details});

const TRIP = {
  ...SYSTEM_LINE,
  stream: Stream.STATE,
  isAnnounced: true,
  isCancellable: false,
  applyContent: applyTrip,
};
const WITH_POSITION_REPORT = {...BUBBLE, readDetails: readPositionReport, buildView: addDetails};

const readRecipients = (transaction, message) =>
  message.status === 'sent' ? {recipients: listRecipients(transaction, message)} : null;

const CONTENT_TYPES = {
  text: BUBBLE,
  sticker: {
    ...WITH_POSITION_REPORT,
    isUrgent: isUrgentSticker,
    applyContent: applyHelpSticker,
    handleSent: handleStickerSent,
  },
  morse: {...BUBBLE, buildView: buildMorseContent},
  voice: {...MEDIA, trafficClass: TrafficClass.VOICE},
  photo: {...MEDIA, trafficClass: TrafficClass.PHOTO},
  position: {...BUBBLE, applyContent: applyPosition, buildView: buildPositionContent},
  // A place in a direct thread, or one that release 1.0.0 sent.
  rallyPoint: {
    ...BUBBLE,
    applyContent: applyRallyPoint,
    revertContent: deleteMapItemRows,
    buildView: buildRallyPointContent,
  },
  place: {...MAP_ITEM, applyContent: insertPlace},
  placeList: {...MAP_ITEM, trafficClass: TrafficClass.VOICE, applyContent: applyPlaceList},
  route: {...MAP_ITEM, trafficClass: TrafficClass.VOICE, applyContent: applyRoute},
  mapItemEdit: {...MAP_ITEM, isShown: () => false, applyContent: insertMapItemEdit},
  trip: TRIP,
  tripEnd: TRIP,
  rollCall: {
    ...BUBBLE,
    canBeDirect: false,
    isUrgent: () => true,
    isSentAfterLeaving: false,
    readDetails: readRecipients,
    buildView: addDetails,
  },
  locate: {
    ...WITH_POSITION_REPORT,
    isUrgent: () => true,
    isSentAfterLeaving: false,
    applyContent: applyLocateRequest,
  },
  positionReport: {
    ...BUBBLE,
    isShown: () => false,
    isUrgent: () => true,
    applyContent: applyPositionReport,
  },
  sos: {
    ...BUBBLE,
    ...SOS_TRAFFIC,
    canBeDirect: false,
    isCancellable: false,
    isSentAfterLeaving: false,
    applyContent: applySos,
    readDetails: readSosDetails,
    buildView: buildSosContent,
  },
  sosAck: {...SYSTEM_LINE, ...SOS_TRAFFIC, applyContent: applyConfirmationMessage},
  sosEnd: {
    ...SYSTEM_LINE,
    ...SOS_TRAFFIC,
    isAnnounced: true,
    isCancellable: false,
    applyContent: applyEndMessage,
    buildView: ({type}) => ({type}),
  },
  role: {
    ...SYSTEM_LINE,
    stream: Stream.ROLE,
    trafficClass: TrafficClass.ROLE,
    applyContent: applyRoleMessage,
    moveContent: moveRoleMessage,
    rebindBody: rebindRoleBody,
    readDetails: readRoleDetails,
    buildView: buildRoleContent,
  },
  gap: SYSTEM_LINE,
  unreadable: UNDECODED,
  unsupported: UNDECODED,
};

/** @returns {ContentType} */
export const getContentType = content => CONTENT_TYPES[content.type];

/** @returns {ContentType} The first type of `kind`, for a message whose content is not decoded. */
export const getKindRules = kind => CONTENT_TYPES[getTypeOfKind(kind)];

/** Returns whether a message or frame is in a stream and thread that its `kind` may use. */
export const followsKindRules = ({kind, msgId, isDirect}) => {
  if (!isKnownKind(kind)) {
    return getStream(msgId) !== Stream.ROLE;
  }
  const {stream, canBeDirect} = getKindRules(kind);
  return getStream(msgId) === stream && (canBeDirect || !isDirect);
};

export const isUrgentMessage = message => {
  const content = decodeContent(message);
  return getContentType(content).isUrgent(content);
};

/** Returns the TrafficClass in which the rest of a queued message is sent. */
export const getMessageClass = ({kind, msgId}) => {
  const {trafficClass} = getKindRules(kind);
  return msgId === null ? trafficClass : getStartedClass(trafficClass);
};

export const getMessageRepairClass = message =>
  getRepairClass(getKindRules(message.kind).trafficClass, {isOwn: isOwnMessage(message)});
