import AppText from '../../components/AppText';

const RadioScreen = () => <AppText>RadioScreen</AppText>;

export default RadioScreen;
