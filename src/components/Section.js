import {StyleSheet, View} from 'react-native';

import {palette} from '../assets/palette';
import {radius} from '../assets/theme';
import AppText from './AppText';

/** A card of rows under an optional title. `isPadded` is for free content instead of rows. */
const Section = ({title, isPadded, children}) => (
  <View style={styles.section}>
    {title && (
      <AppText
        role="heading"
        variant="captionBold"
        color={palette.textSecondary}
        style={styles.title}>
        {title}
      </AppText>
    )}
    <View style={[styles.card, isPadded && styles.padded]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 8},
  title: {paddingHorizontal: 4},
  card: {borderRadius: radius.card, overflow: 'hidden', backgroundColor: palette.surface},
  padded: {padding: 16, gap: 12},
});

export default Section;
