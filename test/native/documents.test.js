import {device, resetDevice} from './mocks';
import {createDocuments} from '../../src/native/documents';

const INBOX_URI = 'file:///var/app/Documents/Inbox/Day%201.gpx';

const linking = jest.requireMock('expo-linking');
const sharing = jest.requireMock('expo-sharing');

beforeEach(() => resetDevice());

const listOpenedFiles = (runAction = () => {}) => {
  const uris = [];
  const stopWatching = createDocuments().watchOpenedFiles(uri => uris.push(uri));
  runAction();
  stopWatching();
  return uris;
};

test('reports the file that started the app once', async () => {
  await resetDevice({os: 'ios'});

  linking.receiveUrl(INBOX_URI);

  expect([listOpenedFiles(), listOpenedFiles()]).toEqual([[INBOX_URI], []]);
});

test("reports the file that started the app from Android's share sheet once", () => {
  sharing.receiveShare('content://downloads/7');

  expect([listOpenedFiles(), listOpenedFiles()]).toEqual([['content://downloads/7'], []]);
});

test.each([
  ['content://downloads/7', ['content://downloads/7']],
  ['https://example.org/route.gpx', []],
])("reports %s from Android's share sheet as %j", (value, expectedUris) => {
  sharing.receiveShare(value);

  const uris = listOpenedFiles(() => linking.receiveUrl('ridgecall://expo-sharing'));

  expect(uris).toEqual(expectedUris);
});

test('deletes the copy that iOS made once it is read', async () => {
  device.files.set(INBOX_URI, Uint8Array.of(1, 2));

  const bytes = await createDocuments().readFile(INBOX_URI, {assertSize: () => {}});

  expect(bytes).toEqual(Uint8Array.of(1, 2));
  expect(device.files.has(INBOX_URI)).toBe(false);
});

test("leaves the user's own file where it is", async () => {
  device.files.set('content://downloads/7', Uint8Array.of(1));

  await createDocuments().readFile('content://downloads/7', {assertSize: () => {}});

  expect(device.files.has('content://downloads/7')).toBe(true);
});
