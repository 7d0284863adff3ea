import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE, useTheme} from '../assets/theme';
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

/**
 * {showsTitle, onExpand} for a banner that shares its line with others, or null. Such a banner is
 * only its icon and, if it `showsTitle`, its title. Without an `onPress`, that calls `onExpand`.
 */
export const MergedBannerContext = createContext(null);

export const MERGED_BANNER_HEIGHT = 40;

const MergedBanner = ({tone, icon, title, onPress, showsTitle, onExpand}) => {
  const {colors} = useTheme();
  const {backgroundColor, iconColor, titleColor} = getTones(colors)[tone];
  const smallIcon = <Icon name={icon} size={18} color={iconColor} />;
  if (!showsTitle) {
    return smallIcon;
  }
  return (
    <Touchable
      hitSlop={{bottom: TOUCH_TARGET_SIZE - MERGED_BANNER_HEIGHT}}
      style={[styles.mergedBanner, {backgroundColor}]}
      onPress={onPress ?? onExpand}>
      {smallIcon}
      <AppText
        variant="captionBold"
        color={titleColor}
        aria-live="polite"
        maxFontSizeMultiplier={1.1}
        style={styles.mergedTitle}>
        {title}
      </AppText>
    </Touchable>
  );
};

/** A full-width strip below the header. With `onPress` it has a chevron, otherwise `action`. */
const Banner = ({tone = 'warning', icon, title, message, onPress, action}) => {
  const {colors} = useTheme();
  const {backgroundColor, iconColor, titleColor, messageColor} = getTones(colors)[tone];
  const mergedProps = useContext(MergedBannerContext);
  if (mergedProps) {
    return (
      <MergedBanner tone={tone} icon={icon} title={title} onPress={onPress} {...mergedProps} />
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
    minHeight: MERGED_BANNER_HEIGHT,
    paddingLeft: 16,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  mergedTitle: {flex: 1},
  texts: {flex: 1, paddingVertical: 8},
});

export default Banner;
