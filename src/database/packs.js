import {defineTable} from './table';

export const packTable = defineTable('packs');
export const joinCardTable = defineTable('joinCards');
export const roleOperationTable = defineTable('roleOperations');
export const departureFrameTable = defineTable('departureFrames');

const welcomeTable = defineTable('welcomes');

export const saveWelcome = (transaction, {packId, nodeId, qrTexts}) =>
  welcomeTable.upsertRow(transaction, {packId, nodeId, qrTexts: JSON.stringify(qrTexts)});

export const findWelcomeQrTexts = (transaction, {packId, nodeId}) => {
  const row = welcomeTable.findRow(transaction, {packId, nodeId});
  return row && JSON.parse(row.qrTexts);
};
