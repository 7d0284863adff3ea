import {render, screen} from '@testing-library/react-native';
import encodeQR from 'qr';
import {createRef} from 'react';

import {device, resetDevice} from './mocks';
import CameraView from '../../src/native/CameraView';
import AndroidQrScannerView from '../../src/native/QrScannerView.android';
import IosQrScannerView from '../../src/native/QrScannerView.ios';

// The base32 length of 500 bytes.
const CODE_TEXT = 'RIDGECALL234567A'.repeat(50);
const PREVIEW_WIDTH_PX = 1080;
const PREVIEW_HEIGHT_PX = 1440;
const MODULE_SIZE_PX = 8;
const CODE_OFFSET_PX = 150;
const SCAN_DELAY_MS = 200;
const WHITE = 0xffffffff;
const BLACK = 0xff000000;

const createPreviewPixels = (modules = []) => {
  const data = new Uint32Array(PREVIEW_WIDTH_PX * PREVIEW_HEIGHT_PX).fill(WHITE);
  modules.forEach((row, y) => {
    const rowPixels = row.map(isDark => (isDark ? BLACK : WHITE));
    data.set(rowPixels, (CODE_OFFSET_PX + y) * PREVIEW_WIDTH_PX + CODE_OFFSET_PX);
  });
  return {width: PREVIEW_WIDTH_PX, height: PREVIEW_HEIGHT_PX, data};
};

const CODE_PIXELS = createPreviewPixels(encodeQR(CODE_TEXT, 'raw', {scale: MODULE_SIZE_PX}));

const scanPreview = pixels => {
  device.camera.previewPixels = pixels;
  return jest.advanceTimersByTimeAsync(SCAN_DELAY_MS);
};

let props;

jest.useFakeTimers();
beforeEach(async () => {
  await resetDevice();
  props = {isActive: true, onCodeScanned: jest.fn(), onError: jest.fn()};
});

describe('the Android scanner', () => {
  beforeEach(() => {
    render(<AndroidQrScannerView {...props} />);
  });

  test.each([
    ['a preview that is not ready', null],
    ['an image without a code', createPreviewPixels()],
  ])('decodes a code after %s', async (title, firstPixels) => {
    await scanPreview(firstPixels);

    await scanPreview(CODE_PIXELS);

    expect(props.onCodeScanned.mock.calls).toEqual([[CODE_TEXT]]);
  });

  test('disposes of the snapshot and its resized copy', async () => {
    await scanPreview(CODE_PIXELS);

    expect(device.camera.undisposedImages.size).toBe(0);
  });

  test('reports to the callback of the latest render', async () => {
    const latestCallback = jest.fn();
    screen.rerender(<AndroidQrScannerView {...props} onCodeScanned={latestCallback} />);

    await scanPreview(CODE_PIXELS);

    expect(latestCallback).toHaveBeenCalledWith(CODE_TEXT);
  });

  test.each([
    ['inactive', () => screen.rerender(<AndroidQrScannerView {...props} isActive={false} />)],
    ['unmounted', () => screen.unmount()],
  ])('stops scanning when it is %s', async (title, stopScanner) => {
    stopScanner();

    await scanPreview(CODE_PIXELS);

    expect(props.onCodeScanned).not.toHaveBeenCalled();
  });

  test('reports an unexpected snapshot failure', async () => {
    device.failures.takeSnapshot = new Error('OutOfMemoryError');

    await scanPreview(CODE_PIXELS);

    expect(props.onError).toHaveBeenCalledWith(device.failures.takeSnapshot);
  });
});

test('the iOS scanner reports only codes that contain text', async () => {
  await resetDevice({os: 'ios'});
  render(<IosQrScannerView {...props} />);

  device.events.emit('objectsScanned', [{value: undefined}, {value: CODE_TEXT}]);

  expect(props.onCodeScanned.mock.calls).toEqual([[CODE_TEXT]]);
});

test.each([
  ['Android scanner', 'android', AndroidQrScannerView],
  ['iOS scanner', 'ios', IosQrScannerView],
  ['camera', 'android', CameraView],
])('the %s reports a session error', async (title, os, View) => {
  await resetDevice({os});
  render(<View {...props} />);
  const error = new Error('Camera is in use');

  device.events.emit('cameraError', error);

  expect(props.onError).toHaveBeenCalledWith(error);
});

describe('capturePhoto', () => {
  const cameraRef = createRef();

  beforeEach(() => {
    render(<CameraView ref={cameraRef} {...props} />);
  });

  test('returns the file URI of the photo', async () => {
    const uri = await cameraRef.current.capturePhoto();

    expect([...device.files.keys()]).toEqual([uri]);
  });

  test('rejects with CAMERA_FAILED when the capture fails', async () => {
    device.failures.capturePhotoToFile = new Error('Camera is closed.');

    await expect(cameraRef.current.capturePhoto()).rejects.toMatchObject({code: 'CAMERA_FAILED'});
  });
});
