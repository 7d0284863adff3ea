import AppError from '../AppError';
import {splitAtAntimeridian} from './geometry/bounds';
import countryBounds from './geometry/countryBounds.json';
import {
  AREA_MAX_ZOOM,
  COUNTRY_MAX_ZOOM,
  exceedsTileBundleLimit,
  MAX_TILE_BUNDLE_COUNT,
} from './geometry/tileBundles';
import {MapErrorCode} from './mapProvider';

export const defineCountryRegion = countryCode => ({
  id: countryCode,
  countryCode,
  ...countryBounds[countryCode],
  maxZoom: COUNTRY_MAX_ZOOM,
});

export const defineAreaRegion = ({name, bounds: {west, south, east, north}}) => ({
  id: `area-${[west, south, east, north].map(degrees => degrees.toFixed(4)).join('_')}`,
  name,
  west,
  south,
  east,
  north,
  maxZoom: AREA_MAX_ZOOM,
});

/** A region that crosses the antimeridian needs two tile regions. */
export const listTileRegions = region =>
  splitAtAntimeridian(region).map((bounds, index) => ({
    name: `${region.id}-${index}`,
    bounds,
    maxZoom: region.maxZoom,
  }));

export const assertWithinTileBundleLimit = (newRegion, storedRegions) => {
  const message = `region ${newRegion.id} exceeds the limit of ${MAX_TILE_BUNDLE_COUNT} tile bundles`;
  if (exceedsTileBundleLimit([newRegion])) {
    throw new AppError(MapErrorCode.TOO_LARGE, `${message} by itself`);
  }
  if (exceedsTileBundleLimit([...storedRegions, newRegion])) {
    throw new AppError(MapErrorCode.LIMIT_REACHED, `${message} with the stored regions`);
  }
};
