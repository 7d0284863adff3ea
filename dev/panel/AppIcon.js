import {Image, StyleSheet, View} from 'react-native';

import logo from '../../src/assets/logo.svg';
import {DARK_PALETTE} from '../../src/assets/palette';

const AppIcon = () => (
  <View aria-hidden style={styles.tile}>
    <Image source={logo} style={styles.logo} />
  </View>
);

const styles = StyleSheet.create({
  tile: {padding: 6, borderRadius: 12, backgroundColor: DARK_PALETTE.background},
  logo: {width: 28, height: 28, top: -1},
});

export default AppIcon;
