import {useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import {panCamera, unprojectFromScreen, zoomCamera} from '../../../maps/geometry/viewport';

/** Returns the `gesture` and the `viewport` as the user's fingers currently have it. */
export const useMapGestures = ({viewport, onCameraChange, onLongPress}) => {
  const [gestureCamera, setGestureCamera] = useState(null);
  // Several gesture events can arrive between two renders.
  const gestureCameraRef = useRef(null);
  const activeGestureCountRef = useRef(0);

  const getViewport = () => ({...viewport, ...gestureCameraRef.current});

  const moveCamera = camera => {
    gestureCameraRef.current = camera;
    setGestureCamera(camera);
  };

  const startGesture = () => {
    activeGestureCountRef.current += 1;
  };

  const endGesture = () => {
    activeGestureCountRef.current -= 1;
    if (activeGestureCountRef.current === 0 && gestureCameraRef.current) {
      onCameraChange(gestureCameraRef.current);
      moveCamera(null);
    }
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('map-pan')
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({changeX, changeY}) =>
      moveCamera(panCamera(getViewport(), {x: changeX, y: changeY})),
    )
    .onEnd(endGesture);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(startGesture)
    .onChange(({scaleChange, focalX, focalY}) =>
      moveCamera(zoomCamera(getViewport(), Math.log2(scaleChange), {x: focalX, y: focalY})),
    )
    .onEnd(endGesture);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(screenPoint => onCameraChange(zoomCamera(viewport, 1, screenPoint)));

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId('map-long-press')
    .onStart(screenPoint => onLongPress(unprojectFromScreen(viewport, screenPoint)));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, longPress),
    viewport: {...viewport, ...gestureCamera},
  };
};
