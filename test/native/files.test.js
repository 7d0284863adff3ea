import {device, resetDevice} from './mocks';
import {createFileCache} from '../../src/native/fileCache';
import {createImagePicker} from '../../src/native/imagePicker';
import {createImageResizer} from '../../src/native/imageResizer';

const CONTENT = Uint8Array.of(1, 2, 3);

const addFile = uri => {
  device.files.set(uri, CONTENT);
  return uri;
};
const listFiles = () => [...device.files.keys()];

beforeEach(() => resetDevice({os: 'ios'}));

describe('file cache', () => {
  const {deleteFile, clearCache} = createFileCache();

  test.each(['cache', 'temporary'])('deletes a file in the %s directory', async directory => {
    const uri = addFile(`${device.directories[directory]}photo.jpg`);

    await deleteFile(uri);

    expect(listFiles()).toEqual([]);
  });

  test('accepts the /private/var form of an iOS path', async () => {
    const uri = addFile(`${device.directories.temporary}photo.jpg`);

    await deleteFile(uri.replace('/var/', '/private/var/'));

    expect(listFiles()).toEqual([]);
  });

  test('accepts a missing file', async () => {
    await expect(deleteFile(`${device.directories.cache}missing.jpg`)).resolves.toBeUndefined();
  });

  test.each([
    'file:///storage/emulated/0/DCIM/photo.jpg',
    'file:///storage/emulated/0/tmp/cache/photo.jpg',
    'file:///data/user/0/app.ridgecall/cache-export/photo.jpg',
    'content://media/external/images/media/7',
  ])('keeps %s', async uri => {
    await resetDevice({os: 'android'});
    addFile(uri);

    await deleteFile(uri);

    expect(listFiles()).toEqual([uri]);
  });

  test('keeps a file whose path leaves the temporary directory', async () => {
    const uri = addFile(`${device.directories.document}photo.jpg`);

    await deleteFile(`${device.directories.temporary}../Documents/photo.jpg`);

    expect(listFiles()).toEqual([uri]);
  });

  test("clears media files but not the system's subdirectories", async () => {
    addFile(`${device.directories.cache}recording.m4a`);
    addFile(`${device.directories.temporary}photo.jpg`);
    const systemUri = addFile(`${device.directories.cache}com.apple.metal/shaders.data`);

    await clearCache();

    expect(listFiles()).toEqual([systemUri]);
  });
});

describe('image picker', () => {
  const {pickImage} = createImagePicker();

  test.each([
    ['the URI of the selection', {assets: [{uri: 'file:///copy.jpg'}]}, 'file:///copy.jpg'],
    ['null when the user cancels', {didCancel: true}, null],
  ])('returns %s', async (title, response, expectedUri) => {
    device.pickerResponse = response;

    expect(await pickImage()).toBe(expectedUri);
  });

  test.each([
    ['an error code', {errorCode: 'others', errorMessage: 'Unsupported file type'}],
    ['no asset', {assets: []}],
  ])('rejects when the response has %s', async (title, response) => {
    device.pickerResponse = response;

    await expect(pickImage()).rejects.toThrow('returned no image');
  });
});

describe('image resizer', () => {
  const {resizeToPng} = createImageResizer();

  test('returns the bytes of the output', async () => {
    expect(await resizeToPng(addFile('file:///photo.jpg'), 256)).toEqual(CONTENT);
  });

  test('deletes the output file and keeps the source', async () => {
    const sourceUri = addFile(`${device.directories.cache}photo.jpg`);

    await resizeToPng(sourceUri, 256);

    expect(listFiles()).toEqual([sourceUri]);
  });

  test('rejects when the source cannot be loaded', async () => {
    const result = resizeToPng('file:///missing.heic', 256);

    await expect(result).rejects.toThrow('Unable to load');
  });
});
