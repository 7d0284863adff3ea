import GridBackground from './GridBackground';
import PannableMap from './PannableMap';

/** The MapView for areas without a downloaded map. */
const GridMapView = props => (
  <PannableMap {...props} Background={GridBackground} testID="map-grid" />
);

export default GridMapView;
