import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../../assets/theme';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import {useFormatters} from '../../../components/useFormatters';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {useNow} from '../../../components/useNow';
import {isSameDay} from '../../../locales/formatters';
import {useLastHeard} from '../useLastHeard';

const RecipientRow = ({packId, nodeId, ackedAt}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const now = useNow();
  const {callsign} = useMemberLabel(packId, nodeId);
  const lastHeard = useLastHeard(packId, nodeId);
  const isConfirmed = ackedAt !== null;

  const formatConfirmation = () =>
    t(isSameDay(ackedAt, now) ? 'chat.delivery.confirmedAt' : 'chat.delivery.confirmedOn', {
      day: formatDay(ackedAt, now),
      time: formatTime(ackedAt),
    });

  return (
    <ListRow
      accessible
      leading={<Avatar packId={packId} nodeId={nodeId} />}
      title={callsign}
      subtitle={isConfirmed ? formatConfirmation() : lastHeard.text}
      subtitleColor={isConfirmed ? colors.textSecondary : lastHeard.color}
      trailing={
        isConfirmed ? (
          <Icon name="check-circle" color={colors.success} />
        ) : (
          <Icon name="clock-outline" color={colors.textSecondary} />
        )
      }
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 56, paddingHorizontal: 0, paddingVertical: 6},
});

export default RecipientRow;
