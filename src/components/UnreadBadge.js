import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, useTheme} from '../assets/theme';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

const UnreadBadge = ({count, style}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View accessible aria-label={t('common.unreadCount', {count})} style={[styles.badge, style]}>
      <AppText variant="captionBold" color={colors.onPrimary} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));

export default UnreadBadge;
