import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fitContainer, ResumableZoom} from 'react-native-zoom-toolkit';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import DarkScreen from '../../components/DarkScreen';
import Header from '../../components/Header';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {getPhotoImage} from '../../redux/media';
import {selectMessage} from '../../redux/messages';
import ArrivalProgress from './ArrivalProgress';
import ProgressiveImage from './ProgressiveImage';
import {useDecodedMedia} from './useDecodedMedia';

const MAX_ZOOM_SCALE = 4;

/** Fits `image`, which is null while it is decoded. A pinch or a double tap zooms it. */
const ZoomablePhoto = ({image}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const [frameSize, setFrameSize] = useState(null);
  return (
    <View
      accessible
      role="img"
      aria-label={t('content.photo')}
      style={styles.picture}
      onLayout={event => setFrameSize(event.nativeEvent.layout)}>
      {image && frameSize && (
        <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
          <View style={fitContainer(image.width / image.height, frameSize)}>
            <ProgressiveImage uri={image.uri} resizeMode="contain" />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
};

const PhotoViewer = ({message}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const {bottom} = useSafeAreaInsets();
  const now = useNow();
  const {callsign} = useMemberLabel(message.packId, message.senderNodeId);
  const {result: image} = useDecodedMedia(getPhotoImage, message.content.data);
  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <Header>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {message.isOwn ? t('common.you') : callsign}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
          {`${formatDay(message.sentAt, now)} · ${formatTime(message.sentAt)}`}
        </AppText>
      </Header>
      <ZoomablePhoto image={image} />
      <View style={styles.footer}>
        {message.status === 'pending' && <ArrivalProgress message={message} />}
      </View>
    </View>
  );
};

const PhotoViewerScreen = ({route}) => {
  const message = useSelector(state => selectMessage(state, route.params.localId));
  // The message disappears with its pack, and the navigator then closes this screen.
  return <DarkScreen>{message && <PhotoViewer message={message} />}</DarkScreen>;
};

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.black},
  picture: {flex: 1, overflow: 'hidden'},
  // The height is reserved, so that the picture stays in place when the progress disappears.
  footer: {minHeight: 80, padding: 16},
}));

export default PhotoViewerScreen;
