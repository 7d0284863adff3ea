import AppText from '../../components/AppText';

const JoinPackScreen = () => <AppText>JoinPackScreen</AppText>;

export default JoinPackScreen;
