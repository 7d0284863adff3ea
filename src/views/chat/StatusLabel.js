import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

// The labels around a message scale less than its text, which needs the height.
export const MAX_LABEL_FONT_SCALE = 1.5;

const StatusLabel = ({icon, text, color, variant = 'small', style}) => (
  <View style={[styles.label, style]}>
    <Icon name={icon} size={14} color={color} />
    <AppText
      variant={variant}
      color={color}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  label: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5},
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
});

export default StatusLabel;
