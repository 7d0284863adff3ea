import {useId, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {TOUCH_TARGET_SIZE, useTheme} from '../assets/theme';
import Icon from './Icon';
import Touchable from './Touchable';

// Less overflow than this is only the content's bottom padding.
const MAX_IGNORED_OVERFLOW = 20;
const PAGE_FRACTION = 0.7;

/** Screen readers scroll by themselves, so this is hidden from them. */
const ScrollHint = ({backgroundColor, bottom, onPress}) => {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.hint, {bottom}]}>
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={backgroundColor} stopOpacity={0} />
              <Stop offset={0.7} stopColor={backgroundColor} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Touchable testID="scroll-hint" isRepeatable style={styles.button} onPress={onPress}>
        <Icon name="chevron-double-down" color={colors.primaryText} />
      </Touchable>
    </View>
  );
};

/**
 * A scroll view that fades into `backgroundColor` and shows an arrow while more content is below.
 * The sibling after it may cover its lowest `coveredHeight`, which the content must pad.
 */
const ScrollArea = ({
  ScrollComponent = ScrollView,
  backgroundColor,
  coveredHeight = 0,
  ...scrollProps
}) => {
  const {colors} = useTheme();
  const scrollRef = useRef(null);
  const metricsRef = useRef({offset: 0, viewHeight: Infinity, contentHeight: 0});
  const [hasContentBelow, setHasContentBelow] = useState(false);

  const updateMetrics = changes => {
    const {offset, viewHeight, contentHeight} = Object.assign(metricsRef.current, changes);
    setHasContentBelow(contentHeight - viewHeight - offset > MAX_IGNORED_OVERFLOW);
  };

  // The offset is negative while iOS bounces at the top.
  const handleScroll = ({nativeEvent}) =>
    updateMetrics({offset: Math.max(nativeEvent.contentOffset.y, 0)});

  const scrollOnePage = () => {
    const {offset, viewHeight} = metricsRef.current;
    scrollRef.current.scrollTo({y: offset + PAGE_FRACTION * (viewHeight - coveredHeight)});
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
        <ScrollHint
          backgroundColor={backgroundColor ?? colors.background}
          bottom={coveredHeight}
          onPress={scrollOnePage}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flexGrow: 1, flexShrink: 1},
  hint: {position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none'},
  fade: {pointerEvents: 'none'},
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});

export default ScrollArea;
