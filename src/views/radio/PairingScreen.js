import AppText from '../../components/AppText';

const PairingScreen = () => <AppText>PairingScreen</AppText>;

export default PairingScreen;
