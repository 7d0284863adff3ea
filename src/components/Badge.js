import {StyleSheet, View} from 'react-native';

import {applyOpacity, useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({label, icon, color}) => {
  const {colors} = useTheme();
  const tintColor = color ?? colors.textSecondary;
  return (
    <View style={[styles.badge, {backgroundColor: applyOpacity(tintColor, 0.14)}]}>
      {icon && <Icon name={icon} size={12} color={tintColor} />}
      <AppText variant="small" color={tintColor} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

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
