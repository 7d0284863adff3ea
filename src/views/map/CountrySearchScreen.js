import AppText from '../../components/AppText';

const CountrySearchScreen = () => <AppText>CountrySearchScreen</AppText>;

export default CountrySearchScreen;
