import {useSelector} from 'react-redux';

import {selectMessage} from '../../redux/messages';
import PhotoViewer from './PhotoViewer';

const PhotoViewerScreen = ({route}) => {
  const message = useSelector(state => selectMessage(state, route.params.localId));
  // The message disappears with its pack, and the navigator then closes this screen.
  return message && <PhotoViewer message={message} />;
};

export default PhotoViewerScreen;
