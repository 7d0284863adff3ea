import {createContext, useContext} from 'react';

/** Android's double-tap timeout of 300 ms, plus the duration of the second touch. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 48;

/** `nativeEvent.timestamp` is the time of the touch, even if a slow render delays its handler. */
const getTap = ({nativeEvent: {pageX, pageY, timestamp}, timeStamp}) => ({
  x: pageX,
  y: pageY,
  time: timestamp ?? timeStamp,
});

/** A press from a keyboard or a screen reader has no position, and is never a double tap. */
const isTap = event => event?.nativeEvent?.pageX > 0;

/**
 * Recognizes the second tap of a double tap, which would repeat an action or press the control
 * that has appeared under the finger. A quick tap elsewhere is not a second tap.
 */
export const createDoubleTapGuard = () => {
  let firstTap = null;

  const recordTap = event => {
    firstTap = isTap(event) ? getTap(event) : null;
  };

  const isSecondTap = event => {
    if (!firstTap || !isTap(event)) {
      return false;
    }
    const {x, y, time} = getTap(event);
    const distance = Math.hypot(x - firstTap.x, y - firstTap.y);
    return time - firstTap.time < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_RADIUS;
  };

  return {recordTap, isSecondTap};
};

// The crash screen is outside the provider.
export const DoubleTapGuardContext = createContext({recordTap: () => {}, isSecondTap: () => false});

export const useDoubleTapGuard = () => useContext(DoubleTapGuardContext);

/** Wraps `onPress` so that it ignores the second tap of a double tap, unless `isRepeatable`. */
export const useGuardedPress = (onPress, isRepeatable = false) => {
  const {recordTap, isSecondTap} = useDoubleTapGuard();
  const handlePress = event => {
    if (isRepeatable || !isSecondTap(event)) {
      recordTap(event);
      onPress(event);
    }
  };
  return onPress && handlePress;
};
