import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

import {ThemeContext, THEMES} from '../assets/theme';

/** Keeps a screen, and the status bar above it, dark in every theme. */
const DarkScreen = ({children}) => {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeContext>
  );
};

export default DarkScreen;
