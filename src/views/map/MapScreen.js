import AppText from '../../components/AppText';

const MapScreen = () => <AppText>MapScreen</AppText>;

export default MapScreen;
