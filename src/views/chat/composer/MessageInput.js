import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, TOUCH_TARGET_SIZE, typography, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import AppTextInput from '../../../components/AppTextInput';
import IconButton from '../../../components/IconButton';
import {selectMember, selectPack} from '../../../redux/packs';

const MAX_FONT_SCALE = 1.4;
const MAX_WINDOW_HEIGHT_FRACTION = 0.22;

const selectThreadName = (state, {packId, threadId}) =>
  selectMember(state, packId, threadId)?.callsign ?? selectPack(state, packId)?.name;

const MessageInput = ({thread, value, isInvalid, onOpenStickers, ...inputProps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const name = useSelector(state => selectThreadName(state, thread));
  const maxHeight = MAX_WINDOW_HEIGHT_FRACTION * useWindowDimensions().height;
  return (
    <View style={[styles.field, isInvalid && styles.invalid]}>
      <View style={styles.textArea}>
        {/* The input's own placeholder would wrap a long name onto a second line. */}
        {value === '' && (
          <AppText
            aria-hidden
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.placeholder}>
            {t('chat.composer.placeholder', {name})}
          </AppText>
        )}
        <AppTextInput
          aria-label={t('chat.composer.input')}
          multiline
          value={value}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, {maxHeight}]}
          {...inputProps}
        />
      </View>
      <IconButton
        icon="sticker-outline"
        label={t('chat.composer.stickers')}
        color={colors.textSecondary}
        onPress={onOpenStickers}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  field: {
    flex: 1,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    backgroundColor: colors.surfaceVariant,
  },
  invalid: {outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.warning},
  textArea: {flex: 1, justifyContent: 'center'},
  placeholder: {position: 'absolute', left: 18, right: 0, pointerEvents: 'none'},
  input: {
    ...typography.body,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 18,
    paddingRight: 0,
    paddingTop: 13,
    paddingBottom: 13,
  },
}));

export default MessageInput;
