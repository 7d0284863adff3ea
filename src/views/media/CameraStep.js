import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import StatusMessage from '../../components/StatusMessage';
import {useCamera} from '../../components/useCamera';
import {useCommand} from '../../components/useCommand';
import {openAppSettings} from '../../redux/permissions';
import PhotoStep from './PhotoStep';
import Viewfinder from './Viewfinder';

const PROBLEM_KEYS = {
  denied: {
    title: 'permissions.camera.title',
    message: 'permissions.camera.reason',
    action: 'common.openSettings',
  },
  failed: {title: 'photo.noneTitle', message: 'errors.CAMERA_FAILED', action: 'common.tryAgain'},
};

/** The viewfinder, or the reason why there is none with `galleryButton` as the alternative. */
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

export default CameraStep;
