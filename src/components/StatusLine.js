import {StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';
import AppText from './AppText';

/** A caption after a dot that is green when `isOk` and amber otherwise. */
const StatusLine = ({text, isOk, ...textProps}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.dot, {backgroundColor: isOk ? colors.success : colors.warning}]} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.text} {...textProps}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: 4},
  text: {flexShrink: 1},
});

export default StatusLine;
