import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import {useServices} from '../../components/ServicesContext';
import StatusMessage from '../../components/StatusMessage';
import {useCamera} from '../../components/useCamera';
import {useCommand} from '../../components/useCommand';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {capturePhoto} from '../../redux/media';
import {openAppSettings} from '../../redux/permissions';
import PhotoStep from './PhotoStep';

const PROBLEM_KEYS = {
  denied: {
    title: 'permissions.camera.title',
    message: 'permissions.camera.reason',
    action: 'common.openSettings',
  },
  failed: {title: 'photo.noneTitle', message: 'errors.CAMERA_FAILED', action: 'common.tryAgain'},
};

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

/** The viewfinder, or the cause of a camera failure above `galleryButton`. */
const CameraStep = ({galleryButton, onCapture}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const {status, reportFailure, restartCamera} = useCamera();

  if (status === 'ready') {
    return <Viewfinder onCapture={onCapture} onError={reportFailure} />;
  }
  if (status === 'requesting') {
    return <PhotoStep />;
  }
  const keys = PROBLEM_KEYS[status];
  const solveProblem = status === 'denied' ? () => runCommand(openAppSettings()) : restartCamera;
  return (
    <PhotoStep
      footer={
        <>
          <Button label={t(keys.action)} onPress={solveProblem} />
          {galleryButton}
        </>
      }>
      <StatusMessage
        icon="camera-off"
        color={colors.warning}
        title={t(keys.title)}
        message={t(keys.message)}
      />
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

export default CameraStep;
