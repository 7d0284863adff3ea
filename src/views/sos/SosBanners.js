const SosBanners = ({children = null}) => children;

export default SosBanners;
