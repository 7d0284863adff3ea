const LiveSharingBanner = ({children = null}) => children;

export default LiveSharingBanner;
