import {View} from 'react-native';

import {createStyleHook, radius, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';

export const CARD_WIDTH = 270;

/** The box that holds the answers. */
export const RequestInset = ({children}) => <View style={useStyles().inset}>{children}</View>;

/** `buttons` has the props of each Button. */
export const RequestButtons = ({buttons}) => {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {buttons.map(buttonProps => (
        <Button key={buttonProps.label} style={styles.button} {...buttonProps} />
      ))}
    </View>
  );
};

/** The bubble content of a message that asks for an answer. */
const RequestCard = ({icon, title, children}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.titleLine}>
        <Icon name={icon} size={22} color={colors.primaryText} />
        <AppText variant="bodyBold" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {width: CARD_WIDTH, maxWidth: '100%', marginVertical: 4, gap: 8},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  inset: {padding: 12, gap: 10, borderRadius: radius.button, backgroundColor: colors.bubbleInset},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 12},
}));

export default RequestCard;
