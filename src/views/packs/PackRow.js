import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import LegacyBadge from '../../components/LegacyBadge';
import ListRow from '../../components/ListRow';
import RoleBadge from '../../components/RoleBadge';
import UnreadBadge from '../../components/UnreadBadge';
import {getMembershipProblem} from '../../redux/membership';
import {getUnreadCount} from '../../redux/packs';

const PackRow = ({pack, isSelected, onPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const problem = getMembershipProblem(pack);
  return (
    <ListRow
      aria-selected={isSelected}
      leading={<IconTile icon="account-group" size={44} />}
      title={pack.name}
      badges={pack.isLegacy ? <LegacyBadge /> : !problem && <RoleBadge memberRole={pack.ownRole} />}
      subtitle={
        problem
          ? t(`packs.problems.${problem}.title`)
          : t('common.memberCount', {count: pack.memberCount})
      }
      subtitleColor={problem ? colors.warning : colors.textSecondary}
      trailing={
        <>
          <UnreadBadge count={getUnreadCount(pack)} />
          {isSelected ? (
            <Icon name="check" size={20} color={colors.primaryText} />
          ) : (
            <Icon name="chevron-right" size={20} color={colors.textSecondary} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
};

export default PackRow;
