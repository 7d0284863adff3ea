import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

import {isActive, isCommander} from '../../protocol/roster';
import {getThreadUnreadCount} from '../../redux/packs';

/** The user first, then commanders, then members with unread messages, each group by callsign. */
const sortMembers = (pack, members) =>
  sortBy(members, [
    member => member.nodeId !== pack.ownNodeId,
    member => !isCommander(member),
    member => getThreadUnreadCount(pack, member.nodeId) === 0,
    member => deburr(member.callsign).toLowerCase(),
  ]);

const listOtherMembers = pack => pack.members.filter(member => member.nodeId !== pack.ownNodeId);

export const listActiveMembers = pack => sortMembers(pack, pack.members.filter(isActive));

export const listOtherActiveMembers = pack =>
  sortMembers(pack, listOtherMembers(pack).filter(isActive));

export const listFormerMembers = pack =>
  sortMembers(
    pack,
    listOtherMembers(pack).filter(member => !isActive(member)),
  );
