import ImageResizer from '@bam.tech/react-native-image-resizer';
import {File} from 'expo-file-system';

import AppError from '../AppError';
import {deleteTemporaryFile} from './fileCache';

const QUALITY_PCT = 100;
// The library applies the EXIF orientation in addition to this rotation.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

const createResizedFile = async (uri, maxSidePx) => {
  try {
    const output = await ImageResizer.createResizedImage(
      uri,
      maxSidePx,
      maxSidePx,
      'PNG',
      QUALITY_PCT,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return new File(output.uri);
  } catch (error) {
    throw new AppError('PHOTO_UNREADABLE', `createResizedImage failed: ${error.message}`);
  }
};

const resizeToPng = async (uri, maxSidePx) => {
  const file = await createResizedFile(uri, maxSidePx);
  try {
    return await file.bytes();
  } finally {
    deleteTemporaryFile(file.uri);
  }
};

export const createImageResizer = () => ({resizeToPng});
