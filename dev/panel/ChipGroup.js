import {StyleSheet, View} from 'react-native';

const ChipGroup = viewProps => <View style={styles.group} {...viewProps} />;

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});

export default ChipGroup;
