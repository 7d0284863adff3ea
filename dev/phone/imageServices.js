import {SAMPLE_PHOTO_URI} from '../assets';
import {pickComputerFile} from './pickComputerFile';

const SAMPLE_CHOICE = 'Use this photo';
const FILE_CHOICE = 'Choose a file';

export const loadImage = async uri => {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  return image;
};

const resizeToPng = async (uri, maxSidePx) => {
  const image = await loadImage(uri);
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const scaleSide = sidePx => Math.max(1, Math.round(sidePx * scale));
  const canvas = new OffscreenCanvas(scaleSide(image.width), scaleSide(image.height));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const png = await canvas.convertToBlob({type: 'image/png'});
  return new Uint8Array(await png.arrayBuffer());
};

/** A temporary file is an object URL, which the browser frees with the page. */
export const createImageServices = phone => {
  const pickImage = async () => {
    const choice = await phone.showDialog({
      title: 'Photos',
      imageUri: SAMPLE_PHOTO_URI,
      choices: [SAMPLE_CHOICE, FILE_CHOICE],
    });
    if (choice === FILE_CHOICE) {
      return pickComputerFile('image/*');
    }
    return choice === SAMPLE_CHOICE ? SAMPLE_PHOTO_URI : null;
  };

  return {
    imagePicker: {pickImage},
    imageResizer: {resizeToPng},
    fileCache: {deleteFile: async uri => URL.revokeObjectURL(uri), clearCache: async () => {}},
  };
};
