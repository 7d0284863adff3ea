import AppText from '../../components/AppText';

const SettingsScreen = () => <AppText>SettingsScreen</AppText>;

export default SettingsScreen;
