import AppText from '../../components/AppText';

const AddMemberScreen = () => <AppText>AddMemberScreen</AppText>;

export default AddMemberScreen;
