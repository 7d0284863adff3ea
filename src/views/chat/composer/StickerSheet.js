import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import {useBackButton} from '../../../components/useBackButton';
import {isUrgentSticker, STICKER_TYPES} from '../../../protocol/stickers';
import {getStickerIcons} from '../stickerIcons';
import TileGrid from './TileGrid';

const WAIT_OPTIONS = [
  {minutes: 2, icon: 'circle-slice-1'},
  {minutes: 5, icon: 'circle-slice-2'},
  {minutes: 10, icon: 'circle-slice-3'},
  {minutes: 15, icon: 'circle-slice-4'},
  {minutes: 30, icon: 'circle-slice-6'},
  {minutes: 60, icon: 'circle-slice-8'},
];

const StickerSheet = ({onSend, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const [isChoosingMinutes, setChoosingMinutes] = useState(false);
  const showStickers = () => setChoosingMinutes(false);
  useBackButton(showStickers, isChoosingMinutes);

  const sendSticker = (sticker, argument = 0) => {
    onClose();
    onSend({type: 'sticker', sticker, argument});
  };

  if (isChoosingMinutes) {
    const minuteTiles = WAIT_OPTIONS.map(({minutes, icon}) => ({
      icon,
      color: getStickerIcons(colors).wait.color,
      label: t('time.short.minute', {count: minutes}),
      onPress: () => sendSticker('wait', minutes),
    }));
    return (
      <Sheet title={t('chat.composer.waitTitle')} onClose={onClose}>
        <TileGrid tiles={minuteTiles} columnCount={3} />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="arrow-left"
            label={t('common.back')}
            style={styles.button}
            onPress={showStickers}
          />
          <Button
            variant="secondary"
            label={t('chat.composer.waitWithoutTime')}
            style={styles.button}
            onPress={() => sendSticker('wait')}
          />
        </View>
      </Sheet>
    );
  }

  const stickerTiles = STICKER_TYPES.map(sticker => ({
    ...getStickerIcons(colors)[sticker],
    isUrgent: isUrgentSticker({sticker}),
    label: t(`stickers.${sticker}`),
    onPress: () => (sticker === 'wait' ? setChoosingMinutes(true) : sendSticker(sticker)),
  }));
  return (
    <Sheet title={t('chat.composer.stickersTitle')} onClose={onClose}>
      <TileGrid tiles={stickerTiles} columnCount={3} />
      <AppText
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.3}
        isCentered
        style={styles.note}>
        {t('locate.stickerNote')}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: {
    paddingHorizontal: 16,
    paddingTop: 8,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 8,
  },
  note: {paddingHorizontal: 16, paddingTop: 12},
  button: {flexGrow: 1, maxWidth: '100%'},
});

export default StickerSheet;
