import './mocks';

import {getCalendars} from 'expo-localization';

import {createAppInfo} from '../../src/native/appInfo';

test.each([
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['GMT+02:00', undefined],
])('reports the system zone %s as %s', (timeZone, expectedZone) => {
  getCalendars.mockReturnValueOnce([{timeZone, uses24hourClock: false}]);

  expect(createAppInfo().getTimeSettings()).toEqual({
    timeZone: expectedZone,
    uses24HourClock: false,
  });
});
