import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import KeyboardAvoidingArea from './KeyboardAvoidingArea';
import ScrollArea from './ScrollArea';
import {useIsTallLayout} from './useIsTallLayout';

/**
 * A header, scrolling content and a footer that stays above the keyboard and the home bar.
 * `secondaryAction` joins the footer where there is room, and otherwise follows the content.
 * On a Home tab (`isTab`) the tab bar already covers the home bar. `warningGate` is ScrollArea's.
 */
const Screen = ({header, footer, secondaryAction, isTab, warningGate, children}) => {
  const {bottom} = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : bottom;
  const isTall = useIsTallLayout();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const hasRoom = isTall && !isKeyboardVisible;
  return (
    <KeyboardAvoidingArea bottomInset={bottomInset} style={styles.fill}>
      <View style={[styles.fill, {paddingBottom: bottomInset}]}>
        {header}
        <ScrollArea warningGate={warningGate} contentContainerStyle={styles.content}>
          {children}
          {!hasRoom && secondaryAction}
        </ScrollArea>
        {footer && (
          <View style={styles.footer}>
            {footer}
            {hasRoom && secondaryAction}
          </View>
        )}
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
