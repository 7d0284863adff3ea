import {StyleSheet} from 'react-native';

import {radius, useTheme} from '../assets/theme';
import IconButton from './IconButton';

/** An icon button that stands beside a Button, in its shape and height. */
const SquareButton = props => {
  const {colors} = useTheme();
  return <IconButton backgroundColor={colors.surfaceVariant} style={styles.button} {...props} />;
};

const styles = StyleSheet.create({
  button: {width: 56, height: 'auto', minHeight: 56, borderRadius: radius.button},
});

export default SquareButton;
