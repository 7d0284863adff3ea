import AppText from '../../components/AppText';

const CompassScreen = () => <AppText>CompassScreen</AppText>;

export default CompassScreen;
