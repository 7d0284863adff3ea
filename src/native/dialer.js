import {Linking, Platform} from 'react-native';

import AppError from '../AppError';

const openDialer = async phoneNumber => {
  const url = `tel:${phoneNumber}`;
  if (!(await Linking.canOpenURL(url))) {
    throw new AppError('DIALER_UNAVAILABLE', `no app handles the URL ${url}`, {phoneNumber});
  }
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS rejects when the user cancels its call confirmation.
    if (Platform.OS !== 'ios') {
      throw error;
    }
  }
};

export const createDialer = () => ({openDialer});
