import {useContext, useEffect} from 'react';

import AppError from '../../src/AppError';
import {PhoneContext} from './PhoneContext';

/** Calls `onError` when a test calls `phone.failCamera()`. */
export const useCameraFailure = onError => {
  const {phone} = useContext(PhoneContext);
  useEffect(() => {
    const reportFailure = () => onError(new AppError('CAMERA_FAILED', 'failCamera was called'));
    return phone.on('cameraFailure', reportFailure);
  }, [onError, phone]);
};
