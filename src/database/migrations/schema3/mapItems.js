import {decodeOrNull} from '../../../protocol/binary';
import {getRallyPointId} from '../../../protocol/mapItemBodies';
import {readPositionBody} from '../../../protocol/positionBody';

const convertRallyPoints = transaction => {
  const messages = transaction.execute(
    'SELECT localId, packId, senderNodeId, body FROM rallyPoints JOIN messages USING (localId)',
  );
  for (const message of messages) {
    const {name, latitude, longitude} = decodeOrNull(message.body, readPositionBody);
    transaction.execute("INSERT INTO places VALUES (?, ?, ?, 'rallyPoint', ?, ?, ?)", [
      message.localId,
      message.packId,
      getRallyPointId(message),
      name,
      latitude,
      longitude,
    ]);
  }
};

// `localId` is the message that added the row.
const ITEM_COLUMNS = `
  localId INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  packId TEXT NOT NULL,
  itemId INTEGER NOT NULL`;

export const ADD_MAP_ITEMS = [
  `CREATE TABLE places (${ITEM_COLUMNS},
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    PRIMARY KEY (localId, itemId)
  )`,
  `CREATE TABLE routes (${ITEM_COLUMNS},
    name TEXT NOT NULL,
    lengthM INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (localId)
  )`,
  // A null `name` is a removal.
  `CREATE TABLE mapItemEdits (${ITEM_COLUMNS},
    revision INTEGER NOT NULL,
    name TEXT,
    PRIMARY KEY (localId)
  )`,
  'CREATE TABLE savedImports (id INTEGER PRIMARY KEY AUTOINCREMENT, itemsJson TEXT NOT NULL UNIQUE)',
  convertRallyPoints,
  'DROP TABLE rallyPoints',
];
