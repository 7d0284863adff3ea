import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {bubbleContentStyles} from '../../components/bubbleContent';
import IconTile from '../../components/IconTile';

const UnreadableMedia = ({icon, text}) => {
  const {colors} = useTheme();
  return (
    <View style={[bubbleContentStyles.fullWidth, styles.row]}>
      <IconTile icon={icon} color={colors.textSecondary} size={40} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flex: 1},
});

export default UnreadableMedia;
