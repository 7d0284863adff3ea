import AppText from '../../components/AppText';

const PhotoContent = () => <AppText>PhotoContent</AppText>;

export default PhotoContent;
