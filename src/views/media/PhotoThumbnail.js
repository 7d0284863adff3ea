import {View} from 'react-native';

import {createStyleHook} from '../../assets/theme';
import {getPhotoImage} from '../../redux/media';
import ProgressiveImage from './ProgressiveImage';
import {useDecodedMedia} from './useDecodedMedia';

/** The photo `content` beside a message's summary. It needs a `key` per message. */
const PhotoThumbnail = ({content, style}) => {
  const styles = useStyles();
  const {result: image} = useDecodedMedia(getPhotoImage, content.data);
  return (
    <View testID="photo-thumbnail" style={[styles.frame, style]}>
      {image && <ProgressiveImage uri={image.uri} />}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  frame: {
    width: 48,
    height: 48,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));

export default PhotoThumbnail;
