import map from 'lodash/map';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import {isFixStale} from '../maps/geometry/fixes';
import {getCourse} from '../maps/geometry/geodesy';
import {listOtherMembers} from './contact';
import {COMPANY_DISTANCE_M} from './rules';

const listRecentPositions = (pack, ownFix, now) =>
  [{nodeId: pack.ownNodeId, fix: ownFix}, ...listOtherMembers(pack)].filter(
    ({fix}) => fix && !isFixStale(fix, now),
  );

/** Returns the distance between the two ends of the pack, found in two sweeps, or 0 without fixes. */
export const getSpreadM = (pack, ownFix, now) => {
  const fixes = map(listRecentPositions(pack, ownFix, now), 'fix');
  if (fixes.length === 0) {
    return 0;
  }
  const findFarthest = origin => maxBy(fixes, fix => getCourse(origin, fix, now).distanceM);
  const firstEnd = findFarthest(fixes[0]);
  return getCourse(firstEnd, findFarthest(firstEnd), now).distanceM;
};

/** Returns the nodeId of someone beside `member`, this phone's if possible, or null. */
export const findCompanion = ({pack, member, ownFix, now}) => {
  if (!member.fix || isFixStale(member.fix, now)) {
    return null;
  }
  const companions = listRecentPositions(pack, ownFix, now)
    .filter(({nodeId}) => nodeId !== member.nodeId)
    .map(({nodeId, fix}) => ({nodeId, distanceM: getCourse(fix, member.fix, now).distanceM}))
    .filter(({distanceM}) => distanceM <= COMPANY_DISTANCE_M);
  const companion =
    companions.find(({nodeId}) => nodeId === pack.ownNodeId) ?? minBy(companions, 'distanceM');
  return companion?.nodeId ?? null;
};
