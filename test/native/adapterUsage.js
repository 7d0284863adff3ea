import {device, resetDevice} from './mocks';
import {createNotifications} from '../../src/native/notifications';
import {createPermissions} from '../../src/native/permissions';

const CONTENT = {title: 'Title', body: 'Body'};

/** Runs the adapters on `os` and returns what they need the native project to declare. */
export const recordAdapterUsage = async os => {
  await resetDevice({os});
  for (const name of ['bluetooth', 'camera', 'microphone', 'location', 'notifications']) {
    await createPermissions().requestPermission(name);
  }
  await createNotifications().showNotification({...CONTENT, id: 'sos', channel: 'sos'});

  return {
    permissions: device.permissions.requested,
    sosNotification: device.notifications.displayed.get('sos'),
    precisionPurposeKey: device.permissions.purposeKey,
  };
};
