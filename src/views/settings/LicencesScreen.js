import AppText from '../../components/AppText';

const LicencesScreen = () => <AppText>LicencesScreen</AppText>;

export default LicencesScreen;
