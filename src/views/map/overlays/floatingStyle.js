import {applyOpacity, palette} from '../../../assets/palette';

/** The surface of everything that floats above the map. */
export const floatingStyle = {
  backgroundColor: palette.surface,
  boxShadow: `0 2px 6px ${applyOpacity(palette.black, 0.35)}`,
};

/** Text on and beside the map grows less, so that some map remains visible. */
export const MAX_MAP_FONT_SCALE = 1.3;
