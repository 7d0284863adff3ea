import AppText from '../../components/AppText';

const StartScreen = () => <AppText>StartScreen</AppText>;

export default StartScreen;
