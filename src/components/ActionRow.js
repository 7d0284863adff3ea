import {StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A one-line row of a Section or Sheet. `value` moves below the label when both do not fit. */
const ActionRow = ({icon, label, value, valueColor, trailingIcon, ...touchableProps}) => {
  const {colors} = useTheme();
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} color={colors.textSecondary} />}
      <View style={styles.texts}>
        <AppText style={styles.text}>{label}</AppText>
        {value && (
          <AppText variant="caption" color={valueColor ?? colors.textSecondary} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={colors.textSecondary} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {maxWidth: '100%'},
});

export default ActionRow;
