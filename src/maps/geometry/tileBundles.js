import sumBy from 'lodash/sumBy';

import {splitAtAntimeridian} from './bounds';
import {projectToWorld} from './mercator';

/** Mapbox refuses a download that takes a device past this many distinct tile bundles. */
export const MAX_TILE_BUNDLE_COUNT = 750;
export const COUNTRY_MAX_ZOOM = 10;
export const AREA_MAX_ZOOM = 14;
export const MEGABYTE_BYTES = 1_000_000;

// A tile bundle (a "tile pack" in Mapbox's docs) holds one band of one tileset, for the area of
// one tile at the band's first zoom. That makes `tileCount` tiles over the band's zoom levels.
// The style's tilesets are streets, terrain and, up to zoom 10, bathymetry.
const ZOOM_BANDS = [
  {firstZoom: 0, tilesetCount: 3, tileCount: 1365},
  {firstZoom: 6, tilesetCount: 3, tileCount: 341},
  {firstZoom: 11, tilesetCount: 2, tileCount: 85},
];
// For all tilesets together. Mapbox gives 290 MB for a region of about 6,000 tiles.
const MEAN_TILE_BYTES = 50_000;

const getTileRange = ({west, south, east, north}, zoom) => {
  const getTileIndex = fraction => Math.min(Math.floor(fraction * 2 ** zoom), 2 ** zoom - 1);
  const start = projectToWorld({latitude: north, longitude: west});
  const end = projectToWorld({latitude: south, longitude: east});
  return [start.x, start.y, end.x, end.y].map(getTileIndex);
};

/** Stops counting once the limit is exceeded, because a continent has millions of tiles. */
const countDistinctTiles = (regions, zoom) => {
  const tileKeys = new Set();
  const regionsAtZoom = regions.filter(region => region.maxZoom >= zoom);
  for (const bounds of regionsAtZoom.flatMap(splitAtAntimeridian)) {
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
  sumBy(ZOOM_BANDS, band => band.tilesetCount * countDistinctTiles(regions, band.firstZoom));

/** A rough figure, because the provider reports a region's size only while it downloads. */
export const estimateSizeBytes = regions =>
  MEAN_TILE_BYTES *
  sumBy(ZOOM_BANDS, band => band.tileCount * countDistinctTiles(regions, band.firstZoom));

export const exceedsTileBundleLimit = regions => countTileBundles(regions) > MAX_TILE_BUNDLE_COUNT;
