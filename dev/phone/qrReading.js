import decodeQR from 'qr/decode.js';

import {DARK_PALETTE} from '../../src/assets/palette';
import {loadImage} from './imageServices';

const CODE_SIDE_PX = 720;
const MARGIN_PX = 60;

const findVisibleCode = phones =>
  phones
    .filter(phone => phone.runtime && !phone.device.getControls().isLocked)
    .flatMap(phone => [...phone.frameWindow.document.querySelectorAll('[data-testid=qr-code] svg')])
    .find(svg => svg.checkVisibility({visibilityProperty: true}));

const rasterizeCode = async imageUri => {
  const sidePx = CODE_SIDE_PX + 2 * MARGIN_PX;
  const context = new OffscreenCanvas(sidePx, sidePx).getContext('2d');
  context.fillStyle = DARK_PALETTE.white;
  context.fillRect(0, 0, sidePx, sidePx);
  context.drawImage(await loadImage(imageUri), MARGIN_PX, MARGIN_PX, CODE_SIDE_PX, CODE_SIDE_PX);
  return context.getImageData(0, 0, sidePx, sidePx);
};

/** Returns a picture of the QR code that one of `phones` shows, or null. */
export const captureCodeImage = phones => {
  const svg = findVisibleCode(phones);
  const markup = svg && new XMLSerializer().serializeToString(svg);
  return markup ? `data:image/svg+xml;base64,${btoa(markup)}` : null;
};

/** Decodes the pixels of the picture. It rejects if the screen has drawn an unreadable code. */
export const decodeCodeImage = async imageUri =>
  decodeQR(await rasterizeCode(imageUri), {timeLimit: Infinity});
