// The country outlines of Natural Earth, which are in the public domain.
import countries from 'i18n-iso-countries';
import {feature as convertToGeoJson} from 'topojson-client';

// Kosovo has no numeric ISO code.
const CODE_BY_NAME = {Kosovo: 'XK'};

/**
 * Lists each landmass of the TopoJSON `atlas` as {countryCode, rings}. A disputed area has no
 * `countryCode`. Antarctica is left out, because its outline surrounds a pole.
 */
export const listLandmasses = atlas =>
  convertToGeoJson(atlas, atlas.objects.countries)
    .features.flatMap(({id, properties, geometry: {type, coordinates}}) => {
      const countryCode = CODE_BY_NAME[properties.name] ?? countries.numericToAlpha2(id);
      const polygons = type === 'Polygon' ? [coordinates] : coordinates;
      return polygons.map(rings => ({countryCode, rings}));
    })
    .filter(({countryCode}) => countryCode !== 'AQ');

/** Adds whole turns to `longitude` until it is within 180 degrees of `referenceLongitude`. */
export const unwrapLongitude = (longitude, referenceLongitude) =>
  longitude + 360 * Math.round((referenceLongitude - longitude) / 360);
