import {radius} from '../../../assets/theme';

/** The surface of everything that floats above the map. */
export const getFloatingStyle = colors => ({
  backgroundColor: colors.surface,
  boxShadow: `0 2px 6px ${colors.shadow}`,
});

/** Text on and beside the map grows less, so that some map remains visible. */
export const MAX_MAP_FONT_SCALE = 1.3;

/** The map continues behind the rounded corners of the panel below it. */
export const PANEL_OVERLAP = radius.sheet;
