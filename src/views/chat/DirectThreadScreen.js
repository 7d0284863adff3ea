import AppText from '../../components/AppText';

const DirectThreadScreen = () => <AppText>DirectThreadScreen</AppText>;

export default DirectThreadScreen;
