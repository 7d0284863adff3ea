import AppText from '../../components/AppText';

const SosScreen = () => <AppText>SosScreen</AppText>;

export default SosScreen;
