import {useWindowDimensions} from 'react-native';

import {
  clusterMarkers,
  LABEL_ANCHORS,
  layOutLabels,
  separatePins,
} from '../../../maps/geometry/pinLayout';
import {projectToScreen} from '../../../maps/geometry/viewport';
import {MAX_MAP_FONT_SCALE, PANEL_OVERLAP} from '../base/mapStyle';
import {listButtonBoxes, listOverlayBoxes} from '../MapOverlay';
import {
  estimateLabelSize,
  getLabelText,
  getPinFrameSize,
  getShortLabelText,
  MarkerPin,
  OwnPin,
  PinLabel,
} from './MarkerPins';

// More separate pins than this hide each other when their members stand together.
const MAX_SEPARATE_FLAGGED_COUNT = 4;
// More leaders than this cross each other.
const MAX_LEADER_COUNT = 6;

/**
 * Members merge with members and places with places. Those who need a look merge only with each
 * other, and only if they are many. Whoever needs help or is selected never merges.
 */
export const addClusterKeys = (markers, selectedId) => {
  const flaggedCount = markers.filter(marker => marker.needsLook).length;
  const flaggedKey = flaggedCount > MAX_SEPARATE_FLAGGED_COUNT ? 'flagged' : null;
  const getClusterKey = ({id, kind, needsHelp, needsLook}) => {
    if (needsHelp || id === selectedId) {
      return null;
    }
    return needsLook ? flaggedKey : kind;
  };
  return markers.map(marker => ({...marker, clusterKey: getClusterKey(marker)}));
};

const getLabelPriority = ({needsHelp, isUrgent}) => {
  if (needsHelp) {
    return 'help';
  }
  return isUrgent ? 'urgent' : 'normal';
};

/**
 * Returns the MapPins (see maps/mapProvider.js) of `markers`, and the `pinBoxes` that they cover.
 * `baseMap` is the result of its hook. `onPress` gets the markers of one pin.
 */
export const usePins = ({markers, viewport, baseMap, selectedId, onPress}) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_MAP_FONT_SCALE);
  const screenMarkers = addClusterKeys(markers, selectedId).map(marker => ({
    ...marker,
    ...projectToScreen(viewport, marker.point),
  }));
  const separatedPins = separatePins(clusterMarkers(screenMarkers), listButtonBoxes(viewport));
  const unlabelledPins = separatedPins.map((pin, index) => ({
    ...pin,
    labelPriority: index < MAX_LEADER_COUNT ? getLabelPriority(pin.markers[0]) : 'normal',
    labelSize:
      pin.markers[0].kind === 'own'
        ? null
        : estimateLabelSize(getLabelText(pin.markers), fontScale),
    shortLabelSize: estimateLabelSize(getShortLabelText(pin.markers), fontScale),
  }));
  const pinBoxes = unlabelledPins.map(pin => pin.box);
  const labelledPins = layOutLabels(unlabelledPins, {
    mapBox: {left: 0, top: 0, right: viewport.width, bottom: viewport.height - PANEL_OVERLAP},
    obstacles: listOverlayBoxes(viewport, baseMap, pinBoxes),
  });

  const createMapPins = pin => {
    const [{id, kind, point, isUrgent}] = pin.markers;
    const Pin = kind === 'own' ? OwnPin : MarkerPin;
    const frameSize = getPinFrameSize(kind);
    const handlePress = () => onPress(pin.markers);
    const discPin = {
      id,
      point,
      anchor: {x: 0.5 - pin.shift.x / frameSize, y: 0.5 - pin.shift.y / frameSize},
      isInFront: isUrgent || id === selectedId,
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
