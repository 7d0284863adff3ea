import {useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';

import {wrapError} from '../AppError';
import BackCamera from './BackCamera';

// A photo is reduced to a few hundred pixels before it is sent.
const PHOTO_OPTIONS = {containerFormat: 'jpeg', targetResolution: CommonResolutions.FHD_4_3};

const capturePhoto = async photoOutput => {
  try {
    const {filePath} = await photoOutput.capturePhotoToFile({}, {});
    return `file://${filePath}`;
  } catch (error) {
    throw wrapError('CAMERA_FAILED', error);
  }
};

/** The back camera's picture. `ref.capturePhoto()` resolves with the URI of a temporary file. */
const CameraView = ({ref, style, isActive, onError}) => {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  useImperativeHandle(ref, () => ({capturePhoto: () => capturePhoto(photoOutput)}), [photoOutput]);

  return (
    <BackCamera
      style={style}
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
};

export default CameraView;
