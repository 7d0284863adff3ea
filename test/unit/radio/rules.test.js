import range from 'lodash/range';

import {getAdvertisedName, getNextLabel, parseLabel} from '../../../src/radio/rules/label';
import {generatePin, parsePin} from '../../../src/radio/rules/pin';
import {isFirmwareSupported, isModelSupported} from '../../../src/radio/rules/support';

test.each([
  ['2.7.9', false],
  ['2.7.26', true],
  ['2.8.0', false],
  ['2.8.1', false],
  ['2.8.2', true],
  ['2.10.0', true],
])('the support of firmware %s is %s', (firmwareVersion, isExpected) => {
  expect(isFirmwareSupported({firmwareVersion})).toBe(isExpected);
});

test.each([
  ['T1000_E', true],
  ['WISMESH_TAG', true],
  ['OTHER', false],
])('the support of model %s is %s', (model, isExpected) => {
  expect(isModelSupported({model})).toBe(isExpected);
});

test('every generated PIN is one that can be typed', () => {
  const pins = range(1000).map(generatePin);

  expect(pins.map(String).map(parsePin)).toEqual(pins);
});

test.each([
  ['rc07', 'RC07'],
  [' R 7 ', 'R7'],
  ['Léna', 'LENA'],
  ['Le\u0301na', 'LENA'],
  ['Łoś', 'LOS'],
])('parses the label %j as %s', (text, expectedLabel) => {
  expect(parseLabel(text)).toBe(expectedLabel);
});

test.each(['', '  ', 'RIDGE', 'A_B', 'Оля', '⛰'])('refuses the label %j', text => {
  expect(() => parseLabel(text)).toThrow(expect.objectContaining({code: 'RADIO_LABEL_INVALID'}));
});

test.each([
  ['RC01', 'RC02'],
  ['RC09', 'RC10'],
  ['RC99', 'R100'],
  ['A9', 'A10'],
  ['HUT', 'HUT2'],
  ['LENA', 'LEN2'],
])('the label after %s is %s', (label, expectedLabel) => {
  expect(getNextLabel(label)).toBe(expectedLabel);
});

test.each([
  ['Meshtastic_ab12', 'RC07', 'RC07_ab12'],
  ['J_D_ab12', 'RC07', 'RC07_ab12'],
  ['JD_1234', '1234', 'Meshtastic_1234'],
  ['JD_ab12', null, 'JD_ab12'],
])('the radio %s with label %s advertises %s', (name, label, expectedName) => {
  expect(getAdvertisedName(name, label)).toBe(expectedName);
});
