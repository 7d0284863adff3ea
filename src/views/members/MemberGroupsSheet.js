import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import {selectPack} from '../../redux/packs';
import MemberSheet from './MemberSheet';
import MemberSummaryRow from './MemberSummaryRow';

/** Lists `groups`, each {title, icon, nodeIds} with the props of an Icon. A row opens its member. */
const MemberGroupsSheet = ({packId, title, groups, onClose}) => {
  const {colors} = useTheme();
  const pack = useSelector(state => selectPack(state, packId));
  const [shownNodeId, setShownNodeId] = useState(null);
  if (shownNodeId !== null) {
    return <MemberSheet packId={packId} nodeId={shownNodeId} onClose={onClose} />;
  }

  const renderGroup = group => (
    <View key={group.title} role="group" aria-label={group.title}>
      <AppText
        role="heading"
        variant="captionBold"
        color={colors.textSecondary}
        style={styles.title}>
        {group.title}
      </AppText>
      {pack?.members
        .filter(member => group.nodeIds.includes(member.nodeId))
        .map(member => (
          <MemberSummaryRow
            key={member.nodeId}
            pack={pack}
            member={member}
            trailing={<Icon {...group.icon} />}
            onPress={() => setShownNodeId(member.nodeId)}
          />
        ))}
    </View>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {groups.map(renderGroup)}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  title: {paddingHorizontal: 16, paddingTop: 8},
});

export default MemberGroupsSheet;
