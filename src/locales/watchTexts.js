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

/** Describes a Concern about a MemberView. */
export const describeConcern = ({t, formatters, now}, {type, since}, {memberStatus}) =>
  t(`watch.concerns.${type}`, {
    duration: formatters.formatShortAge(now - since),
    percent: memberStatus?.[`${type}Pct`],
  });
