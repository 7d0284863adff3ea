import AppText from '../../components/AppText';

const MorseSpeedScreen = () => <AppText>MorseSpeedScreen</AppText>;

export default MorseSpeedScreen;
