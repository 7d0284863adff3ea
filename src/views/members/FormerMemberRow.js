import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import UnreadBadge from '../../components/UnreadBadge';

const FormerMemberRow = ({packId, member, unreadCount, onOpen}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      accessibilityHint={t('members.openThreadHint')}
      leading={
        <View style={styles.mutedAvatar}>
          <Avatar packId={packId} nodeId={member.nodeId} />
        </View>
      }
      title={member.callsign}
      subtitle={t(`members.formerStatus.${member.status}`)}
      trailing={<UnreadBadge count={unreadCount} />}
      onPress={() => onOpen(member.nodeId)}
    />
  );
};

const styles = StyleSheet.create({
  mutedAvatar: {opacity: 0.5},
});

export default FormerMemberRow;
