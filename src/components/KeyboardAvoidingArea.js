import {createContext, useContext} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

/** The distance from the top of the window to the top of every screen. */
export const ScreenTopContext = createContext(0);

/**
 * Keeps its content above the keyboard. It must be a direct child of its screen.
 * `bottomInset` is the content's padding for the home bar, which the keyboard may cover.
 */
const KeyboardAvoidingArea = ({bottomInset = 0, ...viewProps}) => {
  // On Android, `automaticOffset` measures a wrong position in a transition and on a hidden tab.
  const screenTop = useContext(ScreenTopContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenTop - bottomInset}
      {...viewProps}
    />
  );
};

export default KeyboardAvoidingArea;
