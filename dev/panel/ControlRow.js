import {StyleSheet, View} from 'react-native';

import AppText from '../../src/components/AppText';

const ControlRow = ({label, children}) => (
  <View style={styles.row}>
    <AppText style={styles.label}>{label}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {minHeight: 32, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  label: {flexGrow: 1, fontSize: 15},
});

export default ControlRow;
