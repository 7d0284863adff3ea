import {useRef} from 'react';

import Touchable from '../../../components/Touchable';

// Larger than any screen.
const PRESS_RETENTION_PX = 10_000;
const MAX_TAP_DISTANCE_PX = 16;

const getDistancePx = (first, second) =>
  Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);

/**
 * A Touchable on the map. Mapbox positions it natively, so React Native measures it in the map's
 * corner and would cancel a tap at the finger's first movement. The distance decides instead.
 */
const PinButton = ({onPress, ...touchableProps}) => {
  const firstTouchRef = useRef(null);

  const handlePressIn = event => {
    firstTouchRef.current = event.nativeEvent;
  };

  const handlePress = event => {
    const firstTouch = firstTouchRef.current;
    const isDrag = firstTouch && getDistancePx(firstTouch, event.nativeEvent) > MAX_TAP_DISTANCE_PX;
    firstTouchRef.current = null;
    if (!isDrag) {
      onPress(event);
    }
  };

  return (
    <Touchable
      pressRetentionOffset={PRESS_RETENTION_PX}
      onPressIn={handlePressIn}
      onPress={handlePress}
      {...touchableProps}
    />
  );
};

export default PinButton;
