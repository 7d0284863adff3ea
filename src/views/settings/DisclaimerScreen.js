import AppText from '../../components/AppText';

const DisclaimerScreen = () => <AppText>DisclaimerScreen</AppText>;

export default DisclaimerScreen;
