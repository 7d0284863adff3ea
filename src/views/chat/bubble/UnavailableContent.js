import {StyleSheet, View} from 'react-native';

import {palette} from '../../../assets/palette';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {useContentSummary} from '../useContentSummary';

const ICONS = {unreadable: 'message-alert-outline', unsupported: 'cellphone-arrow-down'};

const UnavailableContent = ({message: {content}}) => {
  const explanation = useContentSummary(content);
  return (
    <View style={styles.row}>
      <Icon name={ICONS[content.type]} size={20} color={palette.textSecondary} />
      <AppText color={palette.textSecondary} style={styles.explanation}>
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
