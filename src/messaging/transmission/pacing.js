import {getFragmentCount} from '../../protocol/fragments';
import {getFrameLength} from '../../protocol/frame';
import {DEFAULT_HOP_LIMIT} from '../../protocol/limits';
import {getStream, Stream} from '../../protocol/messageId';
import {getAirtimeMs} from '../../radio/airtime';

/** The time in which the relays of a short flooded frame end. */
export const FLOOD_DURATION_MS = 1500;
// The interval between flooded frames, in multiples of their airtime.
const FLOOD_PACING_FACTOR = 4;
// The radio's mean backoff on a quiet channel.
const LOCAL_GAP_MS = 70;
const PARITY_RATIO = 0.4;
// A text of the maximum length has this many fragments.
const MAX_FLOODED_FRAGMENT_COUNT = 2;

/** A frame is either flooded or local: heard only by the radios in direct range. */
export const getHopLimit = isFlooded => (isFlooded ? DEFAULT_HOP_LIMIT : 0);

/** A burst goes to the neighbors, with parity. Farther phones request it from them. */
export const isSentAsBurst = fragmentCount => fragmentCount > MAX_FLOODED_FRAGMENT_COUNT;

/** During a surge, inventories spread these messages without floods. */
export const isShortChat = ({msgId, fragmentCount}) =>
  getStream(msgId) === Stream.MESSAGE && !isSentAsBurst(fragmentCount);

/** Returns the number of frames that usually brings `fragmentCount` fragments across a lossy link. */
export const addParity = fragmentCount => Math.round(fragmentCount * (1 + PARITY_RATIO));

/** Returns the number of frames in the first transmission of a payload. */
export const countFirstFrames = payloadLength => {
  const fragmentCount = getFragmentCount(payloadLength);
  return isSentAsBurst(fragmentCount) ? addParity(fragmentCount) : fragmentCount;
};

/** Returns the airtime of the first transmission of a payload, after `sentFrameCount` of its frames. */
export const getPayloadAirtimeMs = (payloadLength, sentFrameCount = 0) =>
  (countFirstFrames(payloadLength) - sentFrameCount) * getAirtimeMs(getFrameLength(payloadLength));

/** Returns the time from the start of a frame until the next paced one may start. */
export const getFrameIntervalMs = (frameLength, isFlooded) =>
  isFlooded
    ? FLOOD_PACING_FACTOR * getAirtimeMs(frameLength)
    : getAirtimeMs(frameLength) + LOCAL_GAP_MS;

export const getBurstDurationMs = ({payloadLength, frameCount, isFlooded}) =>
  frameCount * getFrameIntervalMs(getFrameLength(payloadLength), isFlooded);
