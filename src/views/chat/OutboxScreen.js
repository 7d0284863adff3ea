import AppText from '../../components/AppText';

const OutboxScreen = () => <AppText>OutboxScreen</AppText>;

export default OutboxScreen;
