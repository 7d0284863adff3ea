import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette} from '../../assets/palette';
import Button from '../../components/Button';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {openAppSettings, requestPermission, selectIsGranted} from '../../redux/permissions';
import PhotoStep from './PhotoStep';
import Viewfinder from './Viewfinder';

/** Asks for the camera permission, then shows the viewfinder or explains the refusal. */
const CameraStep = ({galleryButton, onCapture, onError}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isGranted = useSelector(state => selectIsGranted(state, 'camera'));
  const [isAnswered, setAnswered] = useState(isGranted);

  const askForPermission = useEffectEvent(async () => {
    if (!isGranted) {
      await runCommand(requestPermission('camera'));
      setAnswered(true);
    }
  });
  useEffect(() => {
    askForPermission();
  }, []);

  if (isGranted) {
    return <Viewfinder onCapture={onCapture} onError={onError} />;
  }
  if (!isAnswered) {
    return <PhotoStep />;
  }
  return (
    <PhotoStep
      footer={
        <>
          <Button label={t('common.openSettings')} onPress={() => runCommand(openAppSettings())} />
          {galleryButton}
        </>
      }>
      <StatusMessage
        icon="camera-off"
        color={palette.warning}
        title={t('permissions.camera.title')}
        message={t('permissions.camera.reason')}
      />
    </PhotoStep>
  );
};

export default CameraStep;
