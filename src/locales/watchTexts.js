const MAX_NAME_COUNT = 3;

/** Mara, Ilka, Jonas +4 */
export const formatNames = (t, {members}, nodeIds) => {
  const names = nodeIds
    .slice(0, MAX_NAME_COUNT)
    .map(nodeId => members.find(member => member.nodeId === nodeId))
    .map(member => member?.callsign ?? t('common.unknownMember'))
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
