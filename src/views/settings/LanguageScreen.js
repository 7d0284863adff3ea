import AppText from '../../components/AppText';

const LanguageScreen = () => <AppText>LanguageScreen</AppText>;

export default LanguageScreen;
