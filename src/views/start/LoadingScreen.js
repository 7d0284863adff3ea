import AppText from '../../components/AppText';

const LoadingScreen = () => <AppText>LoadingScreen</AppText>;

export default LoadingScreen;
