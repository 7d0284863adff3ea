import AppText from '../../components/AppText';

const AlertsScreen = () => <AppText>AlertsScreen</AppText>;

export default AlertsScreen;
