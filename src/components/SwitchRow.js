import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {useTheme} from '../assets/theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** A row of a Section that is one switch, for a press and for a screen reader. */
const SwitchRow = ({icon, isOn, onChange, ...rowProps}) => {
  const {colors} = useTheme();
  // In a light theme, Paper's thumb is as white as the card while the switch is off.
  const thumbProps = isOn ? {} : {thumbColor: colors.textSecondary};
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      leading={icon && <Icon name={icon} color={colors.textSecondary} />}
      trailing={
        <View aria-hidden style={styles.control}>
          <Switch value={isOn} color={colors.primary} {...thumbProps} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  control: {pointerEvents: 'none'},
});

export default SwitchRow;
