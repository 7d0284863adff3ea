const MorseComposer = ({children = null}) => children;

export default MorseComposer;
