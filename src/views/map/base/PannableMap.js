import inRange from 'lodash/inRange';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {projectToScreen} from '../../../maps/geometry/viewport';
import AccuracyCircle from './AccuracyCircle';
import {useMapGestures} from './useMapGestures';

// A pin whose point is this far outside the map cannot reach into it.
const MAX_PIN_EXTENT_PX = 240;

/** A MapView (see maps/mapProvider.js) without Mapbox. `Background` draws a `viewport`. */
const PannableMap = ({Background, pins, ownFix, testID, ...gestureProps}) => {
  const {gesture, viewport} = useMapGestures(gestureProps);

  const renderPin = ({id, point, anchor, isInFront, element}) => {
    const {x, y} = projectToScreen(viewport, point);
    const isVisible =
      inRange(x, -MAX_PIN_EXTENT_PX, viewport.width + MAX_PIN_EXTENT_PX) &&
      inRange(y, -MAX_PIN_EXTENT_PX, viewport.height + MAX_PIN_EXTENT_PX);
    const transform = [
      {translateX: x},
      {translateY: y},
      {translateX: `${-100 * anchor.x}%`},
      {translateY: `${-100 * anchor.y}%`},
    ];
    return (
      isVisible && (
        <View key={id} style={[styles.pin, isInFront && styles.frontPin, {transform}]}>
          {element}
        </View>
      )
    );
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID={testID} collapsable={false} style={styles.map}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
          <Background viewport={viewport} />
          {ownFix && <AccuracyCircle viewport={viewport} fix={ownFix} />}
        </View>
        {pins.map(renderPin)}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  background: {pointerEvents: 'none'},
  pin: {position: 'absolute', left: 0, top: 0},
  frontPin: {zIndex: 1},
});

export default PannableMap;
