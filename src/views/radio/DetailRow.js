import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';

/** A read-only row of a padded Section. */
const DetailRow = ({label, value}) => {
  const {colors} = useTheme();
  return (
    <View accessible style={styles.row}>
      <AppText color={colors.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  label: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
});

export default DetailRow;
