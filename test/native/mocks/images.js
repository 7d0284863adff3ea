export const createImagePickerMock = device => ({
  launchImageLibrary: async () => device.pickerResponse,
});

/** Writes an unscaled copy of the source file. */
export const createImageResizerMock = device => ({
  createResizedImage: async sourceUri => {
    if (!device.files.has(sourceUri)) {
      throw new Error('Unable to load source image from path');
    }
    const uri = `${device.directories.cache}resized.png`;
    device.files.set(uri, device.files.get(sourceUri));
    return {uri};
  },
});
