import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../../assets/theme';
import {bubbleContentStyles} from '../../components/bubbleContent';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {Route} from '../../navigation/routes';
import {getPhotoImage} from '../../redux/media';
import ArrivalProgress from './ArrivalProgress';
import ProgressiveImage from './ProgressiveImage';
import UnreadableMedia from './UnreadableMedia';
import {useDecodedMedia} from './useDecodedMedia';

const BACKDROP_BLUR_RADIUS = 12;

/**
 * The frame has a fixed shape, because the photo's own is unknown until its first fragment
 * arrives. A photo of another shape is shown whole, over a blurred copy.
 */
const PhotoContent = ({message, onLongPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {result: image, isUnreadable} = useDecodedMedia(getPhotoImage, message.content.data);
  const isPending = message.status === 'pending';

  if (isUnreadable && !isPending) {
    return <UnreadableMedia icon="image-off" text={t('photo.unreadable')} />;
  }
  return (
    <View style={bubbleContentStyles.fullWidth}>
      <View style={styles.frame}>
        {image ? (
          <Touchable
            aria-label={t('photo.open')}
            style={StyleSheet.absoluteFill}
            onPress={() => navigation.navigate(Route.PHOTO_VIEWER, {localId: message.localId})}
            onLongPress={onLongPress}>
            <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
              <ProgressiveImage uri={image.uri} blurRadius={BACKDROP_BLUR_RADIUS} />
            </View>
            <ProgressiveImage uri={image.uri} resizeMode="contain" />
          </Touchable>
        ) : (
          <View style={styles.placeholder}>
            <Icon name="image-outline" size={40} color={colors.textSecondary} />
          </View>
        )}
        {isPending && <ArrivalProgress message={message} style={styles.progress} />}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  frame: {
    aspectRatio: 4 / 3,
    marginVertical: 2,
    borderRadius: 12,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: colors.bubbleInset,
  },
  backdrop: {opacity: 0.5},
  placeholder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  progress: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    pointerEvents: 'none',
    backgroundColor: applyOpacity(colors.background, 0.84),
  },
}));

export default PhotoContent;
