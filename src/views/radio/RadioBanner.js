const RadioBanner = ({children = null}) => children;

export default RadioBanner;
