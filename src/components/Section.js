import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import AppText from './AppText';

/** A card of rows under an optional title. `isPadded` is for free content instead of rows. */
const Section = ({title, isPadded, children}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          variant="captionBold"
          color={colors.textSecondary}
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, isPadded && styles.padded]}>{children}</View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  section: {gap: 8},
  title: {paddingHorizontal: 4},
  card: {borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface},
  padded: {padding: 16, gap: 12},
}));

export default Section;
