import AppText from '../../components/AppText';

const PositionContent = () => <AppText>PositionContent</AppText>;

export default PositionContent;
