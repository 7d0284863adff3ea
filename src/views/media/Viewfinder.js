import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createStyleHook, radius} from '../../assets/theme';
import Button from '../../components/Button';
import {useServices} from '../../components/ServicesContext';
import {useCommand} from '../../components/useCommand';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {capturePhoto} from '../../redux/media';
import PhotoStep from './PhotoStep';

const Viewfinder = ({onCapture, onError}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {CameraView} = useServices().nativeViews;
  const {runCommand, isPending} = useCommand();
  const isVisible = useIsScreenVisible();
  const cameraRef = useRef(null);

  const takePhoto = () =>
    runCommand(capturePhoto(cameraRef.current), {onSuccess: onCapture, onError});

  return (
    <PhotoStep
      footer={
        <Button
          label={t('photo.capture')}
          icon="camera"
          isLoading={isPending}
          onPress={takePhoto}
        />
      }>
      <View style={styles.frame}>
        <CameraView
          ref={cameraRef}
          isActive={isVisible}
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      </View>
    </PhotoStep>
  );
};

const useStyles = createStyleHook(colors => ({
  // The shape of the captured photo, so that the viewfinder crops nothing.
  frame: {
    aspectRatio: 3 / 4,
    marginVertical: 'auto',
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
}));

export default Viewfinder;
