import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {getPhotoImage} from '../../redux/media';
import {selectMessage} from '../../redux/messages';
import ArrivalProgress from './ArrivalProgress';
import ProgressiveImage from './ProgressiveImage';
import {useDecodedMedia} from './useDecodedMedia';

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
      <View accessible role="img" aria-label={t('content.photo')} style={styles.picture}>
        {image && <ProgressiveImage uri={image.uri} resizeMode="contain" />}
      </View>
      <View style={styles.footer}>
        {message.status === 'pending' && <ArrivalProgress message={message} />}
      </View>
    </View>
  );
};

const PhotoViewerScreen = ({route}) => {
  const message = useSelector(state => selectMessage(state, route.params.localId));
  // The message disappears with its pack, and the navigator then closes this screen.
  return message && <PhotoViewer message={message} />;
};

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.black},
  picture: {flex: 1},
  // The height is reserved, so that the picture stays in place when the progress disappears.
  footer: {minHeight: 80, padding: 16},
}));

export default PhotoViewerScreen;
