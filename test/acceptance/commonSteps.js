import {fireEvent} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {APP_PHONE} from '../support/appPhone';
import {createTestPack} from '../support/testWorld';

export const createAppPack = memberCount => createTestPack({memberCount, type: APP_PHONE});

/** Returns the options of a phone whose permission `name` starts with `status`. */
export const createPermissionOptions = (name, status) => ({
  prepareServices: ({permissions}) => permissions.setStatus(name, status),
});

export const runAccessibilityAction = (view, label, actionName) =>
  view.runAction(() =>
    fireEvent(view.getByLabelText(label), 'accessibilityAction', {nativeEvent: {actionName}}),
  );

/** Returns `pressBack()`, which calls the newest listener first, as Android does. */
export const mockAndroidBackButton = () => {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return () => [...listeners].reverse().some(listener => listener());
};
