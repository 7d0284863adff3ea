import sumBy from 'lodash/sumBy';

import {splitAtAntimeridian} from './bounds';
import {projectToWorld} from './mercator';

/** Mapbox refuses a download that takes a device past this many distinct tile bundles. */
export const MAX_TILE_BUNDLE_COUNT = 750;
export const COUNTRY_MAX_ZOOM = 10;
export const AREA_MAX_ZOOM = 14;

// A tile bundle (a "tile pack" in Mapbox's docs) holds one band of one tileset, for the area of
// one tile at the band's first zoom.
// The style's tilesets are streets, terrain and, up to zoom 10, bathymetry.
const ZOOM_BANDS = [
  {firstZoom: 0, tilesetCount: 3},
  {firstZoom: 6, tilesetCount: 3},
  {firstZoom: 11, tilesetCount: 2},
];

const getTileRange = ({west, south, east, north}, zoom) => {
  const getTileIndex = fraction => Math.min(Math.floor(fraction * 2 ** zoom), 2 ** zoom - 1);
  const start = projectToWorld({latitude: north, longitude: west});
  const end = projectToWorld({latitude: south, longitude: east});
  return [start.x, start.y, end.x, end.y].map(getTileIndex);
};

/** Stops counting once the limit is exceeded, because a continent has millions of tiles. */
const countDistinctTiles = (regions, zoom) => {
  const tileKeys = new Set();
  for (const bounds of regions.flatMap(splitAtAntimeridian)) {
    const [left, top, right, bottom] = getTileRange(bounds, zoom);
    for (let column = left; column <= right && tileKeys.size <= MAX_TILE_BUNDLE_COUNT; column++) {
      for (let row = top; row <= bottom; row++) {
        tileKeys.add(`${column}/${row}`);
      }
    }
  }
  return tileKeys.size;
};

/** `regions` are bounds with a `maxZoom`. The result is exact up to MAX_TILE_BUNDLE_COUNT. */
export const countTileBundles = regions =>
  sumBy(ZOOM_BANDS, ({firstZoom, tilesetCount}) => {
    const bandRegions = regions.filter(region => region.maxZoom >= firstZoom);
    return tilesetCount * countDistinctTiles(bandRegions, firstZoom);
  });

export const exceedsTileBundleLimit = regions => countTileBundles(regions) > MAX_TILE_BUNDLE_COUNT;
