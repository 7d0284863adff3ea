import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {resetDevice, setAppState} from './mocks/device';
import './mocks/mapbox';
import MapboxMapView from '../../src/native/MapboxMapView';

const VIEWPORT = {latitude: -49.3, longitude: -73, zoom: 13, width: 390, height: 500};
const PIN = {id: 'pin', point: VIEWPORT, anchor: {x: 0.5, y: 1}, element: <Text>Ben</Text>};
const LINES = [{id: 'track', segments: [[VIEWPORT, {latitude: -49, longitude: -72}], [VIEWPORT]]}];
const SETTLE_MS = 10_000;

jest.useFakeTimers();
beforeEach(() => resetDevice());

const renderMap = () => {
  const events = {cameraStops: [], cameras: [], longPresses: [], loadFailures: []};
  const createElement = (viewport, pins = [PIN]) => (
    <MapboxMapView
      viewport={viewport}
      pins={pins}
      lines={LINES}
      dimOpacity={0.5}
      ownFix={{latitude: 0, longitude: 0, accuracyM: 60}}
      bottomInset={24}
      onCameraChange={camera => events.cameras.push(camera)}
      onLongPress={point => events.longPresses.push(point)}
      onLoadFailure={() => events.loadFailures.push('failure')}
    />
  );
  render(createElement(VIEWPORT), {
    createNodeMock: () => ({setCamera: stop => events.cameraStops.push(stop)}),
  });
  return {
    ...events,
    setCamera: camera => screen.rerender(createElement({...VIEWPORT, ...camera})),
    setPins: pins => screen.rerender(createElement(VIEWPORT, pins)),
  };
};

const emitCameraChange = (center, isGestureActive) =>
  fireEvent(screen.root, 'cameraChanged', {
    properties: {center, zoom: 12},
    gestures: {isGestureActive},
  });

const advanceTimers = () => act(() => jest.advanceTimersByTime(SETTLE_MS));

test('keeps the logo and the attribution above the covered part', () => {
  renderMap();

  expect(screen.root.props).toMatchObject({
    logoEnabled: true,
    logoPosition: {bottom: 32},
    attributionEnabled: true,
    attributionPosition: {bottom: 32},
  });
});

test('places a pin longitude first, and never lets Mapbox hide it', () => {
  renderMap();

  expect(screen.root.findByType('RNMBXMarkerView').props).toMatchObject({
    coordinate: [-73, -49.3],
    allowOverlap: true,
  });
});

test('draws into a texture view, above which Android shows the pins', () => {
  renderMap();

  expect(screen.root.props.surfaceView).toBe(false);
});

test('keeps the order of the native pins when their list is reordered', () => {
  const {setPins} = renderMap();
  const otherPin = {...PIN, id: 'other', element: <Text>Ana</Text>};
  const listLabels = () => screen.getAllByText(/./).map(label => label.props.children);
  setPins([PIN, otherPin]);
  const initialLabels = listLabels();

  setPins([otherPin, PIN]);

  expect(listLabels()).toEqual(initialLabels);
});

test('draws the accuracy to scale', () => {
  renderMap();

  const {circleRadius} = screen.root.findByProps({id: 'ownAccuracy'}).props.style;

  // At zoom 17 a pixel is 0.597 m on the equator.
  expect(circleRadius.slice(-2)).toEqual([17, expect.closeTo(100.5, 1)]);
});

test('moves to a new viewport', () => {
  const {cameraStops, setCamera} = renderMap();

  setCamera({latitude: 46, longitude: 8, zoom: 14});

  expect(cameraStops.at(-1)).toMatchObject({centerCoordinate: [8, 46], zoomLevel: 14});
});

test('reports where a gesture comes to rest, also beyond the antimeridian', () => {
  const {cameras} = renderMap();

  emitCameraChange([179, -17], true);
  emitCameraChange([181, -17], false);
  advanceTimers();

  expect(cameras).toEqual([{latitude: -17, longitude: -179, zoom: 12}]);
});

test('does not report a movement that the user did not make', () => {
  const {cameras} = renderMap();

  emitCameraChange([0, 0], false);
  advanceTimers();

  expect(cameras).toEqual([]);
});

test('does not move to the camera that it reported', () => {
  const {cameras, cameraStops, setCamera} = renderMap();
  emitCameraChange([8, 46], true);
  advanceTimers();
  const stopCount = cameraStops.length;

  setCamera(cameras[0]);

  expect(cameraStops).toHaveLength(stopCount);
});

test('reports the place of a long press', () => {
  const {longPresses} = renderMap();

  fireEvent(screen.root, 'longPress', {geometry: {type: 'Point', coordinates: [-73, -49.3]}});

  expect(longPresses).toEqual([{latitude: -49.3, longitude: -73}]);
});

test.each([
  ['reports a style that does not load, although Android emits no error', [], 1],
  ['reports no failure once the style has loaded', ['didFinishLoadingStyle'], 0],
])('%s', (title, eventNames, expectedFailureCount) => {
  const {loadFailures} = renderMap();

  eventNames.forEach(eventName => fireEvent(screen.root, eventName));
  advanceTimers();

  expect(loadFailures).toHaveLength(expectedFailureCount);
});

test('does not time the style out in the background, where Mapbox does not load', () => {
  const {loadFailures} = renderMap();

  act(() => setAppState('background'));
  advanceTimers();

  expect(loadFailures).toEqual([]);
});

test('draws each segment of a line by itself, and a lone point as a dot', () => {
  renderMap();

  expect(screen.root.findByProps({id: 'lines'}).props.shape.features).toMatchObject([
    {
      geometry: {
        type: 'LineString',
        coordinates: [
          [-73, -49.3],
          [-72, -49],
        ],
      },
    },
    {geometry: {type: 'Point', coordinates: [-73, -49.3]}},
  ]);
});
