import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {palette} from '../../assets/palette';
import {TOUCH_TARGET_SIZE} from '../../assets/theme';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';

const DISC_SIZE = 40;
const DISC_INSET = (TOUCH_TARGET_SIZE - DISC_SIZE) / 2;

/** The play button of a bubble. `playback` is the result of usePlayback. */
const PlayButton = ({label, playback: {isPlaying, togglePlayback}, onLongPress}) => {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={isPlaying ? t('media.stop') : label}
      style={styles.button}
      onPress={togglePlayback}
      onLongPress={onLongPress}>
      <View style={styles.disc}>
        <Icon name={isPlaying ? 'stop' : 'play'} color={palette.onPrimary} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {padding: DISC_INSET, marginHorizontal: -DISC_INSET},
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primary,
  },
});

export default PlayButton;
