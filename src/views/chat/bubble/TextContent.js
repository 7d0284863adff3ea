import AppText from '../../../components/AppText';

const TextContent = ({message}) => <AppText>{message.content.text}</AppText>;

export default TextContent;
