import {MAX_PHOTO_SIDE_PX, encodePhoto} from '../codecs/photo';
import {runWithErrorCode} from './errorCodes';
import {decodePng} from './pngDecoding';
import {createYieldToEventLoop} from './timeSlicing';

export const createPhotoPreparation = ({
  imagePicker,
  imageResizer,
  fileCache,
  decodeCache,
  clock,
}) => {
  const encodeFile = async uri => {
    try {
      const png = await imageResizer.resizeToPng(uri, MAX_PHOTO_SIDE_PX);
      const yieldToEventLoop = createYieldToEventLoop(clock);
      return await encodePhoto(await decodePng(png, yieldToEventLoop), {yieldToEventLoop});
    } finally {
      // The file is a temporary copy, and its metadata may contain coordinates.
      await fileCache.deleteFile(uri);
    }
  };

  /** Encodes and deletes the temporary file at `uri`. `preview` is what the receivers will see. */
  const preparePhoto = async uri => {
    const body = await runWithErrorCode('PHOTO_UNREADABLE', `encoding ${uri}`, () =>
      encodeFile(uri),
    );
    return {body, preview: await decodeCache.getPhotoImage(body)};
  };

  /** Returns null if the user closes the gallery without a choice. */
  const pickPhoto = async () => {
    const uri = await imagePicker.pickImage();
    return uri === null ? null : preparePhoto(uri);
  };

  return {pickPhoto, preparePhoto};
};
