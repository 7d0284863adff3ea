import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useErrorText} from '../../components/useErrorText';
import {closeScreen} from '../../navigation/routes';
import {pickPhoto, preparePhoto} from '../../redux/media';
import CameraStep from './CameraStep';
import PhotoStep from './PhotoStep';
import PreviewStep from './PreviewStep';

const SendPhotoScreen = ({navigation, route}) => {
  const {colors} = useTheme();
  const {thread, replyToLocalId} = route.params;
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [source, setSource] = useState(route.params.source);
  const [photo, setPhoto] = useState(null);
  const [error, setError] = useState(null);
  const errorText = useErrorText(error);
  const usesCamera = source === 'camera';

  const showError = newError => {
    setPhoto(null);
    setError(newError);
  };

  const openCamera = () => {
    setPhoto(null);
    setError(null);
  };

  const showPickedPhoto = pickedPhoto => {
    setSource('gallery');
    setPhoto(pickedPhoto);
  };

  const openGallery = ({onCancel} = {}) =>
    runCommand(pickPhoto(), {
      onSuccess: pickedPhoto => (pickedPhoto ? showPickedPhoto(pickedPhoto) : onCancel?.()),
      onError: pickError => {
        setSource('gallery');
        showError(pickError);
      },
    });

  const openInitialSource = useEffectEvent(() => {
    if (!usesCamera) {
      openGallery({onCancel: () => closeScreen(navigation)});
    }
  });
  useEffect(() => openInitialSource(), []);

  if (isPending) {
    return (
      <PhotoStep>
        <StatusMessage
          isLoading
          icon="image-size-select-small"
          title={t('photo.preparingTitle')}
          message={t('photo.preparingMessage')}
        />
      </PhotoStep>
    );
  }
  if (photo) {
    return (
      <PreviewStep
        photo={photo}
        thread={thread}
        replyToLocalId={replyToLocalId}
        retryLabel={t(usesCamera ? 'photo.retake' : 'photo.chooseAnother')}
        onRetry={usesCamera ? openCamera : () => openGallery()}
      />
    );
  }

  const galleryButton = (
    <Button
      label={t('photo.choose')}
      icon="image-outline"
      variant={usesCamera ? 'secondary' : 'primary'}
      onPress={() => openGallery()}
    />
  );
  if (usesCamera && !error) {
    return (
      <CameraStep
        galleryButton={galleryButton}
        onCapture={uri => runCommand(preparePhoto(uri), {onSuccess: setPhoto, onError: showError})}
      />
    );
  }
  return (
    <PhotoStep
      footer={
        <>
          {usesCamera && <Button label={t('photo.retake')} icon="camera" onPress={openCamera} />}
          {galleryButton}
        </>
      }>
      <StatusMessage
        icon="image-off-outline"
        color={error ? colors.warning : colors.primaryText}
        title={t('photo.noneTitle')}
        message={errorText}
      />
    </PhotoStep>
  );
};

export default SendPhotoScreen;
