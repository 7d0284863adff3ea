import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {ed25519, x25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes, createView, randomBytes} from '@noble/hashes/utils.js';

import {encodeUtf8} from './binary';

export const KEY_BYTES = 32;
export const PACK_ID_BYTES = 8;
export const SIGNATURE_BYTES = 64;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const BOX_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;

// The default window of 6 builds a table on first use that stalls Hermes three times as long.
ed25519.Point.BASE.precompute(3);

export const generatePackId = () => bytesToHex(randomBytes(PACK_ID_BYTES));

export const generatePackKey = () => randomBytes(KEY_BYTES);

export const getNodeId = publicKey => createView(sha256(publicKey)).getUint32(0, true);

/** An Ed25519 key pair. Its Montgomery form is the X25519 pair. */
export const generateIdentity = () => {
  const {secretKey, publicKey} = ed25519.keygen();
  return {secretKey, publicKey, nodeId: getNodeId(publicKey)};
};

export const isValidPublicKey = publicKey =>
  ed25519.utils.isValidPublicKey(publicKey, false) &&
  !ed25519.Point.fromBytes(publicKey).isSmallOrder();

/** Both sides get the same key: the two public keys enter the derivation in sorted order. */
export const deriveSharedKey = ({secretKey, publicKey}, peerPublicKey, label) => {
  const sharedSecret = x25519.getSharedSecret(
    ed25519.utils.toMontgomerySecret(secretKey),
    ed25519.utils.toMontgomery(peerPublicKey),
  );
  const publicKeys = [bytesToHex(publicKey), bytesToHex(peerPublicKey)].sort();
  const info = encodeUtf8([label, ...publicKeys].join(' '));
  return hkdf(sha256, sharedSecret, undefined, info, KEY_BYTES);
};

/** Returns a random nonce, followed by the ChaCha20-Poly1305 ciphertext and tag. */
export const sealBox = (key, plaintext, associatedData) => {
  const nonce = randomBytes(NONCE_BYTES);
  return concatBytes(nonce, chacha20poly1305(key, nonce, associatedData).encrypt(plaintext));
};

/** Returns the plaintext, or null if `box` fails authentication. */
export const openBox = (key, box, associatedData) => {
  if (box.length < BOX_OVERHEAD_BYTES) {
    return null;
  }
  const cipher = chacha20poly1305(key, box.subarray(0, NONCE_BYTES), associatedData);
  try {
    return cipher.decrypt(box.subarray(NONCE_BYTES));
  } catch {
    // The cipher reports an invalid tag as a plain Error.
    return null;
  }
};
