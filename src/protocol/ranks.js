import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {sha256} from '@noble/hashes/sha2.js';
import {createView} from '@noble/hashes/utils.js';
import sortBy from 'lodash/sortBy';

import {assertInRange} from './binary';

/**
 * A status names a member by its rank, which is its index in a list of nodeIds.
 *
 * @typedef {object} Ranking
 * @property {number[]} nodeIds Those of the active members, in ascending order.
 * @property {number} digest Equal on two phones if their ranks denote the same members.
 */

const UNRANKED_MARKER = 0xff;

/** @returns {Ranking} */
export const createRanking = activeNodeIds => {
  const nodeIds = sortBy(activeNodeIds);
  const writer = new BinaryWriter();
  nodeIds.forEach(nodeId => writer.fixed32(nodeId));
  return {nodeIds, digest: createView(sha256(writer.finish())).getUint32(0, true)};
};

/** Writes the rank of `nodeId` in `rankedNodeIds` or, if it has none, a marker and the nodeId. */
export const writeMember = (writer, nodeId, rankedNodeIds) => {
  const rank = rankedNodeIds.indexOf(nodeId);
  return rank >= 0
    ? writer.raw(Uint8Array.of(rank))
    : writer.raw(Uint8Array.of(UNRANKED_MARKER)).fixed32(nodeId);
};

export const readMember = (reader, rankedNodeIds) => {
  const rank = reader.readByte();
  return rank === UNRANKED_MARKER
    ? reader.fixed32()
    : rankedNodeIds[assertInRange('rank', rank, 0, rankedNodeIds.length - 1)];
};

const getBitmapLength = rankedNodeIds => Math.ceil(rankedNodeIds.length / 8);

/** Writes one bit per rank, set if `isIncluded(nodeId)`. */
export const writeBitmap = (writer, isIncluded, rankedNodeIds) => {
  const bitmap = new Uint8Array(getBitmapLength(rankedNodeIds));
  rankedNodeIds.forEach((nodeId, rank) => {
    bitmap[rank >> 3] |= Number(isIncluded(nodeId)) << (rank & 7);
  });
  return writer.raw(bitmap);
};

/** Returns the nodeIds whose bits are set. */
export const readBitmap = (reader, rankedNodeIds) => {
  const bitmap = reader.readRawBytes(getBitmapLength(rankedNodeIds));
  return rankedNodeIds.filter((_, rank) => bitmap[rank >> 3] & (1 << (rank & 7)));
};
