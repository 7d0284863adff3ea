import {File, Paths} from 'expo-file-system';

// Room for the database's journal, and for days of messages around an SOS.
const RESERVE_BYTES = 4 * 1024 * 1024;

/** A file that takes up disk space until an SOS needs it. The system may empty the cache, so it is a document. */
export const createSpaceReserve = () => {
  const file = new File(Paths.document, 'sos-reserve.bin');

  const releaseSpace = () => {
    if (file.exists) {
      file.delete();
    }
  };

  const reserveSpace = () => {
    try {
      if (!file.exists || file.size < RESERVE_BYTES) {
        file.write(new Uint8Array(RESERVE_BYTES));
      }
    } catch {
      // The disk is already full. The part that fitted stays reserved, and the next start tries again.
    }
  };

  return {reserveSpace, releaseSpace};
};
