import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';

import {FRAME_VERSION} from '../../protocol/frame';
import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {decodeMemberStatus} from '../../protocol/memberStatus';
import {decodeContent} from '../../protocol/messageContent';
import {isActive} from '../../protocol/roster';
import {isUrgentSticker} from '../../protocol/stickers';
import {HELP_REQUEST_LIFETIME_MS} from '../../watch/requests';
import {getWatchPeriod} from '../../watch/trips';
import {buildMapItemViews} from '../content/mapItems';
import {getLiveSharingIntervalMs} from '../positions/liveSharing';

/**
 * @typedef {object} MemberView
 * @property {number} nodeId
 * @property {string} callsign
 * @property {'member' | 'commander' | 'none'} role
 * @property {'active' | 'left' | 'refused'} status
 * @property {number} joinIndex
 * @property {number} joinedAt
 * @property {?number} lastHeardAt When its phone last transmitted, as heard directly or through others.
 * @property {boolean} canShowWelcome This phone admitted the member, who has not been heard yet.
 * @property {?Fix} fix
 * @property {?(MemberStatus & {reportedAt: number})} memberStatus
 */

/**
 * @typedef {object} PackView
 * @property {string} id
 * @property {string} name
 * @property {boolean} isLegacy
 * @property {number} createdAt
 * @property {number} ownNodeId
 * @property {string} ownRole
 * @property {string} ownStatus
 * @property {boolean} hasKeys False if the keychain has lost the pack's keys.
 * @property {number} memberCount The active members.
 * @property {MemberView[]} members In order of admission, former members included.
 * @property {PlaceView[]} places
 * @property {RouteView[]} routes
 * @property {Object<number, number>} unreadCountByThreadId
 * @property {{nodeId: number, isNewer: boolean, heardAt: number}[]} otherVersions The senders
 *   whose frames have another version.
 * @property {object[]} urgentMessages The unread urgent stickers:
 *   [{packId, threadId, localId, senderNodeId, sentAt, sticker}]
 * @property {HelpRequest[]} helpRequests The open ones.
 * @property {?number} liveSharingUntil
 * @property {number} liveSharingIntervalMs
 * @property {?string} sharingChoice One of SHARING_CHOICES, or null until the user has chosen.
 * @property {?Trip} trip The running one.
 * @property {WatchView} watch
 */

/** `member` is a result of `listMembers`, `position` its Fix and `report` its MemberReportRow, if any. */
export const buildMemberView = (member, position, report) => ({
  ...pick(member, 'nodeId', 'callsign', 'role', 'status', 'joinIndex', 'joinedAt', 'lastHeardAt'),
  canShowWelcome: member.isWelcomeStored && isActive(member) && member.lastHeardAt === null,
  fix: position
    ? pick(position, 'latitude', 'longitude', 'altitudeM', 'accuracyM', 'fixedAt')
    : null,
  memberStatus: report
    ? {...decodeMemberStatus(report.bytes), reportedAt: report.reportedAt}
    : null,
});

const buildStickerView = row => ({
  ...pick(row, 'packId', 'threadId', 'localId', 'senderNodeId', 'sentAt'),
  sticker: decodeContent(row).sticker,
});

/** @returns {PackView} */
export const buildPackView = ({
  pack,
  hasKeys,
  members,
  positions,
  reports = [],
  mapItemRows,
  unreadCounts,
  otherVersions = [],
  unreadStickers = [],
  helpRequests = [],
  trip,
  concerns = [],
  snoozes = [],
  now,
}) => {
  const ownMember = members.find(member => member.nodeId === pack.ownNodeId);
  const memberCount = members.filter(isActive).length;
  const positionsByNodeId = keyBy(positions, 'nodeId');
  const reportsByNodeId = keyBy(reports, 'nodeId');
  return {
    ...pick(pack, 'id', 'name', 'isLegacy', 'createdAt', 'ownNodeId', 'liveSharingUntil'),
    ownRole: ownMember?.role ?? 'member',
    ownStatus: ownMember?.status ?? 'refused',
    hasKeys,
    memberCount,
    members: members.map(member =>
      buildMemberView(member, positionsByNodeId[member.nodeId], reportsByNodeId[member.nodeId]),
    ),
    ...buildMapItemViews(mapItemRows),
    unreadCountByThreadId: Object.fromEntries(
      unreadCounts.map(({threadId, unreadCount}) => [threadId, unreadCount]),
    ),
    otherVersions: otherVersions
      .filter(({version}) => version !== FRAME_VERSION)
      .map(({nodeId, version, heardAt}) => ({nodeId, isNewer: version > FRAME_VERSION, heardAt})),
    urgentMessages: unreadStickers.map(buildStickerView).filter(isUrgentSticker),
    helpRequests: helpRequests.filter(
      ({requestedAt}) => now - requestedAt < HELP_REQUEST_LIFETIME_MS,
    ),
    liveSharingIntervalMs: getLiveSharingIntervalMs(memberCount),
    sharingChoice: pack.sharingChoice,
    trip,
    watch: {
      ...getWatchPeriod({pack, ownMember, trip, now}),
      silenceLimitMs: pack.silenceLimitMs ?? SILENCE_THRESHOLD_MS,
      concerns,
      snoozeEndByNodeId: Object.fromEntries(snoozes.map(({nodeId, endsAt}) => [nodeId, endsAt])),
    },
  };
};
