import AppText from '../../components/AppText';

const PackScreen = () => <AppText>PackScreen</AppText>;

export default PackScreen;
