import {launchImageLibrary} from 'react-native-image-picker';

/** Uses the system picker, which needs no permission. */
const pickImage = async () => {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
  });
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `launchImageLibrary returned no image, errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return uri;
};

export const createImagePicker = () => ({pickImage});
