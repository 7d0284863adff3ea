import {defineTable, queryRows} from './table';

/** The newest known position of each member. A null `fixedAt` means that its age is unknown. */
export const positionTable = defineTable('positions');

export const rallyPointTable = defineTable('rallyPoints');

export const listRallyPointMessages = (transaction, packId) =>
  queryRows(
    transaction,
    'SELECT * FROM rallyPoints CROSS JOIN messages USING (localId) WHERE packId = ?',
    [packId],
  );
