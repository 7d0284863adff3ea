import {StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';
import AppText from './AppText';
import Touchable from './Touchable';

// At a larger scale, a name of ordinary length breaks inside the word on a small phone.
const MAX_TITLE_FONT_SCALE = 1.75;

/** A row with a leading element, a title with badges, a subtitle and a trailing element. */
const ListRow = ({
  leading,
  title,
  badges,
  subtitle,
  subtitleColor,
  trailing,
  style,
  ...containerProps
}) => {
  const {colors} = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyBold"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
          {badges}
        </View>
        {subtitle && (
          <AppText variant="caption" color={subtitleColor ?? colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
};

export const LIST_ROW_LAYOUT = {
  minHeight: 64,
  paddingHorizontal: 16,
  paddingVertical: 10,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
};

const styles = StyleSheet.create({
  row: LIST_ROW_LAYOUT,
  texts: {flex: 1},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  title: {maxWidth: '100%'},
});

export default ListRow;
