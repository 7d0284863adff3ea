import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

/** One line that scrolls sideways, and shows its end whenever its content changes size. */
const EndAlignedLine = ({children}) => {
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({animated: false})}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  line: {flexGrow: 0},
});

export default EndAlignedLine;
