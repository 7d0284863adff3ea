import identity from 'lodash/identity';
import noop from 'lodash/noop';

import {isOwnMessage} from '../../database/messages';
import {deleteRallyPoint, insertRallyPoint} from '../../database/rallyPoints';
import {getTypeOfKind} from '../../protocol/messageContent';
import {Stream} from '../../protocol/messageId';
import {getRepairClass, getStartedClass, TrafficClass} from '../transmission/trafficClasses';
import {applyPosition, buildPositionContent} from './positions';
import {applyRoleMessage} from './roles';
import {applySos, applySosConfirmation, applySosEnd} from './sos';
import {buildSosContent, readSosDetails} from './sosView';

/**
 * The rules for own and received messages of one content `type`. Types that share a MessageKind
 * have the same first four properties, which are also read for messages that are not opened.
 *
 * @typedef {object} ContentType
 * @property {number} stream The Stream whose log holds the message.
 * @property {object} trafficClass The TrafficClass of its first transmission.
 * @property {boolean} isMedia Is shown while its fragments arrive.
 * @property {boolean} canBeDirect
 * @property {(content: object) => boolean} isShown Has an entry in the timeline.
 * @property {boolean} isSystemLine The entry is a line of text instead of a bubble.
 * @property {boolean} countsAsUnread Applies to a received message that is shown.
 * @property {boolean} isAnnounced A received message that is shown fires 'messageReceived'.
 * @property {boolean} isCancellable The user can cancel it until it is sealed.
 * @property {(transaction, message, content, {isRepair}) => void} applyContent Stores the effect
 *   of the message. Runs once: when it is queued, or opened. Messages are opened in any order.
 * @property {(transaction, message, content) => void} revertContent Runs when it is cancelled.
 * @property {(transaction, message) => *} readDetails Reads the `details` for `buildView`.
 * @property {(content, message, details) => object} buildView Returns MessageView's `content`.
 */

/** @type {ContentType} */
const BUBBLE = {
  stream: Stream.MESSAGE,
  trafficClass: TrafficClass.TEXT,
  isMedia: false,
  canBeDirect: true,
  isShown: () => true,
  isSystemLine: false,
  countsAsUnread: true,
  isAnnounced: true,
  isCancellable: true,
  applyContent: noop,
  revertContent: noop,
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

const CONTENT_TYPES = {
  text: BUBBLE,
  sticker: BUBBLE,
  morse: BUBBLE,
  voice: {...BUBBLE, trafficClass: TrafficClass.VOICE, isMedia: true},
  photo: {...BUBBLE, trafficClass: TrafficClass.PHOTO, isMedia: true},
  position: {...BUBBLE, applyContent: applyPosition, buildView: buildPositionContent},
  rallyPoint: {...BUBBLE, applyContent: insertRallyPoint, revertContent: deleteRallyPoint},
  sos: {
    ...BUBBLE,
    trafficClass: TrafficClass.SOS,
    canBeDirect: false,
    isCancellable: false,
    applyContent: applySos,
    readDetails: readSosDetails,
    buildView: buildSosContent,
  },
  sosAck: {...SYSTEM_LINE, trafficClass: TrafficClass.SOS, applyContent: applySosConfirmation},
  sosEnd: {
    ...SYSTEM_LINE,
    trafficClass: TrafficClass.SOS,
    isAnnounced: true,
    isCancellable: false,
    applyContent: applySosEnd,
  },
  role: {
    ...SYSTEM_LINE,
    stream: Stream.ROLE,
    trafficClass: TrafficClass.ROLE,
    applyContent: applyRoleMessage,
  },
  unreadable: BUBBLE,
  unsupported: BUBBLE,
};

/** @returns {ContentType} */
export const getContentType = content => CONTENT_TYPES[content.type];

/** @returns {ContentType} The first type of `kind`, for a message whose content is not decoded. */
export const getKindRules = kind => CONTENT_TYPES[getTypeOfKind(kind)];

/** Returns the TrafficClass in which the rest of a queued message is sent. */
export const getMessageClass = ({kind, msgId}) => {
  const {trafficClass} = getKindRules(kind);
  return msgId === null ? trafficClass : getStartedClass(trafficClass);
};

export const getMessageRepairClass = message =>
  getRepairClass(getKindRules(message.kind).trafficClass, {isOwn: isOwnMessage(message)});
