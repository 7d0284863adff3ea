const SosAlarmOverlay = ({children = null}) => children;

export default SosAlarmOverlay;
