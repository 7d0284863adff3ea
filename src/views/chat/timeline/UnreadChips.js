import filter from 'lodash/filter';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import {selectPack} from '../../../redux/packs';
import {useNewestUrgentMessage} from '../../home/UrgentMessageBanner';

/** The distances of a chip's edges from the top of the list. */
export const CHIP_TOP = 8;
export const CHIP_BOTTOM = CHIP_TOP + TOUCH_TARGET_SIZE;

const JumpButton = ({icon, label, color, style, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.jumpButton, style]} onPress={onPress}>
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="captionBold"
        color={color}
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const UrgentChip = ({urgentMessages, aboveIds, onShow}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {message, label} = useNewestUrgentMessage(urgentMessages);
  return (
    <JumpButton
      icon={aboveIds.includes(message.localId) ? 'arrow-up' : 'arrow-down'}
      label={label}
      color={colors.onWarning}
      style={[styles.chip, styles.urgentChip]}
      onPress={() => onShow(message.localId)}
    />
  );
};

/** Leads to unread messages outside the view. An urgent one cannot be dismissed unseen. */
const UnreadChips = ({packId, aboveIds, belowIds, onShow, onMarkRead}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const urgentMessages = filter(
    useSelector(state => selectPack(state, packId)?.urgentMessages),
    ({localId}) => aboveIds.includes(localId) || belowIds.includes(localId),
  );

  if (urgentMessages.length > 0) {
    return <UrgentChip urgentMessages={urgentMessages} aboveIds={aboveIds} onShow={onShow} />;
  }
  return (
    aboveIds.length > 0 && (
      <View style={styles.chip}>
        <JumpButton
          icon="arrow-up"
          label={t('chat.unseenAbove', {count: aboveIds.length})}
          color={colors.text}
          onPress={() => onShow(aboveIds[0])}
        />
        <IconButton
          icon="close"
          label={t('chat.markAsRead')}
          color={colors.textSecondary}
          onPress={() => onMarkRead(aboveIds)}
        />
      </View>
    )
  );
};

const useStyles = createStyleHook(colors => ({
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.floatingSurface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  // The rim sets it off from the buttons of an urgent bubble, which have the same color.
  urgentChip: {
    paddingRight: 20,
    backgroundColor: colors.warning,
    boxShadow: `0 0 0 4px ${colors.background}`,
  },
  jumpButton: {flexShrink: 1, paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flexShrink: 1},
}));

export default UnreadChips;
