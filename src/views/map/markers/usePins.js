import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {useWindowDimensions} from 'react-native';

import {LABEL_ANCHORS, layOutLabels} from '../../../maps/geometry/labelLayout';
import {projectToScreen} from '../../../maps/geometry/viewport';
import {MAX_MAP_FONT_SCALE, PANEL_OVERLAP} from '../mapTheme';
import {listLabelObstacles} from './labelObstacles';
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
    isUrgent: marker.kind === 'sos',
  }));
  const [ownMarkers, labelledMarkers] = partition(screenMarkers, {kind: 'own'});
  const membersLast = sortBy(labelledMarkers, marker => marker.kind === 'member');
  const labels = layOutLabels(membersLast, {
    rowHeight: estimateRowHeight(fontScale),
    mapSize: {width: viewport.width, height: viewport.height - PANEL_OVERLAP},
    obstacles: [...ownMarkers, ...listLabelObstacles(viewport)],
  });

  const createDotPin = marker => {
    const Dot = marker.kind === 'own' ? OwnMarker : MarkerDot;
    const label = labels.find(({markers: group}) => group.includes(marker));
    const element = <Dot marker={marker} onPress={() => onPress(label?.markers ?? [marker])} />;
    return {
      id: marker.id,
      point: marker,
      anchor: {x: 0.5, y: 0.5},
      isInFront: marker.isUrgent,
      element,
    };
  };

  const createLabelPin = ({markers: group, side, rowCount}) => ({
    id: `label/${group[0].id}`,
    point: group[0],
    anchor: LABEL_ANCHORS[side],
    isInFront: true,
    element: (
      <MarkerLabel
        markers={group}
        side={side}
        rowCount={rowCount}
        isSelected={group.some(marker => marker.id === selectedId)}
        onPress={() => onPress(group)}
      />
    ),
  });

  return [...screenMarkers.map(createDotPin), ...labels.map(createLabelPin)];
};
