import AppText from '../../components/AppText';

const VoiceContent = () => <AppText>VoiceContent</AppText>;

export default VoiceContent;
