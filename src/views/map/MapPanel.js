import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Directions, Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDispatch} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import SheetHandle from '../../components/SheetHandle';
import Touchable from '../../components/Touchable';
import {showNotice} from '../../redux/app';
import {PANEL_OVERLAP} from './mapTheme';
import MarkerSummary from './markers/MarkerSummary';
import SummaryRow, {SUMMARY_ICON_SIZE} from './markers/SummaryRow';
import LocationBanner from './sharing/LocationBanner';
import {canLocate} from './sharing/useLocationStatus';
import {useSharePosition} from './useSharePosition';

/** The panel below the map: the selected `marker`, if any, and the main action. */
const MapPanel = ({thread, marker, ownMarker, locationStatus, onOpenMarker, onOpenActions}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {sharePosition, sharingDialogs} = useSharePosition(thread, {
    onQueued: () => dispatch(showNotice({key: 'map.positionQueued'})),
  });
  const swipeUp = Gesture.Fling()
    .runOnJS(true)
    .direction(Directions.UP)
    .onStart(() => (marker ? onOpenMarker(marker) : onOpenActions()));

  const renderStatus = () => {
    if (!canLocate(locationStatus)) {
      return <LocationBanner status={locationStatus} />;
    }
    if (!marker) {
      const leading = (
        <IconTile
          icon="map-marker-question-outline"
          color={colors.textSecondary}
          size={SUMMARY_ICON_SIZE}
        />
      );
      return (
        <SummaryRow
          leading={leading}
          title={t('map.empty.title')}
          caption={t('map.empty.message')}
        />
      );
    }
    return (
      <Touchable accessibilityHint={t('map.marker.openHint')} onPress={() => onOpenMarker(marker)}>
        <MarkerSummary marker={marker} ownMarker={ownMarker} />
      </Touchable>
    );
  };

  return (
    <GestureDetector gesture={swipeUp}>
      <View collapsable={false} style={styles.panel}>
        <SheetHandle />
        <ScrollView alwaysBounceVertical={false}>{renderStatus()}</ScrollView>
        <View style={styles.buttons}>
          <Button
            icon="map-marker-radius"
            label={t('map.sharePosition')}
            disabled={!canLocate(locationStatus)}
            style={styles.shareButton}
            onPress={sharePosition}
          />
          <IconButton
            icon="dots-horizontal"
            label={t('map.controls.more')}
            backgroundColor={colors.surfaceVariant}
            style={styles.moreButton}
            onPress={onOpenActions}
          />
        </View>
        {sharingDialogs}
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyleHook(colors => ({
  panel: {
    // With large text on a small phone, the panel shrinks before the map does.
    flexShrink: 100,
    minHeight: 148,
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    gap: 10,
    backgroundColor: colors.surface,
  },
  buttons: {flexDirection: 'row', gap: 8},
  shareButton: {flex: 1},
  moreButton: {width: 56, height: 'auto', borderRadius: radius.button},
}));

export default MapPanel;
