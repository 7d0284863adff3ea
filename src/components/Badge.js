import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../assets/palette';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({label, icon, color = palette.textSecondary}) => (
  <View style={[styles.badge, {backgroundColor: applyOpacity(color, 0.14)}]}>
    {icon && <Icon name={icon} size={12} color={color} />}
    <AppText variant="small" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
  },
  label: {fontWeight: '500'},
});

export default Badge;
