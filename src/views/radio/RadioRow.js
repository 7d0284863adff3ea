import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import {splitRadioName} from '../../radio/rules/label';

// Radio names differ only in their last characters, which must stay visible on a small phone.
const MAX_NAME_FONT_SCALE = 1.2;

/** A radio's `name` above `caption` or `children`. `detail` stands beside them, or wraps below. */
const RadioRow = ({
  name,
  hasIcon = true,
  iconColor,
  caption,
  children,
  detail,
  trailing,
  onPress,
}) => {
  const {colors} = useTheme();
  const {title, addressSuffix} = splitRadioName(name);
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      {hasIcon && <IconTile icon="radio-handheld" color={iconColor} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {title}
            <AppText color={colors.textSecondary} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
              {addressSuffix}
            </AppText>
          </AppText>
          {caption && (
            <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.5}>
              {caption}
            </AppText>
          )}
          {children}
        </View>
        {detail}
      </View>
      {trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  texts: {flexGrow: 1, maxWidth: '100%'},
});

export default RadioRow;
