import AppText from '../../components/AppText';

const PacksScreen = () => <AppText>PacksScreen</AppText>;

export default PacksScreen;
