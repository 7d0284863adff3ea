import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

const StatusLabel = ({icon, text, color, variant = 'small'}) => (
  <View style={styles.label}>
    <Icon name={icon} size={14} color={color} />
    <AppText variant={variant} color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  label: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5},
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
});

export default StatusLabel;
