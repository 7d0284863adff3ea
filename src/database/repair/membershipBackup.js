// Without these few rows a pack's keys are useless, so a copy of them is kept outside the database.
import {base64} from '@scure/base';

const TABLE_NAMES = ['packs', 'members', 'roleOperations', 'logs'];

const encodeBlob = (key, value) =>
  value instanceof Uint8Array ? {blob: base64.encode(value)} : value;
const decodeBlob = (key, value) => (value?.blob ? base64.decode(value.blob) : value);

export const createMembershipBackup = transaction => {
  const entries = TABLE_NAMES.map(name => [name, transaction.execute(`SELECT * FROM ${name}`)]);
  return JSON.stringify(Object.fromEntries(entries), encodeBlob);
};

/** Returns the rows of `backupText` by table name. */
export const parseMembershipBackup = backupText => JSON.parse(backupText, decodeBlob);
