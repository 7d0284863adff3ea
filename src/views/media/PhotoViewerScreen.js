import AppText from '../../components/AppText';

const PhotoViewerScreen = () => <AppText>PhotoViewerScreen</AppText>;

export default PhotoViewerScreen;
