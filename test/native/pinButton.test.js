import {act, render, screen} from '@testing-library/react-native';

import PinButton from '../../src/views/map/markers/PinButton';

// The pin is drawn around (200, 400), but React Native measures it in the map's corner.
const PIN_VIEW = {measure: callback => callback(0, 0, 48, 48, 0, 0)};

const createTouchEvent = pageX => ({
  currentTarget: PIN_VIEW,
  nativeEvent: {pageX, pageY: 400},
  persist: () => {},
});

/** Touches a pin, moves the finger by `distancePx` and lifts it. Returns the number of presses. */
const countPresses = distancePx => {
  let pressCount = 0;
  render(<PinButton onPress={() => pressCount++} />);
  const {onResponderGrant, onResponderMove, onResponderRelease} = screen.getByRole('button').props;
  act(() => {
    onResponderGrant(createTouchEvent(200));
    onResponderMove(createTouchEvent(200 + distancePx));
    onResponderRelease(createTouchEvent(200 + distancePx));
  });
  return pressCount;
};

test('a tap with a slightly moving finger presses a pin', () => {
  expect(countPresses(3)).toBe(1);
});

test('dragging the map by a pin does not press it', () => {
  expect(countPresses(60)).toBe(0);
});
