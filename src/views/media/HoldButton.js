import {StyleSheet, View} from 'react-native';

/**
 * A button on the responder system. Pressable is unsuitable: it delays the end of a short press,
 * and reports an interrupted gesture like a release.
 *
 * `actions` is [{name, label, run}] for screen readers. The first is named 'activate'.
 */
const HoldButton = ({label, actions, onStart, onMove, onRelease, onInterrupt, style, children}) => {
  const runAction = actionName => actions.find(({name}) => name === actionName)?.run();
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={actions.map(action => ({name: action.name, label: action.label}))}
      style={[styles.button, style]}
      onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
      // iOS reports a double tap here, not as the action 'activate'.
      onAccessibilityTap={() => runAction('activate')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={onStart}
      onResponderMove={onMove}
      onResponderRelease={onRelease}
      onResponderTerminate={onInterrupt}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // A touch that starts on a child would be lost when that child is replaced.
  button: {
    pointerEvents: 'box-only',
    userSelect: 'none',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default HoldButton;
