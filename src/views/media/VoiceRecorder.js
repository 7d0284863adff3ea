const VoiceRecorder = ({children = null}) => children;

export default VoiceRecorder;
