import {useId, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Less overflow than this is only padding.
const MAX_IGNORED_OVERFLOW = 20;
const HINT_HEIGHT = 28;
const PAGE_FRACTION = 0.8;

/**
 * Returns the `warningGate` of a ScrollArea. It `isLocked` until all the content has been in view
 * or, if a direct child has `onWarningLayout` as its `onLayout`, the content up to that child's end.
 */
export const useWarningGate = () => {
  const metricsRef = useRef({seenHeight: 0, contentHeight: 0, warningBottom: Infinity});
  const [isLocked, setLocked] = useState(false);

  const updateMetrics = changes => {
    const {seenHeight, contentHeight, warningBottom} = Object.assign(metricsRef.current, changes);
    const requiredHeight = Math.min(contentHeight, warningBottom + HINT_HEIGHT);
    setLocked(seenHeight > 0 && requiredHeight - seenHeight > MAX_IGNORED_OVERFLOW);
  };

  return {
    isLocked,
    onWarningLayout: ({nativeEvent: {layout}}) =>
      updateMetrics({warningBottom: layout.y + layout.height}),
    onViewportChange: ({visibleBottom, contentHeight}) =>
      updateMetrics({
        seenHeight: Math.max(metricsRef.current.seenHeight, visibleBottom),
        contentHeight,
      }),
  };
};

const Fade = ({color}) => {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={0.6} stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

/** Screen readers scroll by themselves, so they get this only if scrolling `isRequired`. */
const ScrollHint = ({isRequired, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const color = isRequired ? colors.onPrimary : colors.primaryText;
  return (
    <Touchable
      testID="scroll-hint"
      aria-hidden={!isRequired}
      aria-label={t('common.readOn')}
      isRepeatable
      style={styles.button}
      onPress={onPress}>
      <View style={[styles.chip, isRequired && styles.requiredChip]}>
        {isRequired && (
          <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.5}>
            {t('common.readOn')}
          </AppText>
        )}
        <Icon name="chevron-double-down" size={20} color={color} />
      </View>
    </Touchable>
  );
};

/**
 * A scroll view or list that fades into `backgroundColor` and shows an arrow while more is below.
 * The sibling after it may cover its lowest `coveredHeight`, which the content must pad.
 * While `warningGate` is locked, the arrow asks the user to read on.
 */
const ScrollArea = ({
  ScrollComponent = ScrollView,
  backgroundColor,
  coveredHeight = 0,
  warningGate,
  ...scrollProps
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const metricsRef = useRef({offset: 0, viewHeight: 0, contentHeight: 0});
  const [hasContentBelow, setHasContentBelow] = useState(false);

  const updateMetrics = changes => {
    const {offset, viewHeight, contentHeight} = Object.assign(metricsRef.current, changes);
    const visibleBottom = offset + viewHeight;
    setHasContentBelow(viewHeight > 0 && contentHeight - visibleBottom > MAX_IGNORED_OVERFLOW);
    warningGate?.onViewportChange({visibleBottom, contentHeight});
  };

  // The offset is negative while iOS bounces at the top.
  const handleScroll = ({nativeEvent}) =>
    updateMetrics({offset: Math.max(nativeEvent.contentOffset.y, 0)});

  const scrollOnePage = () => {
    const {offset, viewHeight} = metricsRef.current;
    const y = offset + PAGE_FRACTION * (viewHeight - coveredHeight);
    scrollRef.current.getScrollResponder().scrollTo({y});
  };

  return (
    <View style={[styles.area, {marginBottom: -coveredHeight}]}>
      <ScrollComponent
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={({nativeEvent}) => updateMetrics({viewHeight: nativeEvent.layout.height})}
        onContentSizeChange={(contentWidth, contentHeight) => updateMetrics({contentHeight})}
        {...scrollProps}
      />
      {hasContentBelow && (
        <View style={[styles.overlay, {bottom: coveredHeight}]}>
          <Fade color={backgroundColor ?? colors.background} />
          <ScrollHint isRequired={warningGate?.isLocked} onPress={scrollOnePage} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  area: {flexGrow: 1, flexShrink: 1},
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: HINT_HEIGHT,
    pointerEvents: 'none',
  },
  button: {minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'flex-end'},
  chip: {
    height: HINT_HEIGHT,
    marginBottom: 2,
    paddingHorizontal: 14,
    borderRadius: HINT_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.floatingSurface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  requiredChip: {backgroundColor: colors.primary},
}));

export default ScrollArea;
