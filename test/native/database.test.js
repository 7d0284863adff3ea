import {device, resetDevice} from './mocks';
import {createDatabase} from '../../src/native/database';

const openTestDatabase = async () => {
  const database = createDatabase();
  await database.open();
  database.execute('CREATE TABLE items (value)');
  return database;
};

beforeEach(() => resetDevice());

test.each([
  ['a number', 1.5, 1.5],
  ['text', "Köln's 🏔", "Köln's 🏔"],
  ['a boolean', true, 1],
  ['null', null, null],
  ['bytes', Uint8Array.of(0, 255), Uint8Array.of(0, 255)],
  ['a subarray', Uint8Array.of(1, 2, 3, 4).subarray(1, 3), Uint8Array.of(2, 3)],
])('stores and reads %s', async (description, parameter, expectedValue) => {
  const database = await openTestDatabase();

  database.execute('INSERT INTO items VALUES (?)', [parameter]);

  expect(database.execute('SELECT value FROM items')).toEqual([{value: expectedValue}]);
});

test('rejects an empty BLOB instead of storing NULL', async () => {
  const database = await openTestDatabase();

  const insertEmptyBlob = () =>
    database.execute('INSERT INTO items VALUES (?)', [new Uint8Array()]);

  expect(insertEmptyBlob).toThrow(RangeError);
});

test('accepts a statement as soon as an asynchronous COMMIT resolves', async () => {
  const database = await openTestDatabase();
  database.execute('BEGIN');
  database.execute('INSERT INTO items VALUES (7)');

  await database.executeAsync('COMMIT');

  expect(database.execute('SELECT value FROM items')).toEqual([{value: 7}]);
});

test('keeps the connection when it is opened twice', async () => {
  const database = await openTestDatabase();

  await database.open();

  expect(database.execute('SELECT value FROM items')).toEqual([]);
});

test('opens after a JavaScript reload left the native connection open', async () => {
  await openTestDatabase();
  device.sqlite.isConnectionOpen = false;
  const database = createDatabase();

  await database.open();

  expect(database.execute('SELECT name FROM sqlite_schema')).toEqual([{name: 'items'}]);
});

test('is empty when it is reopened after deleteFile', async () => {
  const database = await openTestDatabase();

  await database.deleteFile();
  await database.open();

  expect(database.execute('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('leaves no file when deleteFile precedes the first open', async () => {
  await createDatabase().deleteFile();

  expect(device.sqlite.file).toBeNull();
});

test('rejects a statement before open', () => {
  expect(() => createDatabase().execute('SELECT 1')).toThrow('not open');
});

describe('replaceFile', () => {
  let database;

  beforeEach(async () => {
    database = await openTestDatabase();
  });

  const listTableNames = () =>
    database.execute('SELECT name FROM sqlite_schema').map(row => row.name);
  const createNewTable = () => database.execute('CREATE TABLE replacement (value)');

  test('keeps only the new content', async () => {
    await database.replaceFile(createNewTable);

    expect(listTableNames()).toEqual(['replacement']);
    expect(device.files.size).toBe(0);
  });

  test('keeps the previous content if the new one fails', async () => {
    const previousNames = listTableNames();

    const replacement = database.replaceFile(() => Promise.reject(new Error('disk is full')));

    await expect(replacement).rejects.toThrow('disk is full');
    expect(listTableNames()).toEqual(previousNames);
  });

  test('is undone by the next start if the process dies meanwhile', async () => {
    const previousNames = listTableNames();
    database.replaceFile(() => new Promise(createNewTable));
    Object.assign(device.sqlite, {isConnectionOpen: false, isNativeConnectionOpen: false});

    database = createDatabase();
    await database.open();

    expect(listTableNames()).toEqual(previousNames);
  });
});
