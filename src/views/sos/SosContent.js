import AppText from '../../components/AppText';

const SosContent = () => <AppText>SosContent</AppText>;

export default SosContent;
