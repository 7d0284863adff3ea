import AppText from '../../components/AppText';

const WelcomeScreen = () => <AppText>WelcomeScreen</AppText>;

export default WelcomeScreen;
