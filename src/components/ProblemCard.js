import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import AppText from './AppText';
import Button from './Button';

/** `fix` is the {label, onPress} of a button, for a problem that the app can help to solve. */
const ProblemCard = ({title, message, fix}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText variant="bodyBold" color={colors.warning}>
        {title}
      </AppText>
      <AppText>{message}</AppText>
      {fix && <Button {...fix} style={styles.button} />}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {padding: 16, gap: 4, borderRadius: radius.card, backgroundColor: colors.warningContainer},
  button: {marginTop: 8},
}));

export default ProblemCard;
