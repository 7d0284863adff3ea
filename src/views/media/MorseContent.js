import AppText from '../../components/AppText';

const MorseContent = () => <AppText>MorseContent</AppText>;

export default MorseContent;
