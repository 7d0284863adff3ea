import AppText from '../../components/AppText';

const StartFailureScreen = () => <AppText>StartFailureScreen</AppText>;

export default StartFailureScreen;
