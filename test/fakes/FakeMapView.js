/** The stand-in for Mapbox's view is the terrain drawing that the demo uses. */
export {default} from '../../src/views/map/base/DrawnTerrainView';
