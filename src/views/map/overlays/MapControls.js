import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import IconButton from '../../../components/IconButton';
import {MAX_ZOOM, MIN_ZOOM, zoomCamera} from '../../../maps/geometry/viewport';
import {getFloatingStyle} from '../mapTheme';

// A lower map has no room for four buttons above each other.
const MIN_COLUMN_HEIGHT = 260;
const BUTTON_GAP = 8;
const GROUP_LENGTH = 2 * TOUCH_TARGET_SIZE + BUTTON_GAP;

const isLowMap = viewport => viewport.height < MIN_COLUMN_HEIGHT;

/** The room that a pair of buttons takes, in the top and in the bottom right corner. */
export const getControlGroupSize = viewport =>
  isLowMap(viewport)
    ? {width: GROUP_LENGTH, height: TOUCH_TARGET_SIZE}
    : {width: TOUCH_TARGET_SIZE, height: GROUP_LENGTH};

/** The map's right column. `camera` is the result of useMapCamera. */
const MapControls = ({camera, hasOwnFix, onOpenOfflineMaps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {viewport} = camera;
  const direction = isLowMap(viewport) && styles.row;
  const offersOwnPosition = hasOwnFix && !camera.isFollowingOwnFix;

  return (
    <View style={styles.column}>
      <View style={[styles.group, direction]}>
        <IconButton
          icon="download"
          label={t('offlineMaps.title')}
          style={getFloatingStyle(colors)}
          onPress={onOpenOfflineMaps}
        />
        <IconButton
          icon={offersOwnPosition ? 'crosshairs-gps' : 'fit-to-screen-outline'}
          label={t(offersOwnPosition ? 'map.controls.showOwnPosition' : 'map.controls.showPack')}
          style={getFloatingStyle(colors)}
          onPress={offersOwnPosition ? camera.followOwnFix : camera.fitPack}
        />
      </View>
      <View style={[styles.zoomButtons, direction]}>
        <IconButton
          isRepeatable
          icon="plus"
          label={t('map.controls.zoomIn')}
          disabled={viewport.zoom >= MAX_ZOOM}
          onPress={() => camera.setCamera(zoomCamera(viewport, 1))}
        />
        <IconButton
          isRepeatable
          icon="minus"
          label={t('map.controls.zoomOut')}
          disabled={viewport.zoom <= MIN_ZOOM}
          onPress={() => camera.setCamera(zoomCamera(viewport, -1))}
        />
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  column: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  group: {gap: BUTTON_GAP},
  zoomButtons: {...getFloatingStyle(colors), borderRadius: TOUCH_TARGET_SIZE / 2},
  row: {flexDirection: 'row-reverse'},
}));

export default MapControls;
