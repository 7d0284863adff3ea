import AppText from '../../components/AppText';

const ChatScreen = () => <AppText>ChatScreen</AppText>;

export default ChatScreen;
