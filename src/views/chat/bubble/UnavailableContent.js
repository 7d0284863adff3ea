import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useContentSummary} from '../useContentSummary';

const ICONS = {unreadable: 'message-alert-outline', unsupported: 'cellphone-arrow-down'};

const UnavailableContent = ({message: {content}}) => {
  const {colors} = useTheme();
  const explanation = useContentSummary(content);
  return (
    <View style={styles.row}>
      <Icon name={ICONS[content.type]} size={20} color={colors.textSecondary} />
      <AppText color={colors.textSecondary} style={styles.explanation}>
        {explanation}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  explanation: {flexShrink: 1, fontStyle: 'italic'},
});

export default UnavailableContent;
