import ImageResizer from '@bam.tech/react-native-image-resizer';
import {File} from 'expo-file-system';

import {deleteTemporaryFile} from './fileCache';

const QUALITY_PCT = 100;
// The library applies the EXIF orientation in addition to this rotation.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

const resizeToPng = async (uri, maxSidePx) => {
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
  try {
    return await new File(output.uri).bytes();
  } finally {
    deleteTemporaryFile(output.uri);
  }
};

export const createImageResizer = () => ({resizeToPng});
