import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import {listMembers} from '../../database/members';
import {listUnreadCounts} from '../../database/messages';
import {packTable} from '../../database/packs';
import {listRallyPointMessages, positionTable} from '../../database/positions';
import {decodeContent} from '../../protocol/messageContent';
import {isActive} from '../../protocol/roster';
import {getLiveSharingIntervalMs} from '../outbox/livePositionSource';

const describeMember = (member, positions) => {
  const position = positions.find(({nodeId}) => nodeId === member.nodeId);
  return {
    ...pick(member, 'nodeId', 'callsign', 'role', 'status', 'joinIndex', 'joinedAt', 'lastHeardAt'),
    canShowWelcome: member.isWelcomeStored && isActive(member) && member.lastHeardAt === null,
    fix: position ? pick(position, 'latitude', 'longitude', 'accuracyM', 'fixedAt') : null,
  };
};

const describeRallyPoint = row => ({
  ...pick(row, 'localId', 'senderNodeId', 'sentAt'),
  ...pick(decodeContent(row), 'name', 'latitude', 'longitude'),
});

/** The serializable form of a pack. `members` includes former members, in order of admission. */
const describePack = (transaction, keyring, pack) => {
  const members = listMembers(transaction, pack.id);
  const ownMember = members.find(member => member.nodeId === pack.ownNodeId);
  const memberCount = members.filter(isActive).length;
  const positions = positionTable.listRows(transaction, {packId: pack.id});
  const unreadCounts = listUnreadCounts(transaction, pack.id);
  return {
    ...pick(pack, 'id', 'name', 'isLegacy', 'createdAt', 'ownNodeId', 'liveSharingUntil'),
    ownRole: ownMember?.role ?? 'member',
    ownStatus: ownMember?.status ?? 'refused',
    hasKeys: keyring.findMembership(pack.id) !== null,
    memberCount,
    members: members.map(member => describeMember(member, positions)),
    rallyPoints: listRallyPointMessages(transaction, pack.id).map(describeRallyPoint),
    unreadCountByThreadId: Object.fromEntries(
      unreadCounts.map(({threadId, unreadCount}) => [threadId, unreadCount]),
    ),
    liveSharingIntervalMs: getLiveSharingIntervalMs(memberCount),
  };
};

export const getPack = (transaction, keyring, packId) => {
  const pack = packTable.findRow(transaction, {id: packId});
  return pack && describePack(transaction, keyring, pack);
};

export const listPacks = (transaction, keyring) =>
  sortBy(packTable.listRows(transaction), 'createdAt').map(pack =>
    describePack(transaction, keyring, pack),
  );
