import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';

const DISC_SIZE = 40;
const DISC_INSET = (TOUCH_TARGET_SIZE - DISC_SIZE) / 2;

/** The play button of a bubble. `playback` is the result of usePlayback. */
const PlayButton = ({label, playback: {isPlaying, togglePlayback}, onLongPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={isPlaying ? t('media.stop') : label}
      style={styles.button}
      onPress={togglePlayback}
      onLongPress={onLongPress}>
      <View style={styles.disc}>
        <Icon name={isPlaying ? 'stop' : 'play'} color={colors.onPrimary} />
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {padding: DISC_INSET, marginHorizontal: -DISC_INSET},
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));

export default PlayButton;
