import {useTheme} from '../../../assets/theme';
import {useMemberLabel} from '../../../components/useMemberLabel';

const getStyleByKind = colors => ({
  sos: {icon: 'alert', color: colors.danger},
  rallyPoint: {icon: 'flag-variant', color: colors.warning},
  pastPosition: {icon: 'history', color: colors.textSecondary},
});

/** Returns {icon, color}. A member has no icon, and loses their color when the fix is stale. */
export const useMarkerStyle = ({kind, packId, nodeId, isStale}) => {
  const {colors} = useTheme();
  const {color} = useMemberLabel(packId, nodeId);
  return (
    getStyleByKind(colors)[kind] ?? {icon: null, color: isStale ? colors.textSecondary : color}
  );
};
