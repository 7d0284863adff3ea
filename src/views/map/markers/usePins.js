import partition from 'lodash/partition';
import {useWindowDimensions} from 'react-native';

import {layOutLabels} from '../../../maps/geometry/labelLayout';
import {projectToScreen} from '../../../maps/geometry/viewport';
import {MAX_MAP_FONT_SCALE} from '../overlays/floatingStyle';
import MarkerDot from './MarkerDot';
import MarkerLabel from './MarkerLabel';
import {estimateRowHeight, estimateRowWidth} from './MarkerLabelRow';
import OwnMarker from './OwnMarker';

/** Returns the MapPins (see maps/mapProvider.js) of `markers`. `onPress` gets a list of markers. */
export const usePins = ({markers, viewport, selectedId, onPress}) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_MAP_FONT_SCALE);
  const screenMarkers = markers.map(marker => ({
    ...marker,
    ...projectToScreen(viewport, marker),
    labelWidth: estimateRowWidth(marker, fontScale),
  }));
  const [ownMarkers, labelledMarkers] = partition(screenMarkers, {kind: 'own'});
  const labels = layOutLabels(labelledMarkers, {
    rowHeight: estimateRowHeight(fontScale),
    obstacles: ownMarkers,
  });

  const createDotPin = marker => {
    const Dot = marker.kind === 'own' ? OwnMarker : MarkerDot;
    const element = <Dot marker={marker} onPress={() => onPress([marker])} />;
    return {id: marker.id, point: marker, anchorY: 0.5, element};
  };

  const createLabelPin = ({markers: group, side}) => ({
    id: `label/${group[0].id}`,
    point: group[0],
    anchorY: side === 'above' ? 1 : 0,
    isInFront: true,
    element: (
      <MarkerLabel
        markers={group}
        side={side}
        isSelected={group.some(marker => marker.id === selectedId)}
        onPress={() => onPress(group)}
      />
    ),
  });

  // The most important dot is drawn last, on top of the others.
  return [...markers.map(createDotPin).reverse(), ...labels.map(createLabelPin)];
};
