import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import KeyboardAvoidingArea from './KeyboardAvoidingArea';

/**
 * A header, scrolling content and a footer that stays above the keyboard and the home bar.
 * On a Home tab (`isTab`) the tab bar already covers the home bar.
 */
const Screen = ({header, footer, isTab, children}) => {
  const {bottom} = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : bottom;
  return (
    <KeyboardAvoidingArea bottomInset={bottomInset} style={styles.fill}>
      <View style={[styles.fill, {paddingBottom: bottomInset}]}>
        {header}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingArea>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, padding: 16, gap: 16},
  footer: {paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16, gap: 10},
});

export default Screen;
