import {StyleSheet, View} from 'react-native';

import {palette} from '../assets/palette';
import {radius} from '../assets/theme';
import AppText from './AppText';
import Button from './Button';

/** `fix` is the {label, onPress} of a button, for a problem that the app can help to solve. */
const ProblemCard = ({title, message, fix}) => (
  <View style={styles.card}>
    <AppText variant="bodyBold" color={palette.warning}>
      {title}
    </AppText>
    <AppText>{message}</AppText>
    {fix && <Button {...fix} style={styles.button} />}
  </View>
);

const styles = StyleSheet.create({
  card: {padding: 16, gap: 4, borderRadius: radius.card, backgroundColor: palette.warningContainer},
  button: {marginTop: 8},
});

export default ProblemCard;
