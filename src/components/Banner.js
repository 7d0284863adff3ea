import {StyleSheet, View} from 'react-native';

import {palette} from '../assets/palette';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = {
  warning: {
    backgroundColor: palette.warningContainer,
    iconColor: palette.warning,
    messageColor: palette.textSecondary,
  },
  neutral: {
    backgroundColor: palette.surfaceVariant,
    iconColor: palette.primaryText,
    messageColor: palette.textSecondary,
  },
  sos: {backgroundColor: palette.sos, iconColor: palette.white, messageColor: palette.white},
};
// Several banners can stack above a list that must stay usable.
const MAX_FONT_SCALE = 1.3;

/** A full-width strip below the header. With `onPress` it has a chevron, otherwise `action`. */
const Banner = ({tone = 'warning', icon, title, message, onPress, action}) => {
  const {backgroundColor, iconColor, messageColor} = TONES[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color={messageColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        )}
      </View>
      {onPress ? <Icon name="chevron-right" size={20} color={messageColor} /> : action}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1, paddingVertical: 8},
});

export default Banner;
