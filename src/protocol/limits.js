import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../timeUnits';

export const MAX_FRAME_BYTES = 200;
export const MAX_TEXT_BYTES = 160;
export const MAX_MEDIA_BYTES = 1400;
export const MAX_MEMBER_COUNT = 64;
export const MAX_PACK_NAME_LENGTH = 24;
export const MAX_CALLSIGN_LENGTH = 12;
export const MAX_RALLY_NAME_LENGTH = 20;
export const DEFAULT_HOP_LIMIT = 3;

export const MAX_ROLE_OPERATIONS_PER_SIGNER = 1024;
/** A sequence number that is further than this above the head of its log is implausible. */
export const MAX_SEQUENCE_LEAD = 2 ** 14;
/** Senders per pack whose frames are stored although their admission has not arrived. */
export const MAX_UNKNOWN_SENDER_COUNT = 64;

export const JOIN_CARD_LIFETIME_MS = 10 * MINUTE_MS;
export const SOS_REPEAT_INTERVAL_MS = 30 * SECOND_MS;
/** The interval of a confirmed SOS. */
export const SOS_UPDATE_INTERVAL_MS = 2 * MINUTE_MS;
/** After this time without an attempt or update, the sender of an SOS counts as silent. */
export const SOS_SILENCE_THRESHOLD_MS = 5 * MINUTE_MS;
/** An SOS also goes to each pack that was heard within this time. */
export const SOS_PACK_WINDOW_MS = 24 * HOUR_MS;
/** Covers an absence of 14 days, and a day in which to catch up. */
export const MESSAGE_REPAIR_WINDOW_MS = 15 * DAY_MS;
export const MEDIA_REPAIR_WINDOW_MS = 48 * HOUR_MS;
/** A member whose phone runs and is in reach is heard within this time. */
export const SILENCE_THRESHOLD_MS = 20 * MINUTE_MS;
/** After this time an incomplete voice note or photo is shown as partial. */
export const FRAGMENT_TIMEOUT_MS = 60 * SECOND_MS;
