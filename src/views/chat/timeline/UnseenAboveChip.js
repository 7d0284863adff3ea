import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';

const UnseenAboveChip = ({count, onPress, onDismiss}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.chip}>
      <Touchable style={styles.jumpButton} onPress={onPress}>
        <Icon name="arrow-up" size={20} color={colors.primaryText} />
        <AppText
          variant="captionBold"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {t('chat.unseenAbove', {count})}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        label={t('chat.markAsRead')}
        color={colors.textSecondary}
        onPress={onDismiss}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  chip: {
    position: 'absolute',
    top: 8,
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.outline,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  jumpButton: {flexShrink: 1, paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flexShrink: 1},
}));

export default UnseenAboveChip;
