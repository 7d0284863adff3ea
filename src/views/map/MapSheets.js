import {useTranslation} from 'react-i18next';

import MapActionsSheet from './MapActionsSheet';
import MarkerListSheet from './markers/MarkerListSheet';
import MarkerSheet from './markers/MarkerSheet';
import LiveSharingSheet from './sharing/LiveSharingSheet';
import RallyPointDialog from './sharing/RallyPointDialog';
import {useCurrentFix} from './sharing/useCurrentFix';

/**
 * Shows `sheet`, which is null or has a `type`: 'marker' with a `markerId`, 'group' with
 * `markerIds`, 'rallyPoint' with a `point`, 'list', 'actions' or 'liveSharing'.
 * `center` is the middle of the map, or null if the map shows no known position.
 */
const MapSheets = props => {
  const {sheet, thread, markers, ownMarker, center, canShare} = props;
  const {onSheetChange, onOpenMarker, onShowMarker, onOpenCompass} = props;
  const {t} = useTranslation();
  const {runWithFix, fixDialogs} = useCurrentFix();
  const onClose = () => onSheetChange(null);
  const nameRallyPoint = point => onSheetChange({type: 'rallyPoint', point});

  const actions = {
    shareLive: {isEnabled: canShare, onPress: () => onSheetChange({type: 'liveSharing'})},
    placeRallyPointHere: {isEnabled: canShare, onPress: () => runWithFix(nameRallyPoint)},
    placeRallyPointAtCenter: {isEnabled: center !== null, onPress: () => nameRallyPoint(center)},
    showList: {isEnabled: markers.length > 0, onPress: () => onSheetChange({type: 'list'})},
  };

  switch (sheet?.type) {
    case 'marker': {
      const marker = markers.find(({id}) => id === sheet.markerId);
      return (
        marker && (
          <MarkerSheet
            marker={marker}
            ownMarker={ownMarker}
            onOpenCompass={() => onOpenCompass(marker)}
            onClose={onClose}
          />
        )
      );
    }
    case 'group':
      return (
        <MarkerListSheet
          title={t('map.list.group')}
          markers={markers.filter(({id}) => sheet.markerIds.includes(id))}
          ownMarker={ownMarker}
          onSelect={onOpenMarker}
          onClose={onClose}
        />
      );
    case 'list':
      return (
        <MarkerListSheet
          title={t('map.list.all')}
          markers={markers}
          ownMarker={ownMarker}
          onSelect={onShowMarker}
          onClose={onClose}
        />
      );
    case 'actions':
      return <MapActionsSheet actions={actions} onClose={onClose} />;
    case 'liveSharing':
      return <LiveSharingSheet onClose={onClose} />;
    case 'rallyPoint':
      return (
        <RallyPointDialog
          thread={thread}
          point={sheet.point}
          ownFix={ownMarker}
          onClose={onClose}
        />
      );
    default:
      return fixDialogs;
  }
};

export default MapSheets;
