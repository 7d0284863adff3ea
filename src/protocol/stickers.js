import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {assertInRange} from './binary';

/** The type byte is the index in this list plus one. New types are appended. */
export const STICKER_TYPES = [
  'stop',
  'comingToYou',
  'needHelp',
  'rallyPoint',
  'ok',
  'wait',
  'danger',
  'turningBack',
  'arrived',
];
const URGENT_STICKER_TYPES = ['stop', 'needHelp', 'danger'];
const LOCATED_STICKER_TYPES = ['needHelp', 'danger'];

const MAX_ARGUMENT = 2 ** 24 - 1;

export const isUrgentSticker = content => URGENT_STICKER_TYPES.includes(content.sticker);

/** Such a sticker is followed by a report of its sender's position. */
export const isLocatedSticker = content => LOCATED_STICKER_TYPES.includes(content.sticker);

/** `argument` is the minutes of a 'wait' sticker, and otherwise zero. */
export const encodeSticker = ({sticker, argument = 0}) => {
  const typeByte = STICKER_TYPES.indexOf(sticker) + 1;
  assertInRange(`type byte of sticker ${sticker}`, typeByte, 1, STICKER_TYPES.length);
  assertInRange('argument', argument, 0, MAX_ARGUMENT);
  return new BinaryWriter().fixed32(argument * 256 + typeByte).finish();
};

export const readSticker = reader => {
  const code = reader.fixed32();
  return {sticker: STICKER_TYPES[(code & 0xff) - 1] ?? 'unknown', argument: code >>> 8};
};
