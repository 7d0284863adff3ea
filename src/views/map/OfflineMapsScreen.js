import AppText from '../../components/AppText';

const OfflineMapsScreen = () => <AppText>OfflineMapsScreen</AppText>;

export default OfflineMapsScreen;
