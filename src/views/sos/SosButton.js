const SosButton = ({children = null}) => children;

export default SosButton;
