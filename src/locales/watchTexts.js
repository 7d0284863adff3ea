import sortBy from 'lodash/sortBy';

const MAX_NAME_COUNT = 3;

/** You, Mara, Ilka +4 */
export const formatNames = (t, {members, ownNodeId}, nodeIds) => {
  const getName = nodeId =>
    nodeId === ownNodeId
      ? t('common.you')
      : (members.find(member => member.nodeId === nodeId)?.callsign ?? t('common.unknownMember'));
  const names = sortBy(nodeIds, nodeId => nodeId !== ownNodeId)
    .slice(0, MAX_NAME_COUNT)
    .map(getName)
    .join(', ');
  return nodeIds.length > MAX_NAME_COUNT ? `${names} +${nodeIds.length - MAX_NAME_COUNT}` : names;
};

/** Describes a Concern about a MemberView. Stillness is known only up to their newest fix. */
export const describeConcern = ({t, formatters, now}, {type, since}, {memberStatus, fix}) =>
  t(`watch.concerns.${type}`, {
    duration: formatters.formatShortAge((type === 'still' ? fix.fixedAt : now) - since),
    age: formatters.formatAge(now - since),
    percent: memberStatus?.[`${type}Pct`],
  });
