// Compares the app's own native module, which cannot run here, with its JavaScript side and its mock.
import fs from 'node:fs';
import path from 'node:path';
import {AppRegistry} from 'react-native';

import {resetDevice} from './mocks';
import {FUNCTION_NAMES_BY_OS} from './mocks/systemModule';
import {TRANSLATIONS} from '../../src/locales/translations';
import {createBackgroundService} from '../../src/native/backgroundService';

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/ridgecall-system');
const KOTLIN_DIRECTORY = 'android/src/main/java/app/ridgecall/system';

const listMatches = (file, pattern) => {
  const source = fs.readFileSync(path.join(MODULE_DIRECTORY, file), 'utf8');
  return [...source.matchAll(pattern)].map(([, value]) => value);
};

test.each([
  ['android', `${KOTLIN_DIRECTORY}/RidgecallSystemModule.kt`],
  ['ios', 'ios/RidgecallSystemModule.swift'],
])('on %s, defines exactly the functions of the mock', (os, file) => {
  expect(listMatches(file, /Function.*?\("(\w+)"\)/g)).toEqual(FUNCTION_NAMES_BY_OS[os]);
});

test('starts the headless task that the adapter registers', async () => {
  await resetDevice();
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  createBackgroundService();

  const [taskName] = listMatches(`${KOTLIN_DIRECTORY}/HeadlessTask.kt`, /TASK_NAME = "(\w+)"/g);
  expect(registerTask).toHaveBeenCalledWith(taskName, expect.any(Function));
});

test('posts its notifications to channels that the app creates', () => {
  const file = `${KOTLIN_DIRECTORY}/ServiceNotifications.kt`;

  const channelIds = listMatches(file, /CHANNEL_ID = "(\w+)"/g);

  expect(channelIds.filter(id => id in TRANSLATIONS.en.notifications.channels)).toHaveLength(2);
});
