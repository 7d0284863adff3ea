import decodeQR from 'qr/decode.js';

// Decoding blocks the JavaScript thread, so the image size is limited and scans are spaced.
const MAX_PIXEL_COUNT = 500_000;
const SCAN_DELAY_MS = 200;

/** The snapshot is an ARGB_8888 bitmap, whose bytes are in RGBA order. */
const readPixels = async snapshot => {
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (snapshot.width * snapshot.height)));
  let image;
  try {
    image = await snapshot.resizeAsync(
      Math.floor(snapshot.width * scale),
      Math.floor(snapshot.height * scale),
    );
    const {width, height, buffer} = await image.toRawPixelDataAsync();
    return {width, height, data: new Uint8Array(buffer)};
  } finally {
    image?.dispose();
    snapshot.dispose();
  }
};

const decodePixels = pixels => {
  try {
    return decodeQR(pixels);
  } catch (error) {
    // A plain Error means that the image has no readable code. Subclasses mean invalid input.
    if (error.name === 'Error') {
      return null;
    }
    throw error;
  }
};

const scanSnapshot = async takeSnapshot => {
  try {
    return decodePixels(await readPixels(await takeSnapshot()));
  } catch (error) {
    if (error.message.includes("PreviewView isn't ready")) {
      return null;
    }
    throw error;
  }
};

/** Scans snapshots for a QR code until an error occurs or the returned function is called. */
export const startSnapshotScan = ({takeSnapshot, onCodeScanned, onError}) => {
  let isStopped = false;
  let timerId;

  const handleResult = text => {
    if (isStopped) {
      return;
    }
    scheduleScan();
    if (text) {
      onCodeScanned(text);
    }
  };

  const handleError = error => {
    if (!isStopped) {
      onError(error);
    }
  };

  const scheduleScan = () => {
    timerId = setTimeout(
      () => scanSnapshot(takeSnapshot).then(handleResult, handleError),
      SCAN_DELAY_MS,
    );
  };

  scheduleScan();
  return () => {
    isStopped = true;
    clearTimeout(timerId);
  };
};
