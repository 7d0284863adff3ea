const BAR_COUNT = 40;

/** The waveform of a note that is not yet recorded or decoded. */
export const SILENT_LEVELS = new Array(BAR_COUNT).fill(0);
