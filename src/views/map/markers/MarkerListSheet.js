import {StyleSheet} from 'react-native';

import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import MarkerSummary from './MarkerSummary';

const MarkerListSheet = ({title, markers, ownMarker, onSelect, onClose}) => (
  <Sheet title={title} onClose={onClose}>
    {markers.map(marker => (
      <Touchable key={marker.id} style={styles.row} onPress={() => onSelect(marker)}>
        <MarkerSummary marker={marker} ownMarker={ownMarker} distanceVariant="bodyBold" />
      </Touchable>
    ))}
  </Sheet>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 6},
});

export default MarkerListSheet;
