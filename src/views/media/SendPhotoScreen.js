import AppText from '../../components/AppText';

const SendPhotoScreen = () => <AppText>SendPhotoScreen</AppText>;

export default SendPhotoScreen;
