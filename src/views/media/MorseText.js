import {StyleSheet} from 'react-native';

import {convertCodeToText} from '../../codecs/morse';
import AppText from '../../components/AppText';

const MorseText = ({code, alphabetId, ...textProps}) => (
  <AppText variant="bodyBold" style={styles.text} {...textProps}>
    {convertCodeToText(code, alphabetId)}
  </AppText>
);

const styles = StyleSheet.create({
  text: {flexShrink: 1, letterSpacing: 1.5},
});

export default MorseText;
