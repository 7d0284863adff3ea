import {palette} from '../../../assets/palette';
import {useMemberLabel} from '../../../components/useMemberLabel';

const STYLE_BY_KIND = {
  sos: {icon: 'alert', color: palette.danger},
  rallyPoint: {icon: 'flag-variant', color: palette.warning},
  pastPosition: {icon: 'history', color: palette.textSecondary},
};

/** Returns {icon, color}. A member has no icon, and loses their color when the fix is stale. */
export const useMarkerStyle = ({kind, packId, nodeId, isStale}) => {
  const {color} = useMemberLabel(packId, nodeId);
  return STYLE_BY_KIND[kind] ?? {icon: null, color: isStale ? palette.textSecondary : color};
};
