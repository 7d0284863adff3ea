import AppText from '../../components/AppText';

const CreatePackScreen = () => <AppText>CreatePackScreen</AppText>;

export default CreatePackScreen;
