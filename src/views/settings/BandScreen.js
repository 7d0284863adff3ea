import AppText from '../../components/AppText';

const BandScreen = () => <AppText>BandScreen</AppText>;

export default BandScreen;
