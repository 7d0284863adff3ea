import {StyleSheet, View} from 'react-native';

import {palette} from '../../assets/palette';
import AppText from '../../components/AppText';

/** A read-only row of a padded Section. */
const DetailRow = ({label, value}) => (
  <View accessible style={styles.row}>
    <AppText color={palette.textSecondary} style={styles.label}>
      {label}
    </AppText>
    <AppText style={styles.value}>{value}</AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  label: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
});

export default DetailRow;
