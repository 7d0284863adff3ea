import {useWindowDimensions} from 'react-native';

import {
  clusterMarkers,
  LABEL_ANCHORS,
  layOutLabels,
  separatePins,
} from '../../../maps/geometry/pinLayout';
import {projectToScreen} from '../../../maps/geometry/viewport';
import {MAX_MAP_FONT_SCALE, PANEL_OVERLAP} from '../base/mapStyle';
import {
  estimateLabelSize,
  getLabelText,
  getPinFrameSize,
  MarkerPin,
  OwnPin,
  PinLabel,
} from './MarkerPins';

/** Members merge with members and places with places. Whoever needs attention stays visible. */
export const getClusterKey = (marker, selectedId) =>
  marker.isUrgent || marker.id === selectedId ? null : marker.kind;

/**
 * Returns the MapPins (see maps/mapProvider.js) of `markers`, and the `pinBoxes` that they cover.
 * Labels avoid the rectangles of `listObstacles(pinBoxes)`. `onPress` gets the markers of one pin.
 */
export const usePins = ({markers, viewport, selectedId, listObstacles, onPress}) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_MAP_FONT_SCALE);
  const screenMarkers = markers.map(marker => ({
    ...marker,
    ...projectToScreen(viewport, marker.point),
    clusterKey: getClusterKey(marker, selectedId),
  }));
  const unlabelledPins = separatePins(clusterMarkers(screenMarkers)).map(pin => ({
    ...pin,
    isUrgent: pin.markers[0].clusterKey === null,
    labelSize:
      pin.markers[0].kind === 'own'
        ? null
        : estimateLabelSize(getLabelText(pin.markers), fontScale),
    shortLabelSize: estimateLabelSize(pin.markers[0].title, fontScale),
  }));
  const pinBoxes = unlabelledPins.map(pin => pin.box);
  const labelledPins = layOutLabels(unlabelledPins, {
    mapBox: {left: 0, top: 0, right: viewport.width, bottom: viewport.height - PANEL_OVERLAP},
    obstacles: listObstacles(pinBoxes),
  });

  const createMapPins = pin => {
    const [{id, kind, point}] = pin.markers;
    const Pin = kind === 'own' ? OwnPin : MarkerPin;
    const frameSize = getPinFrameSize(kind);
    const handlePress = () => onPress(pin.markers);
    const discPin = {
      id,
      point,
      anchor: {x: 0.5 - pin.shift.x / frameSize, y: 0.5 - pin.shift.y / frameSize},
      isInFront: pin.isUrgent,
      element: <Pin pin={pin} onPress={handlePress} />,
    };
    const labelPin = pin.label && {
      id: `${id}/label`,
      point,
      anchor: LABEL_ANCHORS[pin.label.side],
      isInFront: true,
      element: (
        <PinLabel
          pin={pin}
          fontScale={fontScale}
          isSelected={id === selectedId}
          onPress={handlePress}
        />
      ),
    };
    return labelPin ? [discPin, labelPin] : [discPin];
  };

  return {pins: labelledPins.flatMap(createMapPins), pinBoxes};
};
