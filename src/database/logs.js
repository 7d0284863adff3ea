import {createLogState} from '../protocol/logState';
import {defineTable} from './table';

const logTable = defineTable('logs');

const parseLog = row => ({
  ...row,
  heldRanges: JSON.parse(row.heldRanges),
  gapCheckpoint: JSON.parse(row.gapCheckpoint),
});

export const createLog = ({packId, nodeId, stream}, historyStart) => ({
  packId,
  nodeId,
  stream,
  ...createLogState(historyStart),
  changedAt: 0,
  isReported: true,
});

/** Returns an empty log if none is stored. */
export const getLog = (transaction, {packId, nodeId, stream}) => {
  const row = logTable.findRow(transaction, {packId, nodeId, stream});
  return row ? parseLog(row) : createLog({packId, nodeId, stream});
};

export const listLogs = (transaction, packId) =>
  logTable.listRows(transaction, {packId}).map(parseLog);

export const saveLog = (transaction, log) => {
  logTable.upsertRow(transaction, {
    ...log,
    heldRanges: JSON.stringify(log.heldRanges),
    gapCheckpoint: JSON.stringify(log.gapCheckpoint),
  });
};

export const markLogsUnreported = (transaction, {packId, nodeId}) =>
  logTable.updateRows(transaction, {packId, nodeId}, {isReported: false});
