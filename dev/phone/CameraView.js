import {useImperativeHandle} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {SAMPLE_PHOTO_URI} from '../assets';
import {useCameraFailure} from './useCameraFailure';

const CameraView = ({ref, style, isActive, onError}) => {
  useImperativeHandle(ref, () => ({capturePhoto: async () => SAMPLE_PHOTO_URI}));
  useCameraFailure(onError);
  return (
    <View testID="camera" style={style}>
      {isActive && <Image source={{uri: SAMPLE_PHOTO_URI}} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

export default CameraView;
