const PackSwitcherSheet = ({children = null}) => children;

export default PackSwitcherSheet;
