import {createLogState, hasGaps} from '../protocol/logState';
import {queryRow, queryRows, upsertRow} from './rows';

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
});

/** Returns an empty log if none is stored. */
export const getLog = (transaction, {packId, nodeId, stream}) => {
  const row = queryRow(
    transaction,
    'SELECT * FROM logs WHERE packId = ? AND nodeId = ? AND stream = ?',
    [packId, nodeId, stream],
  );
  return row ? parseLog(row) : createLog({packId, nodeId, stream});
};

export const listLogs = (transaction, packId) =>
  queryRows(transaction, 'SELECT * FROM logs WHERE packId = ? ORDER BY nodeId, stream', [
    packId,
  ]).map(parseLog);

export const saveLog = (transaction, log) => {
  upsertRow(transaction, 'logs', {
    ...log,
    heldRanges: JSON.stringify(log.heldRanges),
    gapCheckpoint: JSON.stringify(log.gapCheckpoint),
  });
  if (hasGaps(log)) {
    transaction.reportChange('gapsChanged', log.packId);
  }
};
