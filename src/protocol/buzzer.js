// A trigger is the packet that sounds the buzzers of a pack's radios. It is not a frame: the radios
// decrypt it themselves, with the pack's buzzer key.
import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';

import {decodeOrNull, encodeUtf8} from './binary';
import {KEY_BYTES} from './keys';

/** A radio has eight channels, and the first carries the frames. */
export const MAX_BUZZER_KEY_COUNT = 7;

const KEY_LABEL = 'ridgecall/2/buzzer';

/** Any phone that pairs with a radio can read the result, which does not reveal `packKey`. */
export const deriveBuzzerKey = packKey =>
  hkdf(sha256, packKey, undefined, encodeUtf8(KEY_LABEL), KEY_BYTES);

/** The payload names the SOS, so that a phone can recognize one that its user has answered. */
export const encodeTriggerPayload = sosId => new BinaryWriter().fixed32(sosId).finish();

/** Returns the `sosId`, or null if `payload` is malformed. */
export const decodeTriggerPayload = payload => decodeOrNull(payload, reader => reader.fixed32());
