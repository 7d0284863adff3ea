import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useLastHeard} from './useLastHeard';

/** The header title of a direct thread. */
const MemberTitle = ({packId, nodeId}) => {
  const {t} = useTranslation();
  const {callsign, hasLeft} = useMemberLabel(packId, nodeId);
  const lastHeard = useLastHeard(packId, nodeId);
  return (
    <View style={styles.title}>
      <Avatar packId={packId} nodeId={nodeId} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {callsign}
        </AppText>
        <AppText variant="caption" color={lastHeard.color} maxFontSizeMultiplier={1.2}>
          {hasLeft ? t('chat.formerMember') : lastHeard.text}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  title: {paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1},
});

export default MemberTitle;
