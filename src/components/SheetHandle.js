import {StyleSheet, View} from 'react-native';

import {palette} from '../assets/palette';

const SheetHandle = ({style}) => <View style={[styles.handle, style]} />;

const styles = StyleSheet.create({
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    alignSelf: 'center',
    backgroundColor: palette.outline,
  },
});

export default SheetHandle;
