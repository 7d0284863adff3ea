import {listHelpRequests} from '../../database/helpRequests';
import {listMapItemRows} from '../../database/mapItems';
import {listMemberReports} from '../../database/memberReports';
import {listMembers} from '../../database/members';
import {listOtherVersions} from '../../database/otherVersions';
import {findPack, listPacks} from '../../database/packs';
import {listPositions} from '../../database/positions';
import {findRunningTrip} from '../../database/trips';
import {listUnreadCounts, listUnreadStickers} from '../../database/unreadMessages';
import {listConcerns, listSnoozes} from '../../database/watchStates';
import {buildPackView} from './packView';

const readPackView = (transaction, keyring, pack) =>
  buildPackView({
    pack,
    hasKeys: keyring.findMembership(pack.id) !== null,
    members: listMembers(transaction, pack.id),
    positions: listPositions(transaction, pack.id),
    reports: listMemberReports(transaction, pack.id),
    mapItemRows: listMapItemRows(transaction, pack.id),
    otherVersions: listOtherVersions(transaction, pack.id),
    unreadCounts: listUnreadCounts(transaction, pack.id),
    trip: findRunningTrip(transaction, pack.id),
    helpRequests: listHelpRequests(transaction, pack.id),
    concerns: listConcerns(transaction, pack.id),
    snoozes: listSnoozes(transaction, pack.id),
    now: transaction.now,
    unreadStickers: listUnreadStickers(transaction, pack.id),
  });

export const findPackView = (transaction, keyring, packId) => {
  const pack = findPack(transaction, packId);
  return pack && readPackView(transaction, keyring, pack);
};

export const listPackViews = (transaction, keyring) =>
  listPacks(transaction).map(pack => readPackView(transaction, keyring, pack));
