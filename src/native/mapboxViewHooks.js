import isEqual from 'lodash/isEqual';
import {useEffect, useEffectEvent, useRef, useState, useSyncExternalStore} from 'react';

import {wrapLongitude} from '../maps/geometry/mercator';
import {SECOND_MS} from '../timeUnits';
import {createAppState} from './appState';

const CAMERA_ANIMATION_MS = 250;
const CAMERA_SETTLE_MS = 150;
const STYLE_TIMEOUT_MS = 10 * SECOND_MS;

const appState = createAppState();

export const convertToPosition = ({latitude, longitude}) => [longitude, latitude];

export const convertToPoint = ([longitude, latitude]) => ({
  latitude,
  longitude: wrapLongitude(longitude),
});

const convertToCameraStop = camera => ({
  centerCoordinate: convertToPosition(camera),
  zoomLevel: camera.zoom,
});

/** Moves Mapbox's camera to `camera`, and reports where the user's gestures leave it. */
export const useCameraSync = ({latitude, longitude, zoom}, onCameraChange) => {
  // Mapbox reads these once, when its camera mounts after the first layout.
  const defaultSettings = convertToCameraStop({latitude, longitude, zoom});
  const cameraRef = useRef(null);
  // Non-null from the start of a gesture until the map has come to rest.
  const settleTimerRef = useRef(null);
  const reportedCameraRef = useRef(null);

  useEffect(() => {
    const camera = {latitude, longitude, zoom};
    const isReportedCamera = isEqual(camera, reportedCameraRef.current);
    reportedCameraRef.current = null;
    if (!isReportedCamera && settleTimerRef.current === null) {
      const stop = {...convertToCameraStop(camera), animationDuration: CAMERA_ANIMATION_MS};
      cameraRef.current?.setCamera(stop);
    }
  }, [latitude, longitude, zoom]);

  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  const handleCameraChanged = ({properties, gestures}) => {
    if (!gestures.isGestureActive && settleTimerRef.current === null) {
      return;
    }
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => {
      settleTimerRef.current = null;
      reportedCameraRef.current = {...convertToPoint(properties.center), zoom: properties.zoom};
      onCameraChange(reportedCameraRef.current);
    }, CAMERA_SETTLE_MS);
  };

  return {cameraRef, defaultSettings, handleCameraChanged};
};

/**
 * Reports a style that has not loaded after STYLE_TIMEOUT_MS in the foreground. Mapbox's own error
 * event cannot tell: Android never emits it, and iOS emits it for every missing tile.
 */
export const useStyleWatch = onLoadFailure => {
  const [isStyleLoaded, setStyleLoaded] = useState(false);
  const isForeground = useSyncExternalStore(appState.onForegroundChange, appState.isForeground);
  const reportFailure = useEffectEvent(onLoadFailure);

  useEffect(() => {
    if (isStyleLoaded || !isForeground) {
      return undefined;
    }
    const timerId = setTimeout(() => reportFailure(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [isStyleLoaded, isForeground]);

  return {
    onDidFinishLoadingStyle: () => setStyleLoaded(true),
    onDidFinishLoadingMap: () => setStyleLoaded(true),
  };
};
