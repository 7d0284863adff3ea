import {FRAGMENT_BYTES} from '../../../src/protocol/fragments';
import {openFrame, sealFrame} from '../../../src/protocol/frame';

const PACK_KEY = new Uint8Array(32).fill(7);
const FIELDS = {
  packId: '0102030405060708',
  msgId: 5,
  senderNodeId: 0xa1b2c3d4,
  kind: 1,
  fragmentIndex: 0,
  fragmentCount: 1,
  isRepair: false,
  isDirect: false,
  data: Uint8Array.of(1, 2, 3),
};
const findPackKey = () => PACK_KEY;

test('a full fragment with the longest header makes a frame of exactly 200 bytes', () => {
  const fields = {...FIELDS, fragmentCount: 2, ageMs: null, data: new Uint8Array(FRAGMENT_BYTES)};

  expect(sealFrame(fields, PACK_KEY)).toHaveLength(200);
});

test('refuses to seal a frame that would exceed 200 bytes', () => {
  const fields = {...FIELDS, data: new Uint8Array(154)};

  expect(() => sealFrame(fields, PACK_KEY)).toThrow('frame length must be from 1 to 200, got 201');
});

test('uses a new nonce for each frame', () => {
  expect(sealFrame(FIELDS, PACK_KEY)).not.toEqual(sealFrame(FIELDS, PACK_KEY));
});

test('rejects a frame with any one byte changed', () => {
  const frame = sealFrame(FIELDS, PACK_KEY);

  const results = [...frame].map((byte, index) =>
    openFrame(frame.with(index, byte ^ 1), findPackKey),
  );

  expect(results.filter(Boolean)).toEqual([]);
});

test('rejects a frame sealed with another key', () => {
  const frame = sealFrame(FIELDS, new Uint8Array(32));

  expect(openFrame(frame, findPackKey)).toBeNull();
});

test('rejects a frame of an unknown pack', () => {
  const frame = sealFrame(FIELDS, PACK_KEY);

  expect(openFrame(frame, () => undefined)).toBeNull();
});
