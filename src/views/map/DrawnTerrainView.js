import PannableMap from './base/PannableMap';
import TerrainBackground from './base/TerrainBackground';

/** A MapView of an imaginary landscape, for sample positions. It must never show real ones. */
const DrawnTerrainView = props => (
  <PannableMap {...props} Background={TerrainBackground} testID="map-terrain" />
);

export default DrawnTerrainView;
