import Clipboard from '@react-native-clipboard/clipboard';

export const createClipboard = () => ({copyText: text => Clipboard.setString(text)});
