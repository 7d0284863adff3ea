import {View} from 'react-native';

import {contentStyles} from './contentStyles';
import PhotoThumbnail from './PhotoThumbnail';

// The list recycles bubbles. The key keeps one message's picture from the next.
const PhotoContent = ({message, onLongPress}) => (
  <View style={contentStyles.fullWidth}>
    <PhotoThumbnail key={message.localId} message={message} onLongPress={onLongPress} />
  </View>
);

export default PhotoContent;
