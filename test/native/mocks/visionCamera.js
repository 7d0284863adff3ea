import times from 'lodash/times';
import {useEffect, useImperativeHandle} from 'react';

import {createFallibleFunctions} from './failures';

/** Nearest-neighbor scaling. `data` is a Uint32Array with one RGBA pixel per element. */
const resizePixels = (source, width, height) => {
  const sourceColumns = times(width, x => Math.floor((x * source.width) / width));
  const data = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const sourceOffset = Math.floor((y * source.height) / height) * source.width;
    const row = sourceColumns.map(column => source.data[sourceOffset + column]);
    data.set(row, y * width);
  }
  return {width, height, data};
};

const createImage = (camera, pixels) => {
  const {width, height, data} = pixels;
  const image = {
    width,
    height,
    resizeAsync: async (...size) => createImage(camera, resizePixels(pixels, ...size)),
    toRawPixelDataAsync: async () => ({width, height, buffer: data.buffer, pixelFormat: 'RGBA'}),
    dispose: () => camera.undisposedImages.delete(image),
  };
  camera.undisposedImages.add(image);
  return image;
};

export const createVisionCameraMock = device => {
  const cameraMethods = createFallibleFunctions(device, {
    takeSnapshot: () => {
      if (!device.camera.previewPixels) {
        throw new Error("Cannot take snapshot - PreviewView isn't ready yet!");
      }
      return createImage(device.camera, device.camera.previewPixels);
    },
  });

  const photoOutput = createFallibleFunctions(device, {
    capturePhotoToFile: () => {
      const uri = `${device.directories.temporary}VisionCamera_1.jpg`;
      device.files.set(uri, Uint8Array.of(0xff, 0xd8));
      return {filePath: new URL(uri).pathname};
    },
  });

  const Camera = ({ref, isActive, onPreviewStarted, onPreviewStopped, onError}) => {
    useImperativeHandle(ref, () => cameraMethods, []);
    useEffect(() => device.events.on('cameraError', onError), [onError]);
    useEffect(() => {
      const reportPreviewState = isActive ? onPreviewStarted : onPreviewStopped;
      reportPreviewState?.();
    }, [isActive, onPreviewStarted, onPreviewStopped]);
    return null;
  };

  const useObjectOutput = ({onObjectsScanned}) => {
    useEffect(() => device.events.on('objectsScanned', onObjectsScanned), [onObjectsScanned]);
    if (device.os === 'android') {
      throw new Error('CameraObjectOutput is not available on Android');
    }
    return {};
  };

  return {
    Camera,
    CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
    useObjectOutput,
    usePhotoOutput: () => photoOutput,
  };
};
