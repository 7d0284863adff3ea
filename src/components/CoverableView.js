import {StyleSheet, View} from 'react-native';

/** Hides `children` from screen readers while `isCovered`. */
const CoverableView = ({isCovered, children}) => (
  // A collapsable view would reparent its native children each time that `isCovered` changes.
  <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default CoverableView;
