import {useNavigation} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook} from '../assets/theme';
import {closeScreen} from '../navigation/routes';
import AppText from './AppText';
import IconButton from './IconButton';

// Per unit of font scale. In a narrower window, a long word would break beside the SOS button.
const WINDOW_WIDTH_PER_TITLE_SCALE = 280;

/** The SOS button, or null on a phone without a pack. */
export const SosButtonContext = createContext(null);

/**
 * A back arrow, a title, one action and the SOS button. `children` replaces the title.
 * `isRaised` gives it the surface color, as on the Home tabs and in threads.
 */
const Header = ({
  title,
  children,
  action,
  hasBackButton = true,
  hasSosButton = true,
  onBack,
  isRaised,
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sosButton = useContext(SosButtonContext);
  const {top} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const maxTitleScale = Math.max(width / WINDOW_WIDTH_PER_TITLE_SCALE, 1);
  return (
    <View style={[{paddingTop: top}, isRaised && styles.raised]}>
      <View style={[styles.bar, hasBackButton && styles.barWithBackButton]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack ?? (() => closeScreen(navigation))}
          />
        )}
        <View style={styles.title}>
          {children}
          {!children && title && (
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={maxTitleScale}>
              {title}
            </AppText>
          )}
        </View>
        {action}
        {hasSosButton && sosButton}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  raised: {backgroundColor: colors.surface},
  bar: {minHeight: 64, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 4},
  barWithBackButton: {paddingLeft: 4},
  title: {flex: 1},
}));

export default Header;
