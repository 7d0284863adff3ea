import {decodeEnvelope} from '../../../protocol/envelope';

const PHOTO_KIND = 3;
const VERSION_1_FRAGMENT_BYTES = 152;

const getLowestSetBit = mask => Math.log2(mask & -mask);

const storeDecodableBodies = transaction => {
  const photos = transaction.execute(
    'SELECT * FROM messages WHERE kind = ? AND missingMask != 0 AND NOT isDirect',
    [PHOTO_KIND],
  );
  for (const {localId, payload, missingMask} of photos) {
    const prefix = payload.slice(0, getLowestSetBit(missingMask) * VERSION_1_FRAGMENT_BYTES);
    const body = decodeEnvelope(prefix)?.body ?? null;
    transaction.execute('UPDATE messages SET body = ? WHERE localId = ?', [body, localId]);
  }
};

/** Keeps the visible start of each half-received photo, whose fragments ADD_DELIVERY_STATE drops. */
export const KEEP_PARTIAL_PHOTOS = [storeDecodableBodies];
