import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createStyleHook, THEMES, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../components/useFormatters';
import {getOverlapArea} from '../../maps/geometry/pinLayout';
import {getScale} from '../../maps/geometry/scale';
import {MAX_ZOOM, MIN_ZOOM, zoomCamera} from '../../maps/geometry/viewport';
import {getFloatingStyle, MAX_MAP_FONT_SCALE, PANEL_OVERLAP} from './base/mapStyle';

const PROBLEM_ICONS = {
  missing: 'map-plus',
  downloading: 'progress-download',
  broken: 'refresh',
  failed: 'alert-circle-outline',
};

const PADDING = 12;
const BUTTON_GAP = 8;
const BUTTON_PAIR_HEIGHT = 2 * TOUCH_TARGET_SIZE + BUTTON_GAP;
const SCALE_LEFT = 16;
const SCALE_BOTTOM = 44;
const NORTH_MARK_WIDTH = 32;
const CHIP_BOX = {left: PADDING, top: 52, right: 232, bottom: 104};
// A lower map has room only for the upper pair of buttons.
const MIN_ZOOM_BUTTONS_HEIGHT = 2 * (BUTTON_PAIR_HEIGHT + PADDING) + PANEL_OVERLAP;

/** The chip gives way to pins. The map's menu then names the problem. */
const hasRoomForChip = pinBoxes => pinBoxes.every(box => getOverlapArea(box, CHIP_BOX) === 0);

/** Lists the rectangles of the buttons on a map of this size. */
export const listButtonBoxes = ({width, height}) => {
  const column = {left: width - PADDING - TOUCH_TARGET_SIZE, right: width};
  const bottom = height - PANEL_OVERLAP;
  const upperBox = {...column, top: 0, bottom: PADDING + BUTTON_PAIR_HEIGHT};
  const zoomBox = {...column, top: bottom - PADDING - BUTTON_PAIR_HEIGHT, bottom};
  return height >= MIN_ZOOM_BUTTONS_HEIGHT ? [upperBox, zoomBox] : [upperBox];
};

/** Lists the rectangles that the overlay covers, for the layout of labels. */
export const listOverlayBoxes = (viewport, {problem, isGrid}, pinBoxes) => {
  const scaleRight = SCALE_LEFT + (isGrid ? NORTH_MARK_WIDTH : 0) + getScale(viewport).lengthPx;
  return [
    {left: 0, top: 0, right: scaleRight + PADDING, bottom: SCALE_BOTTOM},
    ...listButtonBoxes(viewport),
    problem && hasRoomForChip(pinBoxes) && CHIP_BOX,
  ].filter(Boolean);
};

/** The grid has no landmarks, so there the scale bar also shows where north is. */
const ScaleBar = ({viewport, baseMap: {isGrid, isDark}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatDistance} = useFormatters();
  const {distanceM, lengthPx} = getScale(viewport);
  const distance = formatDistance(distanceM);
  const color = isDark ? colors.text : THEMES.daylight.colors.text;
  const textProps = {variant: 'captionBold', color, maxFontSizeMultiplier: MAX_MAP_FONT_SCALE};
  return (
    <View accessible role="img" aria-label={t('map.scale', {distance})} style={styles.scale}>
      {isGrid && (
        <View style={styles.north}>
          <Icon name="navigation" size={14} color={colors.primaryText} />
          <AppText {...textProps}>{t('map.compass.points.n')}</AppText>
        </View>
      )}
      <View>
        <AppText {...textProps}>{distance}</AppText>
        <View style={[styles.bar, {width: lengthPx, borderColor: color}]} />
      </View>
    </View>
  );
};

const ProblemChip = ({problem, onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable style={styles.chip} onPress={onPress}>
      <Icon name={PROBLEM_ICONS[problem]} size={20} color={colors.primaryText} />
      <AppText
        variant="caption"
        aria-live="polite"
        maxFontSizeMultiplier={1}
        style={styles.chipLabel}>
        {t(`map.baseMap.${problem}`)}
      </AppText>
    </Touchable>
  );
};

const ZoomButtons = ({camera: {viewport, setCamera}}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.zoomButtons}>
      <IconButton
        isRepeatable
        icon="plus"
        label={t('map.controls.zoomIn')}
        disabled={viewport.zoom >= MAX_ZOOM}
        onPress={() => setCamera(zoomCamera(viewport, 1))}
      />
      <IconButton
        isRepeatable
        icon="minus"
        label={t('map.controls.zoomOut')}
        disabled={viewport.zoom <= MIN_ZOOM}
        onPress={() => setCamera(zoomCamera(viewport, -1))}
      />
    </View>
  );
};

/** What floats above the map. `camera` and `baseMap` are the results of their hooks. */
const MapOverlay = ({camera, baseMap, pinBoxes, onOpenMenu, onProblemPress, onRecenter}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {viewport, canFollowOwnFix} = camera;
  const showsChip = baseMap.problem !== null && hasRoomForChip(pinBoxes);
  const moveCamera = canFollowOwnFix ? camera.followOwnFix : camera.fitPack;

  const recenterMap = () => {
    moveCamera();
    onRecenter();
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ScaleBar viewport={viewport} baseMap={baseMap} />
      {showsChip && <ProblemChip problem={baseMap.problem} onPress={onProblemPress} />}
      <View style={styles.buttons}>
        <IconButton
          icon="layers-outline"
          label={t('map.controls.more')}
          style={styles.floating}
          onPress={onOpenMenu}
        />
        <IconButton
          icon={canFollowOwnFix ? 'crosshairs-gps' : 'fit-to-screen-outline'}
          label={t(canFollowOwnFix ? 'map.controls.showOwnPosition' : 'map.controls.showPack')}
          style={styles.floating}
          onPress={recenterMap}
        />
        {baseMap.problem !== null && !showsChip && <View style={styles.problemMark} />}
      </View>
      {viewport.height >= MIN_ZOOM_BUTTONS_HEIGHT && <ZoomButtons camera={camera} />}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  overlay: {bottom: PANEL_OVERLAP, pointerEvents: 'box-none'},
  floating: getFloatingStyle(colors),
  scale: {
    position: 'absolute',
    left: SCALE_LEFT,
    top: PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'none',
  },
  north: {alignItems: 'center'},
  bar: {height: 6, borderWidth: 2, borderTopWidth: 0},
  chip: {
    ...getFloatingStyle(colors),
    position: 'absolute',
    left: CHIP_BOX.left,
    top: CHIP_BOX.top,
    maxWidth: CHIP_BOX.right - CHIP_BOX.left,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  chipLabel: {flexShrink: 1},
  buttons: {position: 'absolute', top: PADDING, right: PADDING, gap: BUTTON_GAP},
  problemMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.attentionRing,
    pointerEvents: 'none',
  },
  zoomButtons: {
    ...getFloatingStyle(colors),
    position: 'absolute',
    right: PADDING,
    bottom: PADDING,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
}));

export default MapOverlay;
