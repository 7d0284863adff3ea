import {StyleSheet} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import Touchable from '../../src/components/Touchable';

const Chip = ({label, icon, isSelected, color = DARK_PALETTE.text, ...touchableProps}) => {
  const contentColor = isSelected ? DARK_PALETTE.primaryText : color;
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      {label && (
        <AppText variant="captionBold" color={contentColor}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: DARK_PALETTE.surfaceVariant,
  },
  selected: {backgroundColor: DARK_PALETTE.primaryContainer},
});

export default Chip;
