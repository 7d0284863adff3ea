import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const getTones = colors => ({
  warning: {
    backgroundColor: colors.warningContainer,
    iconColor: colors.warning,
    titleColor: colors.text,
    messageColor: colors.textSecondary,
  },
  neutral: {
    backgroundColor: colors.surfaceVariant,
    iconColor: colors.primaryText,
    titleColor: colors.text,
    messageColor: colors.textSecondary,
  },
  sos: {
    backgroundColor: colors.sos,
    iconColor: colors.onSos,
    titleColor: colors.onSos,
    messageColor: colors.onSos,
  },
});
// Several banners can stack above a list that must stay usable.
const MAX_FONT_SCALE = 1.3;

/** Inside a true value, a banner is only its title, shares its row with others and is no button. */
export const MergedBannersContext = createContext(false);

/** A full-width strip below the header. With `onPress` it has a chevron, otherwise `action`. */
const Banner = ({tone = 'warning', icon, title, message, onPress, action}) => {
  const {colors} = useTheme();
  const {backgroundColor, iconColor, titleColor, messageColor} = getTones(colors)[tone];
  const isMerged = useContext(MergedBannersContext);
  if (isMerged) {
    return (
      <View style={[styles.mergedBanner, {backgroundColor}]}>
        <Icon name={icon} size={18} color={iconColor} />
        <AppText
          variant="captionBold"
          color={titleColor}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={styles.mergedTitle}>
          {title}
        </AppText>
      </View>
    );
  }

  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText
          variant="bodyBold"
          color={titleColor}
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
  mergedBanner: {
    flex: 1,
    minHeight: 34,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  mergedTitle: {flex: 1, fontSize: 12, lineHeight: 14},
  texts: {flex: 1, paddingVertical: 8},
});

export default Banner;
