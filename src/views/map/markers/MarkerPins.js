// The three elements that the map attaches to positions.
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import {
  applyOpacity,
  createStyleHook,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {useHeading} from '../../../components/useHeading';
import {LABEL_ANCHORS, PIN_SIZE_PX} from '../../../maps/geometry/pinLayout';
import {getFloatingStyle, MAX_MAP_FONT_SCALE} from '../base/mapStyle';
import MarkerDisc from './MarkerDisc';
import PinButton from './PinButton';

const OWN_DOT_SIZE = 20;
const CONE_RADIUS = 48;
// A sector of 60 degrees that points up.
const CONE_PATH = `M0 0L-24 -41.6A${CONE_RADIUS} ${CONE_RADIUS} 0 0 1 24 -41.6Z`;
const LABEL_PADDING = {x: 10, y: 4};
const MAX_LABEL_WIDTH = 180;
// A leader starts under its label, whose corners are round.
const LEADER_INSET = 8;
// Labels are laid out before they are measured, from these generous averages.
const NARROW_CHARACTER_WIDTH = 6.6;
const WIDE_CHARACTER_WIDTH = 10;
const NARROW_CHARACTER = /[\p{Ll}\p{P}\d ]/u;

export const getLabelText = ([{title, note}, ...others]) =>
  others.length > 0 ? `${title} +${others.length}` : [title, note].filter(Boolean).join(' · ');

/** The pin of an SOS already says what it is. */
export const getShortLabelText = ([{kind, callsign, title}, ...others]) =>
  getLabelText([{title: kind === 'sos' ? (callsign ?? title) : title}, ...others]);

export const estimateLabelSize = (text, fontScale) => {
  const textWidth = sumBy([...text], character =>
    NARROW_CHARACTER.test(character) ? NARROW_CHARACTER_WIDTH : WIDE_CHARACTER_WIDTH,
  );
  return {
    width: Math.min(textWidth, MAX_LABEL_WIDTH) * fontScale + 2 * LABEL_PADDING.x,
    height: typography.captionBold.lineHeight * fontScale + 2 * LABEL_PADDING.y,
  };
};

/** Returns the paddings before and after a label that move it by `offsetPx` on one axis. */
const getPaddings = (anchor, offsetPx) => {
  const paddingPx = anchor === 0.5 ? 2 * offsetPx : offsetPx;
  return [Math.max(0, paddingPx), Math.max(0, -paddingPx)];
};

/** The line from `label` to the rim of its pin. */
const Leader = ({label: {side, offset}, color}) => {
  const styles = useStyles();
  const anchor = LABEL_ANCHORS[side];
  const inset = mapValues(anchor, fraction => LEADER_INSET * (1 - 2 * fraction));
  const [x, y] = [-offset.x - inset.x, -offset.y - inset.y];
  const shape = {
    left: `${100 * anchor.x}%`,
    top: `${100 * anchor.y}%`,
    width: Math.hypot(x, y) - PIN_SIZE_PX / 2,
    transform: [{translateX: inset.x}, {translateY: inset.y}, {rotate: `${Math.atan2(y, x)}rad`}],
  };
  return <View style={[styles.leader, shape, {backgroundColor: color}]} />;
};

export const PinLabel = ({pin: {markers, label, shift}, fontScale, isSelected, onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [{kind, needsHelp, needsLook, isStale}] = markers;
  const anchor = LABEL_ANCHORS[label.side];
  const [paddingLeft, paddingRight] = getPaddings(anchor.x, label.offset.x + shift.x);
  const [paddingTop, paddingBottom] = getPaddings(anchor.y, label.offset.y + shift.y);

  const getColors = () => {
    if (kind === 'sos') {
      return [colors.sos, colors.onSos];
    }
    if (needsHelp) {
      return [colors.warning, colors.onWarning];
    }
    if (needsLook) {
      return [colors.warningContainer, colors.warning];
    }
    return [colors.surface, isStale ? colors.textSecondary : colors.text];
  };
  const [backgroundColor, color] = getColors();

  return (
    <View style={[styles.labelFrame, {paddingLeft, paddingRight, paddingTop, paddingBottom}]}>
      <View>
        {label.hasLeader && (
          <Leader label={label} color={kind === 'sos' ? colors.sos : colors.attentionRing} />
        )}
        <PinButton
          aria-label={getLabelText(markers)}
          accessibilityHint={t('map.marker.openHint')}
          style={[styles.label, isSelected && styles.selectedLabel, {backgroundColor}]}
          onPress={onPress}>
          <AppText
            variant="captionBold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            style={{maxWidth: MAX_LABEL_WIDTH * fontScale}}>
            {label.isShort ? getShortLabelText(markers) : getLabelText(markers)}
          </AppText>
        </PinButton>
      </View>
    </View>
  );
};

/** Screen readers get the label instead, if the pin has one. */
export const MarkerPin = ({pin: {markers, label}, onPress}) => {
  const styles = useStyles();
  return (
    <PinButton
      aria-hidden={label !== null}
      aria-label={getLabelText(markers)}
      style={[styles.target, markers[0].kind === 'sos' && styles.sosHalo]}
      onPress={onPress}>
      <MarkerDisc markers={markers} size={PIN_SIZE_PX} />
    </PinButton>
  );
};

const HeadingCone = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const heading = useHeading();
  const size = 2 * CONE_RADIUS;
  return (
    heading?.isCalibrated && (
      <View
        testID="heading-cone"
        style={[styles.cone, {transform: [{rotate: `${Math.round(heading.degrees)}deg`}]}]}>
        <Svg width={size} height={size} viewBox={`${-CONE_RADIUS} ${-CONE_RADIUS} ${size} ${size}`}>
          <Defs>
            <RadialGradient id="cone" cx={0} cy={0} r={CONE_RADIUS} gradientUnits="userSpaceOnUse">
              <Stop offset={0.2} stopColor={colors.ownPosition} stopOpacity={0.6} />
              <Stop offset={1} stopColor={colors.ownPosition} stopOpacity={0.08} />
            </RadialGradient>
          </Defs>
          <Path d={CONE_PATH} fill="url(#cone)" />
        </Svg>
      </View>
    )
  );
};

export const OwnPin = ({pin: {markers}, onPress}) => {
  const styles = useStyles();
  const [{title, caption, isStale}] = markers;
  return (
    <View style={styles.ownFrame}>
      {!isStale && <HeadingCone />}
      <PinButton
        aria-label={`${title} · ${caption}`}
        style={[styles.target, !isStale && styles.ownHalo]}
        onPress={onPress}>
        <MarkerDisc markers={markers} size={OWN_DOT_SIZE} />
      </PinButton>
    </View>
  );
};

/** The side of the square that the pin of `kind` fills. */
export const getPinFrameSize = kind => (kind === 'own' ? 2 * CONE_RADIUS : TOUCH_TARGET_SIZE);

const useStyles = createStyleHook(colors => ({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sosHalo: {backgroundColor: applyOpacity(colors.sos, 0.35)},
  ownHalo: {backgroundColor: applyOpacity(colors.ownPosition, 0.16)},
  ownFrame: {padding: CONE_RADIUS - TOUCH_TARGET_SIZE / 2, pointerEvents: 'box-none'},
  cone: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
  selectedLabel: {boxShadow: `0 0 0 2px ${colors.primary}`},
  leader: {
    position: 'absolute',
    height: 3,
    marginTop: -1.5,
    transformOrigin: 'left center',
    pointerEvents: 'none',
  },
  labelFrame: {pointerEvents: 'box-none'},
  label: {
    ...getFloatingStyle(colors),
    paddingHorizontal: LABEL_PADDING.x,
    paddingVertical: LABEL_PADDING.y,
    borderRadius: 999,
  },
}));
